import {
  fromNow,
  HOUR_MS,
  type EndpointName,
  type InputOf,
  type MediaItem,
  type Post,
} from '@ninefold/core';
import type {Dependencies} from '../../../app/lib/services/basics';
import {createRuntime, type Runtime} from '../../../app/lib/services/runtime';
import {
  signedIn,
  signedOut,
  workspaceChosen,
} from '../../../app/lib/store/session';
import {createFakeApi} from '../../fake/fakeApi';
import {addFakeMedia} from '../../fake/media';
import {findPost, savePost} from '../../fake/posts';
import {createFakePlatform} from './fakePlatform';

const running: Runtime[] = [];

// Signing out stops a runtime's timers.
afterEach(() =>
  running.splice(0).forEach(({store}) => store.dispatch(signedOut('expired'))),
);

interface DeviceOptions extends Pick<Dependencies, 'push' | 'billing'> {
  /** An earlier device's `stored`, to restart the app. */
  stored?: Map<string, string>;
  signedOut?: boolean;
}

/** An Owner, a workspace and a business account on the in-memory fake. */
export async function createFakeTeam(timezone = 'Europe/Lisbon') {
  const api = createFakeApi();
  const login = {
    email: 'owner@ninefold.test',
    password: 'long enough password',
  };
  const session = await api.call('signUp', {...login, displayName: 'Owner'});
  const call = <Name extends EndpointName>(name: Name, input: InputOf<Name>) =>
    api.call(name, input, {token: session.token});
  const {id: workspaceId} = await call('createWorkspace', {
    name: 'Harbor Coffee',
    timezone,
  });
  const account = await call('addAccount', {
    workspaceId,
    network: 'photo',
    kind: 'business',
    accessToken: 'token',
    externalId: '17841400000000001',
  });
  const place = {...api, workspaceId};
  const addMedia = (facts: Partial<MediaItem> = {}) =>
    addFakeMedia(api.data, {workspaceId, ...facts});

  return {
    api,
    login,
    session,
    call,
    workspaceId,
    account,
    addMedia,
    addPost: (post: Partial<InputOf<'createPost'>> = {}) =>
      call('createPost', {
        workspaceId,
        accountId: account.id,
        caption: 'Fresh from the roaster',
        scheduledAt: fromNow(HOUR_MS),
        status: 'scheduled',
        ...post,
        mediaIds: post.mediaIds ?? [addMedia().id],
      }),
    /** Changes a post as a teammate or the publisher would, and announces it. */
    changePost: ({id}: {id: string}, values: Partial<Post>) =>
      savePost(place, findPost(place, id), values),
    /** The app without its screens. Draw them with `render(<App runtime={runtime} />)`. */
    async startDevice({
      stored,
      signedOut: staysOut,
      ...services
    }: DeviceOptions = {}) {
      const platform = createFakePlatform(stored && new Map(stored));
      const runtime = createRuntime({api, platform, ...services});
      running.push(runtime);
      await runtime.ready;
      if (!stored && !staysOut) {
        runtime.store.dispatch(signedIn(await api.call('signIn', login)));
        runtime.store.dispatch(workspaceChosen(workspaceId));
      }
      await runtime.sync.run();
      function setOnline(isOnline: boolean) {
        api.setReachable(isOnline);
        platform.device.setOnline(isOnline);
      }
      return {runtime, platform, device: platform.device, setOnline};
    },
  };
}
