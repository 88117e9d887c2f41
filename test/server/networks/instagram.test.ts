import {describe, expect, test} from 'vitest';
import {drawVideo} from '../../../dev/pictures/video';
import {instagramForFile} from './instagramForFile';
import {faultOf, inMs, networksFor, valueOf} from './support';

const {instagram, adapter, slide, photo, newPost} = await instagramForFile();

test('publishes a photo with its caption intact, and finds its link', async () => {
  const caption = 'Café & co. 100% + more ☕\n\n#winter @harbor';
  const post = await newPost({caption});
  const {externalPostId} = valueOf(await post.commit(await post.ready()));
  const permalink = valueOf(
    await adapter.publisher.permalink(post.access, externalPostId),
  );
  expect(post.published()).toMatchObject([
    {id: externalPostId, caption, permalink},
  ]);
  expect(await (await fetch(permalink)).text()).toContain('Café &#38; co.');
});

test('keeps the order of slides that are accepted out of order', async () => {
  const post = await newPost({
    slides: [await photo(), await photo(), await photo()],
  });
  instagram.failNext({call: 'create', delayMs: 50});
  valueOf(await post.commit(await post.ready()));
  expect(post.published()[0]?.slides.map(({source}) => source)).toEqual(
    post.slides.map(({url}) => url),
  );
});

test('publishes a lone video, and one among photos', async () => {
  const video = slide('video', await drawVideo({sound: 'aac'}));
  for (const slides of [[video], [await photo(), video]]) {
    const post = await newPost({slides});
    const prepared = await post.ready();
    valueOf(await post.commit(prepared));
    expect(post.published()).toMatchObject([
      {slides: slides.map(({type}) => ({type}))},
    ]);
    expect(valueOf(await post.check(prepared)).matches).toHaveLength(1);
  }
});

test.each([
  {index: 'last'},
  {codec: 'vp9'},
  {sound: 'opus'},
  {seconds: 2},
  {frameRate: 15},
] as const)('the stand-in refuses a video with %j', async flaw => {
  const post = await newPost({slides: [slide('video', await drawVideo(flaw))]});
  expect(faultOf(await post.prepare()).code).toBe('video_format');
});

test('hands nothing over twice while slides are processed', async () => {
  instagram.configure({photoMs: 600_000});
  const post = await newPost({slides: [await photo(), await photo()]});
  const first = valueOf(await post.prepare());
  expect(valueOf(await post.prepare(first.prepared))).toEqual({
    prepared: first.prepared,
    ready: false,
  });
  expect(instagram.calls('create', post.access.handle)).toHaveLength(2);
});

test('never calls a published container ready again', async () => {
  const post = await newPost();
  const prepared = await post.ready();
  valueOf(await post.commit(prepared));
  expect(faultOf(await post.prepare(prepared))).toMatchObject({
    action: 'fail',
    suggestsLive: true,
  });
});

test.each([
  ['photo_ratio', async () => ({slides: [await photo(400, 501)]})],
  ['photo_format', async () => ({slides: [await photo(400, 400, 'png')]})],
  [
    'photo_too_large',
    async () => ({slides: [slide('photo', Buffer.alloc(8 * 1024 * 1024 + 1))]}),
  ],
  [
    'video_format',
    async () => ({slides: [slide('video', Buffer.from('not a video'))]}),
  ],
  [
    'media_unreachable',
    async () => ({
      slides: [
        await photo().then(gone => ({...gone, url: `${gone.url}-gone`})),
      ],
    }),
  ],
  ['caption_too_long', async () => ({caption: 'a'.repeat(2201)})],
  ['too_many_mentions', async () => ({caption: '@friend '.repeat(21)})],
])('the stand-in refuses what Instagram does: %s', async (code, content) => {
  expect(faultOf(await (await newPost(await content())).prepare()).code).toBe(
    code,
  );
});

describe('check', () => {
  async function sendUnclearly(error: 'spam' | 'dropped', yetDone = true) {
    const post = await newPost();
    const prepared = await post.ready();
    instagram.failNext({call: 'publish', error, yetDone});
    expect(faultOf(await post.commit(prepared)).action).toBe('check');
    return {...post, prepared, look: () => post.check(prepared)};
  }

  test('finds a post published despite an error, whose container still says FINISHED', async () => {
    const post = await sendUnclearly('spam');
    const [live] = post.published();
    expect(valueOf(await post.look())).toEqual({
      knownLive: false,
      matches: [{externalPostId: live?.id, permalink: live?.permalink}],
    });
  });

  test('believes the container while the list lags', async () => {
    instagram.lagLists(600_000);
    expect(valueOf(await (await sendUnclearly('dropped')).look())).toEqual({
      knownLive: true,
      matches: [],
    });
  });

  test("takes neither an older twin nor someone else's newer post", async () => {
    const post = await sendUnclearly('dropped', false);
    await instagram.seedPost(post.access.handle, {
      caption: post.caption,
      publishedAt: inMs(-600_000),
    });
    await instagram.seedPost(post.access.handle, {
      caption: 'Posted from the phone',
    });
    await instagram.seedPost(post.access.handle, {});
    expect(valueOf(await post.look())).toEqual({knownLive: false, matches: []});
  });

  test('reports both of two equal posts', async () => {
    const post = await sendUnclearly('spam');
    await instagram.seedPost(post.access.handle, {
      caption: ` ${post.caption}\n`,
    });
    expect(valueOf(await post.look()).matches).toHaveLength(2);
  });

  test('takes a post without a caption only under Instagram Login, whose lists may lack them', async () => {
    instagram.configure({listCaptions: false});
    const {access, caption, prepared, look} = await sendUnclearly('spam');
    expect(valueOf(await look()).matches).toEqual([]);
    const {publisher} = networksFor({
      ...instagram.env,
      INSTAGRAM_LOGIN: 'instagram',
    }).photo;
    const sighting = await publisher.check(
      access,
      caption,
      prepared,
      new Date(),
    );
    expect(valueOf(sighting).matches).toHaveLength(1);
  });

  test.each(['list', 'status'] as const)(
    'does not call a post absent when the %s call fails',
    async call => {
      const post = await sendUnclearly('dropped', false);
      instagram.failNext({call, error: 'unavailable'});
      expect(faultOf(await post.look()).action).toBe('retry');
    },
  );
});

test("pages through an account's existing posts, newest first", async () => {
  const {access} = await newPost();
  for (const day of [1, 2, 3]) {
    await instagram.seedPost(access.handle, {
      caption: `Day ${day}`,
      publishedAt: new Date(`2027-01-0${day}T10:00:00Z`),
    });
  }
  const first = valueOf(await adapter.existingPosts(access, {limit: 2}));
  expect(first.items.map(({caption}) => caption)).toEqual(['Day 3', 'Day 2']);
  expect(
    valueOf(
      await adapter.existingPosts(access, {limit: 2, cursor: first.nextCursor}),
    ),
  ).toMatchObject({
    items: [{caption: 'Day 1', publishedAt: new Date('2027-01-01T10:00:00Z')}],
    nextCursor: null,
  });
});

test('keeps a new container when its first status call fails', async () => {
  const post = await newPost();
  instagram.failNext({call: 'status', error: 'unavailable', times: 2});
  const {prepared} = valueOf(await post.prepare());
  expect(faultOf(await post.prepare(prepared)).action).toBe('retry');
  expect(valueOf(await post.prepare(prepared)).ready).toBe(true);
  expect(instagram.calls('create', post.access.handle)).toHaveLength(1);
});
