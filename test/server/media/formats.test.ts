import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';
import {fileLimits} from '@ninefold/core';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {drawVideo} from '../../../dev/pictures/video';
import {stackForFile} from '../../support/stackForFile';
import {download, mediaTeam, patiently, type MediaTeam} from './support';

const stack = stackForFile();
let team: MediaTeam;
let account: {id: string; externalId: string};

beforeAll(async () => {
  team = await mediaTeam(stack);
  account = await team.addBusiness();
});

const RED = [220, 40, 40];
const WHITE = [255, 255, 255];

/** 96 by 128, with its top left quarter red and the rest transparent. */
const marked = () =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="128"><path d="M0 0h48v64H0z" fill="rgb(${RED})"/></svg>`,
    ),
  );

// The same picture as an iPhone stores it: on its side, in Display P3. Encoded with libheif.
const readHeic = () => readFile(new URL('turned-p3.heic', import.meta.url));

async function expectMarked(url: string) {
  const jpeg = sharp(await download(url));
  const header = await jpeg.metadata();
  expect(header).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: 96,
    height: 128,
  });
  expect([header.exif, header.xmp, header.icc]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  const pixels = await jpeg.raw().toBuffer();
  const quarters = [32, 96].flatMap(y => [24, 72].map(x => (y * 96 + x) * 3));
  const found = quarters.flatMap(at => [...pixels.subarray(at, at + 3)]);
  const wanted = [RED, WHITE, WHITE, WHITE].flat();
  expect(
    Math.max(...found.map((value, at) => Math.abs(value - wanted[at]!))),
    `${found}`,
  ).toBeLessThan(8);
}

const schedule = ({id}: {id: string}, post = {}) =>
  team.addPost(account, {mediaIds: [id], ...post});

describe('photos', () => {
  test('an iPhone HEIC becomes an upright sRGB JPEG, turned once, with its colours right', async () => {
    await expectMarked((await team.upload(await readHeic())).url);
  });

  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])(
    'EXIF orientation %i comes out upright',
    async (orientation, angle, isMirrored) => {
      const turned = await marked()
        .flatten({background: 'white'})
        .rotate(angle)
        .toBuffer();
      const item = await team.upload(
        await sharp(turned)
          .flop(isMirrored)
          .withMetadata({orientation})
          .jpeg()
          .toBuffer(),
      );
      await expectMarked(item.url);
      await expectMarked(item.thumbUrl);
      await expect(schedule(item)).rejects.toMatchObject({
        code: 'photoTooTall',
      });
    },
  );

  test.each(['png', 'webp', 'avif'] as const)(
    '%s is known by its content, and its transparency turns white',
    async format => {
      const file = await marked().toFormat(format).toBuffer();
      await expectMarked((await team.upload(file, {name: 'clip.mp4'})).url);
    },
  );

  test('Display P3 is converted, and the place and date are removed', async () => {
    const file = await marked()
      .flatten({background: 'white'})
      .withIccProfile('p3')
      .withExif({
        IFD2: {DateTimeOriginal: '2026:05:01 10:00:00'},
        IFD3: {GPSLatitude: '38/1 43/1 0/1'},
      })
      .jpeg()
      .toBuffer();
    expect(file.includes('2026:05:01')).toBe(true);
    await expectMarked((await team.upload(file)).url);
  });

  test.each([
    [1080, 1350, 'scheduled'],
    [1910, 1000, 'scheduled'],
    [1000, 1100, 'scheduled'],
    [1080, 1351, 'crop'],
    [1080, 1440, 'crop'],
    [2403, 3004, 'crop'],
  ])('%i by %i: %s', async (width, height, wanted) => {
    const outcome = await schedule(await team.addPhoto({width, height})).then(
      post => post.status,
      error => error.details.problems[0].remedy,
    );
    expect(outcome).toBe(wanted);
  });

  test('a photo over 8 MB is stored under it, with a thumbnail that covers a feed tile', async () => {
    const raw = {width: 3000, height: 2000, channels: 3} as const;
    const file = await sharp(randomBytes(18e6), {raw})
      .png({compressionLevel: 0})
      .toBuffer();
    const item = await team.upload(file);
    expect(item).toMatchObject({
      width: 2700,
      height: 1800,
      sizeBytes: (await download(item.url)).length,
    });
    expect(item.sizeBytes).toBeLessThan(fileLimits.photoBytes);
    expect(await sharp(await download(item.thumbUrl)).metadata()).toMatchObject(
      {width: 900, height: 600},
    );
  });
});

describe('videos', () => {
  test('a MOV with its index at the end reaches Instagram index first, without its location', async () => {
    const location = '+38.7223-009.1393/';
    const file = await drawVideo({
      container: 'mov',
      index: 'last',
      sound: 'aac',
      rotation: 90,
      location,
    });
    expect(file.indexOf('moov')).toBeGreaterThan(file.indexOf('mdat'));
    expect(file.includes(location)).toBe(true);

    const item = await team.upload(file);
    expect(item).toMatchObject({
      type: 'video',
      width: 180,
      height: 144,
      durationSec: 4,
      video: {
        codec: 'H.264',
        frameRate: 30,
        sound: {codec: 'AAC', sampleRate: 48_000, channels: 2},
      },
    });
    const post = await schedule(item);
    await team.owner.call('publishPost', {postId: post.id});
    await expect
      .poll(() => stack.instagram.published(account.externalId), patiently)
      .toHaveLength(1);
    const received = await download(
      stack.instagram.published(account.externalId)[0]!.slides[0]!.source!,
    );
    expect(received.indexOf('moov')).toBeLessThan(received.indexOf('mdat'));
    expect(received.includes(location)).toBe(false);
  });

  test.each([
    [{codec: 'vp9'}, 'refuses VP9'],
    [{sound: 'opus'}, 'refuses Opus sound'],
    [{sound: 'pcm-s16', container: 'mov'}, 'refuses PCM sound'],
  ] as const)(
    '%j is named at Schedule, and can be posted by hand',
    async (clip, words) => {
      const item = await team.upload(await drawVideo(clip));
      await expect(schedule(item)).rejects.toThrow(words);
      expect(await schedule(item, {byHand: true})).toMatchObject({
        publishMode: 'notify',
      });
    },
  );

  test('2.968 s is not rounded up to 3, and sound does not push 60 s over', async () => {
    const clipOf = async (seconds: number) =>
      team.upload(await drawVideo({seconds, sound: 'aac'}));
    await expect(schedule(await clipOf(2.968))).rejects.toThrow('lasts 2.96 s');
    expect(await schedule(await clipOf(60))).toMatchObject({
      status: 'scheduled',
    });
  });

  test('the poster is the thumbnail; without a readable one, a thumbnail is drawn', async () => {
    const file = await drawVideo({index: 'fragmented'});
    await expectMarked(
      (await team.upload(file, {poster: await marked().toBuffer()})).thumbUrl,
    );
    for (const poster of [undefined, Buffer.from('no picture')]) {
      const {thumbUrl} = await team.upload(file, {poster});
      expect(await sharp(await download(thumbUrl)).metadata()).toMatchObject({
        width: 450,
        height: 600,
      });
    }
  });
});

describe('a refused file is named with its cause, and leaves nothing behind', () => {
  const cut = (file: Buffer) => file.subarray(0, file.length * 0.9);
  const renamed = (file: Buffer, from: RegExp, to: string) =>
    Buffer.from(file.toString('latin1').replace(from, to), 'latin1');
  // Like an iPhone's, whose first tiles still decode when the rest is missing.
  async function heicLackingTiles() {
    const heic = await readHeic();
    const length = heic.indexOf('mdat') - 4;
    heic.writeUInt32BE(heic.length * 2, length);
    return heic;
  }
  async function hugeJpeg() {
    const jpeg = await marked().jpeg().toBuffer();
    const sides = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    return jpeg.fill(0x30, sides, sides + 4);
  }

  test.each([
    ['vazio ção.jpg', 400, 'is empty', async () => Buffer.alloc(0)],
    [
      'notes.jpg',
      400,
      'is not a kind of file',
      async () => Buffer.from('<svg/>'),
    ],
    ['wave.gif', 400, 'is not a kind of file', () => marked().gif().toBuffer()],
    ['cut.jpg', 400, 'is cut off', () => drawPhoto().then(cut)],
    ['cut.heic', 400, 'is cut off', () => readHeic().then(cut)],
    ['tiles.heic', 400, 'is cut off', heicLackingTiles],
    [
      'cut.mp4',
      400,
      'is cut off',
      async () => (await drawVideo()).subarray(0, -10),
    ],
    [
      'cut.mov',
      400,
      'is cut off',
      () => drawVideo({container: 'mov', index: 'last'}).then(cut),
    ],
    [
      'fragments.mp4',
      400,
      'is cut off',
      () => drawVideo({index: 'fragmented'}).then(cut),
    ],
    [
      'old.mp4',
      400,
      'has its picture in MPEG-4 Visual',
      async () => renamed(await drawVideo(), /avc[1C]/g, 'mp4v'),
    ],
    ['huge.jpg', 413, 'has over 65 megapixels', hugeJpeg],
    [
      'long.mp4',
      413,
      'is over 100 MB',
      async () => Buffer.alloc(fileLimits.videoBytes + 1),
    ],
  ])('%s', async (name, status, cause, make) => {
    const before = await team.files();
    await expect(team.upload(await make(), {name})).rejects.toMatchObject({
      status,
      message: expect.stringContaining(`${name} ${cause}`),
    });
    expect(await team.files()).toEqual(before);
  });
});
