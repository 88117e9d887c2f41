import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {afterAll, afterEach, expect, test} from 'vitest';
import {startX} from '../../../dev/stand-ins/x';
import type {XError} from '../../../dev/stand-ins/x/errors';
import type {Slide} from '../../../server/src/networks/publisher';
import type {FaultAction} from '../../../server/src/networks/result';
import {faultOf, inMs, networksFor, valueOf} from './support';

const x = await startX();
const {publisher} = networksFor(x.env).shorttext;
const folder = await mkdtemp(join(tmpdir(), 'ninefold-x-'));
afterEach(() => x.configure({idempotency: false}));
afterAll(() => Promise.all([x.close(), rm(folder, {recursive: true})]));

async function noisyPhoto(width: number): Promise<Slide & {size: number}> {
  const path = join(folder, `${randomUUID()}.jpg`);
  const {size} = await sharp(randomBytes(width * width * 3), {
    raw: {width, height: width, channels: 3},
  })
    .jpeg({quality: 100, chromaSubsampling: '4:4:4'})
    .toFile(path);
  return {type: 'photo', path, url: '', size};
}

function newAccess() {
  const handle = `harbor_${randomUUID().slice(0, 8)}`;
  return {handle, ...x.addAccount({handle})};
}

async function readyPost(caption = 'Open until six', slides: Slide[] = []) {
  const access = newAccess();
  const {prepared} = valueOf(
    await publisher.prepare(access, {caption, slides}, null),
  );
  const sentAt = new Date();
  return {
    handle: access.handle,
    commit: () => publisher.commit(access, caption, prepared, inMs(30_000)),
    check: () => publisher.check(access, caption, prepared, sentAt),
  };
}

test('posts text with four photos in order', async () => {
  const post = await readyPost(
    'Four new blends',
    await Promise.all([40, 10, 30, 20].map(noisyPhoto)),
  );
  const live = valueOf(await post.commit());
  expect(x.published(post.handle)).toMatchObject([
    {
      id: live.externalPostId,
      permalink: live.permalink,
      caption: 'Four new blends',
      slides: [40, 10, 30, 20].map(width => ({width})),
    },
  ]);
});

test('brings a photo under 5 MB, and posts it without text', async () => {
  const large = await noisyPhoto(1600);
  expect(large.size).toBeGreaterThan(5 * 1024 * 1024);
  const post = await readyPost('', [large]);
  valueOf(await post.commit());
  expect(x.published(post.handle)).toMatchObject([{slides: [{width: 1600}]}]);
});

const expected: Record<XError, [FaultAction, string]> = {
  invalidRequest: ['fail', 'The request is not valid'],
  invalidMedia: ['retry', 'lost the photos'],
  imageRefused: ['fail', '5 MB'],
  unauthorized: ['reconnect', 'Reconnect'],
  creditsDepleted: ['fail', 'credits'],
  spendCap: ['fail', 'spending cap'],
  clientForbidden: ['fail', 'developer console'],
  duplicate: ['fail', 'Change the text'],
  missingScopes: ['reconnect', 'permission'],
  unsupportedAuthentication: ['reconnect', 'permission'],
  accountLocked: ['fail', 'temporarily locked'],
  tooLong: ['fail', 'too long'],
  throttled: ['wait', 'pause'],
  usageCapped: ['wait', 'monthly'],
  idempotencyConflict: ['check', 'trouble'],
  idempotencyMismatch: ['check', 'trouble'],
  unknown: ['check', 'trouble'],
  unavailable: ['check', 'trouble'],
  badGateway: ['check', 'trouble'],
  errorsOnly: ['check', 'trouble'],
  invalidGrant: ['reconnect', 'Reconnect'],
  invalidClient: ['fail', 'developer console'],
};

test.each(Object.entries(expected))(
  '%s from the publish call',
  async (error, [action, words]) => {
    x.failNext({call: 'publish', error: error as XError});
    expect(faultOf(await (await readyPost()).commit())).toMatchObject({
      action,
      message: expect.stringContaining(words),
    });
  },
);

test('a server fault during an upload is a plain retry', async () => {
  x.failNext({call: 'upload', error: 'unavailable'});
  const result = await publisher.prepare(
    newAccess(),
    {caption: '', slides: [await noisyPhoto(10)]},
    null,
  );
  expect(faultOf(result).action).toBe('retry');
});

test('waits as long as retry-after asks', async () => {
  x.failNext({call: 'publish', error: 'throttled', retryAfterMs: 42_000});
  expect(faultOf(await (await readyPost()).commit()).waitMs).toBe(42_000);
});

test('makes no call after a reply that used the last of the allowance', async () => {
  const post = await readyPost();
  x.failNext({call: 'publish', retryAfterMs: 600_000});
  valueOf(await post.commit());
  expect(faultOf(await post.commit()).action).toBe('wait');
  expect(x.calls('publish', post.handle)).toHaveLength(1);
});

test.each([
  ['escaped text', 'Beans & <b>more</b> &amp; cafe\u0301 ', 0],
  [
    'shortened links',
    'See harbor.example.com and https://example.com/menu?a=1&b=2',
    0,
  ],
  ['photos', 'Look', 2],
])(
  'finds a post with %s after a lost reply, among others',
  async (_kind, caption, photos) => {
    const post = await readyPost(
      caption,
      await Promise.all(Array(photos).fill(10).map(noisyPhoto)),
    );
    await x.seedPost(post.handle, {
      caption: 'See harbor.example.com and https://example.com/other',
    });
    expect(valueOf(await post.check()).matches).toEqual([]);
    x.failNext({call: 'publish', error: 'dropped', yetDone: true});
    expect(faultOf(await post.commit()).action).toBe('check');
    expect(valueOf(await post.check()).matches).toMatchObject([
      {externalPostId: x.published(post.handle)[0]?.id},
    ]);
  },
);

test('tells an empty timeline from a 200 that holds only errors', async () => {
  const post = await readyPost();
  x.failNext({call: 'list', error: 'errorsOnly'});
  expect(faultOf(await post.check()).action).toBe('retry');
  expect(valueOf(await post.check()).matches).toEqual([]);
});

test('a repeat is replayed where X honours the idempotency key', async () => {
  x.configure({idempotency: true});
  const post = await readyPost();
  expect(valueOf(await post.commit())).toEqual(valueOf(await post.commit()));
  expect(x.published(post.handle)).toHaveLength(1);
});

test('elsewhere, a repeat is refused in a way that suggests the first is live', async () => {
  const post = await readyPost();
  valueOf(await post.commit());
  expect(faultOf(await post.commit()).suggestsLive).toBe(true);
});
