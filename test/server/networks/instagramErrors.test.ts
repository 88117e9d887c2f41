import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {describe, expect, onTestFinished, test} from 'vitest';
import {freePort} from '../../../dev/freePort';
import {startInstagram} from '../../../dev/stand-ins/instagram';
import {ERRORS, type GraphError} from '../../../dev/stand-ins/instagram/errors';
import {containerFault} from '../../../server/src/networks/instagram/errors';
import type {Fault} from '../../../server/src/networks/result';
import {instagramForFile} from './instagramForFile';
import {faultOf, inMs, networksFor, valueOf} from './support';

const {instagram, newPost} = await instagramForFile();

const reconnect = {action: 'reconnect'} as const;
const retry = {action: 'retry'} as const;
const wait = {action: 'wait', waitMs: expect.any(Number)} as const;
const newContainer = {action: 'retry', prepareAgain: true} as const;
const oneNewContainer = {...newContainer, onlyOnce: true};
const says = (words: string) => ({message: expect.stringContaining(words)});
const fail = (words: string) => ({action: 'fail', ...says(words)}) as const;

const expected: Record<GraphError | 'badGateway', Partial<Fault>> = {
  tokenExpired: reconnect,
  permissionDenied: reconnect,
  permissionMissing: reconnect,
  objectMissing: reconnect,
  invalidParameter: fail('error 100'),
  restricted: fail('Open the Instagram app'),
  spam: fail('spam'),
  quotaSpent: {...wait, ...says('24 hours')},
  throttled: wait,
  userThrottled: wait,
  pageThrottled: wait,
  appLimit: wait,
  customThrottled: wait,
  businessThrottled: wait,
  unknown: retry,
  unavailable: retry,
  serverError: retry,
  badGateway: retry,
  downloadSlow: {...retry, ...says('PUBLIC_URL')},
  mediaUnreachable: {...retry, ...says('PUBLIC_URL')},
  containerExpired: newContainer,
  containerFailed: newContainer,
  uploadFailed: newContainer,
  mediaMissing: newContainer,
  containerMissing: {...retry, prepareAgainIfRepeated: true},
  notReady: wait,
  imageTooLarge: fail('8 MB'),
  imageFormat: fail('JPEG'),
  imageRatio: fail('Crop'),
  videoFormat: fail('H.264'),
  thumbOffset: fail('cover'),
  captionTooLong: fail('2,200'),
  tooManyMentions: fail('20 @mentions'),
  carouselSize: fail('2–10'),
  mediaType: fail('by hand'),
  videoDownload: oneNewContainer,
  videoFetch: oneNewContainer,
  videoProcessing: oneNewContainer,
  videoTranscoding: oneNewContainer,
};

const mayPublishAnyway = [
  'spam',
  'unknown',
  'unavailable',
  'serverError',
  'badGateway',
  'containerFailed',
  'invalidParameter',
];

describe.each([
  ...(Object.keys(ERRORS) as GraphError[]),
  'badGateway' as const,
])('%s', error => {
  test('while preparing', async () => {
    const post = await newPost();
    instagram.failNext({call: 'create', error});
    expect(faultOf(await post.prepare())).toMatchObject(expected[error]);
  });

  test('from the publish call', async () => {
    const post = await newPost();
    instagram.failNext({call: 'publish', error});
    const doubt = mayPublishAnyway.includes(error) && {
      action: 'check',
      ifAbsent: expected[error].action,
    };
    expect(faultOf(await post.commit(await post.ready()))).toMatchObject({
      ...expected[error],
      ...doubt,
    });
  });
});

test.each([
  '2207026',
  'Error: Media upload has failed with error code 2207026',
])('reads the container status "%s"', status => {
  expect(containerFault(status)).toMatchObject(expected.videoFormat);
});

test.each([
  {call: 'process', error: 'containerExpired'},
  {call: 'process', error: 'videoProcessing'},
  {call: 'status', error: 'objectMissing'},
] as const)(
  '$error on a container asks for a new one, and not for Reconnect',
  async fault => {
    instagram.failNext(fault);
    expect(faultOf(await (await newPost()).prepare())).toMatchObject(
      newContainer,
    );
  },
);

test.each(['dropped', 'silence'] as const)(
  'a publish call that meets %s is in doubt',
  async error => {
    const post = await newPost();
    const prepared = await post.ready();
    instagram.failNext({call: 'publish', error});
    expect(faultOf(await post.commit(prepared, inMs(1000)))).toMatchObject({
      action: 'check',
      ifAbsent: 'retry',
    });
  },
);

test('a refused connection is a plain retry, as nothing was sent', async () => {
  const post = await newPost();
  const {publisher} = networksFor({
    INSTAGRAM_GRAPH_URL: `http://127.0.0.1:${await freePort()}`,
  }).photo;
  const result = await publisher.commit(
    post.access,
    '',
    await post.ready(),
    inMs(30_000),
  );
  expect(faultOf(result)).toMatchObject({action: 'retry', code: 'unreachable'});
});

test('sends nothing once the deadline has passed', async () => {
  const post = await newPost();
  expect(faultOf(await post.commit(await post.ready(), inMs(-1))).action).toBe(
    'wait',
  );
  expect(instagram.calls('publish', post.access.handle)).toEqual([]);
});

test('sends nothing when the process freezes past the deadline while connecting', async () => {
  const post = await newPost();
  const prepared = await post.ready();
  const unvisited = await startInstagram();
  const freeze = () =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 250);
  subscribe('undici:client:connected', freeze);
  onTestFinished(() => {
    unsubscribe('undici:client:connected', freeze);
    return unvisited.close();
  });

  const {publisher, profile} = networksFor(unvisited.env).photo;
  const result = await publisher.commit(post.access, '', prepared, inMs(200));
  expect(faultOf(result).code).toBe('deadline_passed');
  await profile(post.access);
  expect(unvisited.calls('publish')).toEqual([]);
});

test('waits as long as the usage header asks', async () => {
  instagram.failNext({
    call: 'create',
    error: 'businessThrottled',
    retryAfterMs: 19 * 60_000,
  });
  expect(faultOf(await (await newPost()).prepare()).waitMs).toBe(19 * 60_000);
});

test('a spent allowance on a good reply pauses that account, and no other', async () => {
  const [throttled, other] = [await newPost(), await newPost()];
  instagram.failNext({call: 'create', retryAfterMs: 600_000});
  expect(
    faultOf(await throttled.commit(await throttled.ready())),
  ).toMatchObject(wait);
  expect(instagram.calls('publish', throttled.access.handle)).toEqual([]);
  valueOf(await other.commit(await other.ready()));
});

test('builds no container while the daily quota is spent', async () => {
  instagram.configure({quota: 1});
  const post = await newPost();
  valueOf(await post.commit(await post.ready()));
  expect(faultOf(await post.prepare())).toMatchObject(expected.quotaSpent);
  expect(instagram.calls('create', post.access.handle)).toHaveLength(1);
});
