import {randomUUID} from 'node:crypto';
import {mkdir, utimes, writeFile} from 'node:fs/promises';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {DAY_MS, headersFor} from '@ninefold/core';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {drawVideo} from '../../../dev/pictures/video';
import {incomingKeyOf, sweepUploads} from '../../../server/src/media/cleanUp';
import {mediaPath} from '../../../server/src/media/files';
import {storageKeyOf} from '../../../server/src/media/keys';
import {uploadsAtOnce} from '../../../server/src/media/upload/allowances';
import {stackForFile} from '../../support/stackForFile';
import {signUp} from '../../support/team';
import {download, mediaTeam, patiently, type MediaTeam} from './support';

const stack = stackForFile({env: {WORKSPACE_STORAGE_GB: '0.001'}});
const photo = await drawPhoto({width: 400, height: 500});
let team: MediaTeam;

beforeEach(async () => {
  team = await mediaTeam(stack);
});

describe('uploading', () => {
  test('a connection that drops at 60% leaves nothing, and the next try makes one item', async () => {
    const first = team.beginUpload(photo, 'key');
    await expect.poll(team.files, patiently).toHaveLength(1);
    first.drop();
    await expect.poll(team.files, patiently).toEqual([]);

    const item = await team.upload(photo, {idempotencyKey: 'key'});
    expect(await team.list()).toEqual([item]);
  });

  test('a repeated key gives the first item, even when both tries are under way together', async () => {
    const twins = [1, 2].map(() => team.beginUpload(photo, 'key'));
    await expect.poll(team.files, patiently).toHaveLength(2);
    twins.forEach(twin => twin.finish());
    const answers = await Promise.all(twins.map(twin => twin.answer));
    const item = await team.upload(photo, {idempotencyKey: 'key'});

    expect(answers.map(({body}) => body)).toEqual([item, item]);
    expect(await team.files()).toEqual([
      `${item.id}.jpg`,
      `${item.id}.thumb.jpg`,
    ]);
  });

  test('someone outside the workspace is refused before the file is stored', async () => {
    const upload = team.beginUpload(
      photo,
      undefined,
      (await signUp(stack)).token,
    );
    expect((await upload.answer).status).toBe(404);
    upload.finish();
    expect(await team.files()).toEqual([]);
  });

  test('past the limit of uploads at once, the next is told to wait', async () => {
    const held = Array.from({length: uploadsAtOnce.forUser}, () =>
      team.beginUpload(photo),
    );
    await expect.poll(team.files, patiently).toHaveLength(held.length);
    await expect(team.upload(photo)).rejects.toMatchObject({status: 429});
    held.forEach(upload => upload.drop());
    await expect.poll(team.files, patiently).toEqual([]);
    await team.upload(photo);
  });

  test('a full workspace refuses more until room is made', async () => {
    const video = await drawVideo({pictureBytes: 600_000});
    const {id} = await team.upload(video);
    await expect(team.upload(video)).rejects.toMatchObject({
      status: 413,
      code: 'storageFull',
    });
    expect(await team.files()).toHaveLength(2);
    await team.owner.call('deleteMedia', {mediaId: id});
    await team.upload(video);
  });

  test.each([
    [['workspaceId', 'poster', 'label', 'file'], {label: 'Late label'}],
    [['workspaceId', 'file'], {label: 'Pão de ló'}],
    [['file', 'workspaceId'], {error: {code: 'invalidUpload'}}],
    [['workspaceId'], {error: {code: 'invalidUpload'}}],
    [['workspaceId', 'poster'], {error: {code: 'invalidUpload'}}],
    [['workspaceId', 'file', 'file'], {error: {code: 'invalidUpload'}}],
    [['workspaceId', 'photo'], {error: {code: 'invalidUpload'}}],
  ])('the parts %j give %j', async (parts, wanted) => {
    const fields: Record<string, string> = {
      workspaceId: team.workspaceId,
      label: ' Late label ',
    };
    const body = new FormData();
    parts.forEach(part =>
      body.append(
        part,
        fields[part] ?? new File([new Uint8Array(photo)], 'Pão de ló.JPG'),
      ),
    );
    const response = await fetch(`${stack.url}/media`, {
      method: 'POST',
      headers: headersFor(team.owner),
      body,
    });
    expect(await response.json()).toMatchObject(wanted);
    expect(await team.files()).toHaveLength(response.ok ? 2 : 0);
  });

  test('the sweep clears what a crash left, and nothing else', async () => {
    const {settings} = stack.services;
    const {workspaceId} = team;
    const saved = await team.upload(photo);
    const live = team.beginUpload(photo);
    await expect.poll(team.files, patiently).toHaveLength(3);
    const before = await team.files();
    const lostId = randomUUID();
    await writeFile(
      mediaPath(settings, storageKeyOf(workspaceId, lostId, 'photo')),
      photo,
    );
    for (const id of [lostId, saved.id]) {
      const folder = mediaPath(settings, incomingKeyOf({workspaceId, id}));
      await mkdir(folder);
      await utimes(folder, 0, 0);
    }

    await sweepUploads.run(stack.services, {});
    expect(await team.files()).toEqual(before);
    live.drop();
  });
});

describe('links', () => {
  test('serve a range of a video without a sign-in', async () => {
    const {url, sizeBytes} = await team.upload(await drawVideo());
    const response = await fetch(url, {headers: {Range: 'bytes=100-199'}});
    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      (await download(url)).subarray(100, 200),
    );
    expect(
      (await fetch(url, {headers: {Range: `bytes=${sizeBytes}-`}})).status,
    ).toBe(416);
  });

  test('are refused when changed, unsigned or expired', async () => {
    const {url, storageKey} = await team.upload(photo);
    const clock = vi
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() - 15 * DAY_MS);
    const expired = stack.services.links.sign(storageKey);
    clock.mockRestore();
    const wrong = [
      expired,
      url.split('?')[0]!,
      url.replace('.jpg', '.thumb.jpg'),
      url.replace('expires=', 'expires=9'),
      url.slice(0, -1),
    ];
    for (const link of wrong) {
      expect((await fetch(link)).status, link).toBe(403);
    }
  });
});

describe('deleting', () => {
  test('keeps the thumbnail for as long as a published post shows it', async () => {
    const item = await team.upload(photo);
    const {id: postId} = await team.addPost(await team.addBusiness(), {
      mediaIds: [item.id],
    });
    await team.owner.call('publishPost', {postId});
    await expect
      .poll(() => team.read({id: postId}), patiently)
      .toMatchObject({status: 'published'});

    await team.owner.call('deleteMedia', {mediaId: item.id});
    await expect.poll(team.files, patiently).toEqual([`${item.id}.thumb.jpg`]);
    expect((await fetch(item.url)).status).toBe(404);
    expect(
      (await fetch((await team.read({id: postId})).thumbUrl!)).status,
    ).toBe(200);

    await team.owner.call('deletePost', {postId});
    await expect.poll(team.files, patiently).toEqual([]);
  });

  test('a photo whose post waits for a retry is refused, with the post', async () => {
    const account = await team.addBusiness();
    const post = await team.addPost(account);
    stack.instagram.failNext({
      call: 'create',
      error: 'dropped',
      times: 50,
      externalId: account.externalId,
    });
    await team.owner.call('publishPost', {postId: post.id});
    await expect
      .poll(() => team.read(post), patiently)
      .toMatchObject({status: 'publishing', nextAttemptAt: expect.any(String)});
    await expect(
      team.owner.call('deleteMedia', {mediaId: post.mediaIds[0]!}),
    ).rejects.toMatchObject({
      status: 409,
      details: {posts: [{id: post.id}]},
    });
  });

  test('and scheduling at the same moment never both succeed', async () => {
    const account = await team.addPersonal();
    for (let round = 0; round < 5; round++) {
      const {id} = await team.upload(photo);
      const outcomes = await Promise.allSettled([
        team.addPost(account, {mediaIds: [id]}),
        team.owner.call('deleteMedia', {mediaId: id}),
      ]);
      expect(outcomes.map(({status}) => status).sort()).toEqual([
        'fulfilled',
        'rejected',
      ]);
    }
  });

  test('a workspace removes its files', async () => {
    await team.upload(photo);
    await team.owner.call('deleteWorkspace', {workspaceId: team.workspaceId});
    await expect.poll(team.files, patiently).toEqual([]);
  });
});
