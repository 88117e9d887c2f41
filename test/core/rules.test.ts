import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  checkContent,
  checkTime,
  contentHints,
  countCaption,
  MEGABYTE,
  MINUTE_MS,
  problemMessage,
  publishModeFor,
  type Content,
  type SlideFacts,
} from '@ninefold/core';

const photo = (width = 1080, height = 1350): SlideFacts => ({
  type: 'photo',
  width,
  height,
  sizeBytes: MEGABYTE,
  durationSec: null,
  video: null,
});
const sound = {codec: 'AAC', sampleRate: 48_000, channels: 2};
const clip = (facts: Partial<SlideFacts> = {}, video = {}): SlideFacts => ({
  ...photo(1080, 1920),
  type: 'video',
  durationSec: 10,
  video: {codec: 'H.264', frameRate: 29.97, sound, ...video},
  ...facts,
});
const content = (changes: Partial<Content>): Content => ({
  network: 'photo',
  publishMode: 'auto',
  caption: '',
  slides: [photo()],
  ...changes,
});
const codes = (changes: Partial<Content>) =>
  checkContent(content(changes)).map(({code}) => code);
const words = (changes: Partial<Content>) =>
  checkContent(content(changes)).map(problemMessage).join();
const tags = (sign: string, count: number) =>
  Array.from({length: count}, (_, n) => `${sign}café${n}`).join(' ');

test.each([
  ['photo', 'business', 'connected', false, 'auto'],
  ['photo', 'business', 'connected', true, 'notify'],
  ['photo', 'business', 'expired', false, 'notify'],
  ['photo', 'personal', 'connected', false, 'notify'],
  ['shorttext', 'personal', 'expired', false, 'auto'],
  ['shorttext', 'business', 'connected', true, 'notify'],
] as const)(
  'R1: %s, %s, %s, by hand %s is %s',
  (network, kind, tokenStatus, byHand, mode) => {
    expect(publishModeFor({network, kind, tokenStatus}, byHand)).toBe(mode);
  },
);

describe('R2 on Instagram', () => {
  test.each([
    [1080, 1350, []],
    [1910, 1000, []],
    [1000, 1100, []],
    [1080, 1351, ['photoTooTall']],
    [1080, 1440, ['photoTooTall']],
    [1911, 1000, ['photoTooWide']],
  ])('a photo of %i by %i gives %j', (width, height, expected) => {
    expect(codes({slides: [photo(width, height)]})).toEqual(expected);
  });

  test('the range of shapes agrees with whole-number arithmetic at its edges', () => {
    fc.assert(
      fc.property(
        fc.constantFrom([4, 5], [191, 100]),
        fc.integer({min: 1, max: 900}),
        fc.integer({min: -1, max: 1}),
        ([w, h], scale, off) => {
          const [width, height] = [w * scale + off, h * scale];
          const fits = width * 5 >= height * 4 && width * 100 <= height * 191;
          expect(codes({slides: [photo(width, height)]}).length === 0).toBe(
            fits,
          );
        },
      ),
      {seed: 2, numRuns: 500},
    );
  });

  test('a post holds one to ten items', () => {
    expect(codes({slides: []})).toEqual(['mediaMissing']);
    expect(codes({slides: [...Array(9).fill(photo()), clip()]})).toEqual([]);
    expect(words({slides: Array(11).fill(photo())})).toBe(
      'Carousels hold 2–10 items',
    );
    expect(
      codes({slides: [{...photo(), sizeBytes: 8 * MEGABYTE + 1}]}),
    ).toEqual(['fileTooLarge']);
  });

  test('captions are limited in length, hashtags and mentions', () => {
    expect(codes({caption: 'a'.repeat(2200)})).toEqual([]);
    expect(codes({caption: 'a'.repeat(2201)})).toEqual(['captionTooLong']);
    expect(codes({caption: `${tags('#', 30)} ${tags('@', 20)}`})).toEqual([]);
    expect(codes({caption: `${tags('#', 31)} ${tags('@', 21)}`})).toEqual([
      'tooManyHashtags',
      'tooManyMentions',
    ]);
    expect(
      countCaption(
        'photo',
        '#a#b #東京 # https://a.example/#top hi@a.example (@shop)',
      ),
    ).toMatchObject({hashtags: 3, mentions: 1});
  });

  test('six hashtags and mixed shapes get hints, not errors', () => {
    const mixed = {caption: tags('#', 6), slides: [photo(), photo(1000, 1000)]};
    expect(codes(mixed)).toEqual([]);
    expect(contentHints(content(mixed))).toMatchObject([
      {code: 'manyHashtags'},
      {code: 'mixedShapes', remedy: 'crop'},
    ]);
  });

  test('a clip is not rounded into range', () => {
    expect(words({slides: [clip({durationSec: 2.968})]})).toBe(
      'Video 1 lasts 2.96 s. Use one of 3–60 s',
    );
    expect(words({slides: [clip({durationSec: 60.001})]})).toContain('60.01 s');
    expect(
      codes({slides: [clip({durationSec: 3}), clip({durationSec: 60})]}),
    ).toEqual([]);
  });

  test.each([
    ['VP9', clip({}, {codec: 'VP9'})],
    ['Opus', clip({}, {sound: {...sound, codec: 'Opus'}})],
    ['stereo', clip({}, {sound: {...sound, channels: 6}})],
    ['1920 pixels', clip({width: 3840})],
    ['120 frames', clip({}, {frameRate: 120})],
    ['25 Mbit/s', clip({sizeBytes: 40 * MEGABYTE})],
  ])(
    'a video that the API refuses (%s) may still be posted by hand',
    (cause, slide) => {
      expect(words({slides: [slide]})).toContain(cause);
      expect(checkContent(content({slides: [slide]}))).toMatchObject([
        {remedy: 'byHand', slide: 0},
      ]);
      expect(codes({slides: [slide], publishMode: 'notify'})).toEqual([]);
    },
  );
});

describe('R2 on X', () => {
  const network = 'shorttext';

  test.each([
    [
      'letters and a link',
      `${'a'.repeat(256)} https://example.com/${'b'.repeat(80)}`,
    ],
    ['family emoji', '👨‍👩‍👧‍👦'.repeat(140)],
    ['recent emoji', '🫱🏽‍🫲🏻'.repeat(140)],
    ['CJK', '語'.repeat(140)],
    ['letters with combining accents', 'e\u0301'.repeat(280)],
  ])('%s count 280, and one more is too many', (_, caption) => {
    expect(countCaption(network, caption).length).toBe(280);
    expect(codes({network, caption})).toEqual([]);
    expect(codes({network, caption: `a${caption}`})).toEqual([
      'captionTooLong',
    ]);
  });

  test('a post carries text and up to four photos of any shape', () => {
    expect(codes({network, slides: [], caption: ' \n'})).toEqual([
      'contentMissing',
    ]);
    expect(codes({network, slides: Array(4).fill(photo(1080, 2400))})).toEqual(
      [],
    );
    expect(codes({network, slides: Array(5).fill(photo())})).toEqual([
      'tooManyPhotos',
    ]);
    expect(codes({network, slides: [clip()]})).toEqual(['videoNotTaken']);
  });
});

test('R3: a time is at least five minutes ahead', () => {
  const at = (ms: number) =>
    checkTime(new Date(ms).toISOString(), 0).map(problemMessage);
  expect(at(5 * MINUTE_MS)).toEqual([]);
  expect(at(5 * MINUTE_MS - 1)).toEqual([
    'Choose a time at least 5 minutes ahead',
  ]);
});
