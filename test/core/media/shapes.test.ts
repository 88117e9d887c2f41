import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  checkContent,
  cropArea,
  hasShape,
  labelFromFileName,
  scaleSize,
  type PixelSize,
} from '@ninefold/core';

const side = fc.integer({min: 100, max: 9000});
const anySize = fc.record({width: side, height: side});
const nearAnEnd = fc
  .tuple(side, fc.constantFrom(0.8, 1.91), fc.integer({min: -1, max: 1}))
  .map(([height, ratio, off]) => ({
    width: Math.round(height * ratio) + off,
    height,
  }));
const share = (min: number) =>
  fc.integer({min, max: 1000}).map(value => value / 1000);
const runs = {seed: 9, numRuns: 2000};

function faults(size: PixelSize) {
  const slide = {
    ...size,
    type: 'photo',
    sizeBytes: 1,
    durationSec: null,
    video: null,
  } as const;
  return checkContent({
    network: 'photo',
    publishMode: 'auto',
    caption: '',
    slides: [slide],
  }).map(({code}) => code);
}

test('resizing never moves a ratio across 4:5 or 1.91:1', () => {
  fc.assert(
    fc.property(nearAnEnd, share(100), (size, scale) => {
      expect(faults(scaleSize(size, scale))).toEqual(faults(size));
    }),
    runs,
  );
});

test('a crop lies inside the photo, and is in range before and after resizing', () => {
  const shapes = fc.constantFrom('4:5', '1:1', '1.91:1');
  fc.assert(
    fc.property(
      fc.oneof(anySize, nearAnEnd),
      shapes,
      share(0),
      share(200),
      (size, shape, position, scale) => {
        const area = cropArea(size, shape, position);
        expect(
          Math.min(
            area.x,
            area.y,
            size.width - area.x - area.width,
            size.height - area.y - area.height,
          ),
        ).toBe(0);
        expect(hasShape(area, shape)).toBe(true);
        expect([...faults(area), ...faults(scaleSize(area, scale))]).toEqual(
          [],
        );
      },
    ),
    runs,
  );
});

test('a photo one pixel too tall still needs its crop', () => {
  expect(hasShape({width: 1080, height: 1351}, '4:5')).toBe(false);
});

test.each([
  ['Winter menu v1.2.JPEG', 'Winter menu v1.2'],
  ['3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg', ''],
  [`${'a'.repeat(199)}🥐.png`, 'a'.repeat(199)],
])('the file %s starts with the label "%s"', (name, label) => {
  expect(labelFromFileName(name)).toBe(label);
});
