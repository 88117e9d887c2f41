import {v4 as newId} from 'uuid';
import type {ApiError, EndpointName, OutputOf} from '@ninefold/core';
import {i18n} from '../../../locales';
import {asApiError, isRefusal, localError} from '../../api/failures';
import {pauseAfter} from '../../helpers/backoff';
import {selectHasNetwork} from '../../store/connection';
import {noticeAdded, noticeIdWhileWaiting} from '../../store/notices';
import {
  entriesAdded,
  entryDelayed,
  entryLeft,
  selectOutbox,
  type OutboxEntry,
  type Write,
} from '../../store/outbox';
import {selectUser, signedOut} from '../../store/session';
import type {Basics} from '../basics';
import {forgetEntry, readEntries, storeEntry} from './entryStorage';
import {isAlreadyDone, settleRefused, settleSent} from './settle';

export type Outcome<Name extends EndpointName = EndpointName> =
  | {state: 'sent'; output?: OutputOf<Name>}
  /** Kept, and sent by itself later. If it is refused then, a notice says so. */
  | {state: 'queued'; error: ApiError}
  /** Undone: the caller shows the reason. */
  | {state: 'refused'; error: ApiError};

export interface Outbox {
  /** Shows the write at once, stores it, and sends it after those before it. */
  send<Name extends EndpointName>(write: Write<Name>): Promise<Outcome<Name>>;
  /** Reads in what an earlier run, or another tab, left for this user. */
  restore(): Promise<void>;
  /** Tries everything that waits, and resolves when each has had its try. */
  flush(): Promise<void>;
}

export function createOutbox(basics: Basics): Outbox {
  const {store, platform, request} = basics;
  const senders = new Map<string, (outcome: Outcome) => void>();
  const unstored = new Set<string>();
  let lastPass = Promise.resolve();
  let nextPass: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failedPasses = 0;

  const entries = (): OutboxEntry[] => selectOutbox(store.getState());
  const userId = (): string => selectUser(store.getState())?.id ?? '';

  async function deliver(entry: OutboxEntry): Promise<Outcome> {
    try {
      return {
        state: 'sent',
        output: await request(entry.name, entry.input, entry.id),
      };
    } catch (caught) {
      const error = asApiError(caught);
      if (isAlreadyDone(entry, error)) {
        return {state: 'sent'};
      }
      return {state: isRefusal(error) ? 'refused' : 'queued', error};
    }
  }

  async function settle(entry: OutboxEntry, outcome: Outcome): Promise<void> {
    if (outcome.state === 'sent') {
      await settleSent(basics, entry, outcome.output);
    } else if (outcome.state === 'refused') {
      await settleRefused(basics, entry, outcome.error);
    } else {
      store.dispatch(entryDelayed(entry.id));
    }
    senders.get(entry.id)?.(outcome);
    senders.delete(entry.id);
  }

  async function pass(): Promise<void> {
    nextPass = undefined;
    clearTimeout(retry);
    const tried = new Set<string>();
    // A write that the server stumbles on holds back only later writes to its own posts.
    const heldPosts = new Map<string, Outcome>();
    let holdsAll: Outcome | undefined;
    for (;;) {
      const entry = entries().find(({id}) => !tried.has(id));
      if (!entry || unstored.has(entry.id)) {
        break;
      }
      tried.add(entry.id);
      const postIds = Object.keys(entry.patches);
      const outcome: Outcome =
        holdsAll ??
        postIds.map(id => heldPosts.get(id)).find(Boolean) ??
        (await deliver(entry));
      if (outcome.state === 'queued') {
        postIds.forEach(id => heldPosts.set(id, outcome));
        holdsAll = outcome.error.status === 500 ? undefined : outcome;
      }
      // Read afresh: its editor may have closed in the meantime.
      await settle(entries().find(({id}) => id === entry.id) ?? entry, outcome);
    }
    failedPasses = entries().some(({isDelayed}) => isDelayed)
      ? failedPasses + 1
      : 0;
    if (failedPasses > 0) {
      retry = setTimeout(flush, pauseAfter(failedPasses));
    }
  }

  function flush(): Promise<void> {
    nextPass ??= lastPass.then(pass, pass);
    lastPass = nextPass;
    return lastPass;
  }

  async function send(write: Write): Promise<Outcome> {
    const position = Math.max(
      Date.now(),
      (entries().at(-1)?.position ?? 0) + 1,
    );
    const entry = {
      ...write,
      id: newId(),
      userId: userId(),
      position,
      isDelayed: false,
    };
    unstored.add(entry.id);
    store.dispatch(entriesAdded([entry]));
    const [stored] = await Promise.allSettled([
      storeEntry(platform.storage, entry),
    ]);
    unstored.delete(entry.id);
    const mayArrive = selectHasNetwork(store.getState());
    const outcome = await new Promise<Outcome>(resolve => {
      senders.set(entry.id, resolve);
      void flush();
    });
    // A full device can still send a write, but cannot promise to keep one.
    if (outcome.state === 'queued' && stored.status === 'rejected') {
      if (!mayArrive) {
        store.dispatch(entryLeft({id: entry.id}));
        return {state: 'refused', error: localError('storageFull')};
      }
      // Only the reply may be lost, and saving again would then make a second post.
      store.dispatch(
        noticeAdded({
          id: noticeIdWhileWaiting(entry.id),
          message: i18n.t('sync.keepOpen'),
        }),
      );
    }
    return outcome;
  }

  async function readStored(): Promise<void> {
    const found = await readEntries(platform.storage, userId());
    store.dispatch(
      entriesAdded(found.filter(entry => entry.userId === userId())),
    );
  }

  // Between passes, so that an entry on its way out is not read back in.
  function restore(): Promise<void> {
    nextPass = undefined;
    lastPass = lastPass.then(readStored, readStored);
    return lastPass;
  }

  basics.listen({
    actionCreator: signedOut,
    async effect({payload}, {getOriginalState}) {
      clearTimeout(retry);
      const abandoned =
        payload === 'chosen' ? selectOutbox(getOriginalState()) : [];
      await Promise.all(
        abandoned.map(entry => forgetEntry(platform.storage, entry)),
      );
    },
  });

  return {send: send as Outbox['send'], restore, flush};
}
