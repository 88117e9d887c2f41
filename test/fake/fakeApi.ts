import {
  ApiError,
  endpoints,
  notFound,
  parseInput,
  type EndpointName,
  type LiveEvent,
} from '@ninefold/core';
import type {Api, CallOptions, LiveHandlers} from '../../app/lib/api/api';
import {localError} from '../../app/lib/api/failures';
import {accountHandlers} from './accounts';
import {emptyData, type FakeCall, type FakeHandlers} from './data';
import {feedHandlers} from './feed';
import {handPostingHandlers} from './handPosting';
import {mediaHandlers} from './media';
import {peopleHandlers} from './people';
import {postHandlers} from './posts';

const handlers: FakeHandlers = {
  ...peopleHandlers,
  ...accountHandlers,
  ...mediaHandlers,
  ...postHandlers,
  ...feedHandlers,
  ...handPostingHandlers,
};

const refusals = {
  401: new ApiError(401, 'signedOut', 'Sign in to continue'),
  409: new ApiError(
    409,
    'publishing',
    'This post is being published, so it cannot be changed',
  ),
  500: new ApiError(
    500,
    'serverFault',
    'Something went wrong on the server. Try again',
  ),
};

/** `lostReply` does the work and then drops the connection. */
export type Fault =
  keyof typeof refusals | 'unreachable' | 'lostReply' | {delayMs: number};

const overTheWire = (value: unknown) =>
  value && JSON.parse(JSON.stringify(value));

function pause(ms: number, signal?: AbortSignal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(localError('unreachable'));
    });
  });
}

/** Our endpoints in memory, on the same rules in core as the server. */
export function createFakeApi() {
  const data = emptyData();
  const answers = new Map<string, unknown>();
  const faults: {name: EndpointName; fault: Fault}[] = [];
  const listeners = new Set<LiveHandlers>();
  const calls: {name: EndpointName; input: any}[] = [];
  let isReachable = true;

  function announce(event: LiveEvent) {
    listeners.forEach(({onEvent}) => onEvent(overTheWire(event)));
  }

  function admit(name: EndpointName, input: any, token: string): FakeCall {
    const {access} = endpoints[name];
    const user = data.users.find(
      ({id}) => id === data.userIdByToken.get(token),
    )!;
    if (!user && access !== 'public') {
      throw refusals[401];
    }
    const anchorId =
      input.postId ?? input.accountId ?? input.mediaId ?? input.postIds?.[0];
    const anchor = [...data.posts, ...data.accounts, ...data.media].find(
      ({id}) => id === anchorId,
    );
    const workspaceId = input.workspaceId ?? anchor?.workspaceId;
    if (access === 'member' || access === 'owner') {
      const role = data.memberships.find(
        each => each.userId === user.id && each.workspaceId === workspaceId,
      )?.role;
      if (!role) {
        throw notFound(input.postId ? 'post' : 'workspace');
      }
      if (access === 'owner' && role !== 'owner') {
        throw new ApiError(403, 'ownerOnly', 'Only the Owner can do this');
      }
    }
    return {data, token, user, workspaceId, announce};
  }

  async function call(
    name: EndpointName,
    sent: object,
    options: CallOptions = {},
  ): Promise<any> {
    calls.push({name, input: sent});
    const index = faults.findIndex(each => each.name === name);
    const fault = isReachable
      ? index >= 0 && faults.splice(index, 1)[0]!.fault
      : 'unreachable';
    if (fault === 'unreachable') {
      throw localError('unreachable');
    } else if (typeof fault === 'number') {
      throw refusals[fault];
    } else if (typeof fault === 'object') {
      await pause(fault.delayMs, options.signal);
    }
    const input = parseInput(endpoints[name].input, overTheWire(sent));
    const key = `${name} ${options.idempotencyKey ?? Math.random()}`;
    if (!answers.has(key)) {
      const context = admit(name, input, options.token ?? '');
      answers.set(key, overTheWire(handlers[name]!(input as never, context)));
    }
    if (fault === 'lostReply') {
      throw localError('unreachable');
    }
    return endpoints[name].output.parse(answers.get(key));
  }

  const api: Api = {
    call,
    async upload(form, options) {
      const item = await call(
        'uploadMedia',
        Object.fromEntries(form as any),
        options,
      );
      options.onProgress(1);
      return item;
    },
    listen(_token, listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (listeners.has(listener)) {
          return isReachable
            ? listener.onEvent({type: 'ready'})
            : listener.onClose('dropped');
        }
      });
      return () => listeners.delete(listener);
    },
  };

  return {
    ...api,
    data,
    calls,
    announce,
    failNext: (name: EndpointName, fault: Fault) => faults.push({name, fault}),
    setReachable(reachable: boolean) {
      isReachable = reachable;
      if (!reachable) {
        listeners.forEach(({onClose}) => onClose('dropped'));
      }
    },
  };
}
