import {describe} from 'vitest';
import {WebSocket} from 'ws';
import {
  fromNow,
  HOUR_MS,
  type EndpointName,
  type InputOf,
} from '@ninefold/core';
import type {Api} from '../../app/lib/api/api';
import {createHttpApi} from '../../app/lib/api/httpApi';
import type {Send} from '../../app/lib/api/send';
import {createClient} from '../../dev/client';
import {drawPhoto} from '../../dev/pictures/artwork';
import {createFakeApi} from '../fake/fakeApi';
import {addFakeMedia} from '../fake/media';
import {stackForFile} from '../support/stackForFile';

// Node has no XMLHttpRequest.
const sendByFetch: Send = async (url, outgoing) => {
  const response = await fetch(url, outgoing);
  return {status: response.status, text: await response.text()};
};

// Node 20 has no WebSocket of its own.
Object.assign(globalThis, {WebSocket});

interface Size {
  width: number;
  height: number;
}

type AddPhoto = (
  token: string,
  workspaceId: string,
  size: Size,
) => Promise<{id: string}>;

async function startTeam(api: Api, addPhotoAs: AddPhoto) {
  const login = {
    email: `owner-${crypto.randomUUID()}@ninefold.test`,
    password: 'long enough password',
  };
  const {token, user} = await api.call('signUp', login);
  const call = <Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    idempotencyKey?: string,
  ) => api.call(name, input, {token, idempotencyKey});
  const {id: workspaceId} = await call('createWorkspace', {
    name: 'Harbor Coffee',
    timezone: 'Europe/Lisbon',
  });
  const account = await call('addAccount', {
    workspaceId,
    network: 'photo',
    kind: 'personal',
    handle: 'harbor.daily',
  });
  const addPhoto = (size = {width: 400, height: 500}) =>
    addPhotoAs(token, workspaceId, size);
  const photo = await addPhoto();
  const newPost = (
    post: Partial<InputOf<'createPost'>> = {},
  ): InputOf<'createPost'> => ({
    workspaceId,
    accountId: account.id,
    mediaIds: [photo.id],
    caption: 'Fresh from the roaster',
    scheduledAt: fromNow(HOUR_MS),
    status: 'scheduled',
    ...post,
  });
  const addPost = (post?: Partial<InputOf<'createPost'>>) =>
    call('createPost', newPost(post));
  return {
    api,
    login,
    token,
    user,
    call,
    workspaceId,
    account,
    photo,
    addPhoto,
    newPost,
    addPost,
  };
}

/** Runs the same tests, through the app's `Api`, on the in-memory fake and on the real server. */
export function onBothBackends(
  tests: (newTeam: () => ReturnType<typeof startTeam>) => void,
) {
  describe('the fake', () => {
    const api = createFakeApi();
    tests(() =>
      startTeam(api, async (_token, workspaceId, size) =>
        addFakeMedia(api.data, {workspaceId, ...size}),
      ),
    );
  });
  describe('the server', () => {
    const stack = stackForFile();
    tests(() =>
      startTeam(
        createHttpApi(stack.url, sendByFetch),
        async (token, workspaceId, size) =>
          createClient(stack.url, token).upload({
            workspaceId,
            file: await drawPhoto(size),
          }),
      ),
    );
  });
}
