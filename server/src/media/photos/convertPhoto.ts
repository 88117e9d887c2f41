import {writeFile} from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {fileLimits, scaleSize, type PixelSize} from '@ninefold/core';
import {isCutOff} from '../isCutOff';
import {damagedFile, UnusableFile} from '../unusableFile';
import type {Measures, Workbench} from '../workbench';
import {heicAsJpeg} from './heic';
import {makeThumbnail, MAX_MEGAPIXELS, openPhoto} from './thumbnail';

// Any crop still fills the largest picture that Instagram shows, 1440 by 1800.
const SHORT_SIDE = 1800;
// The most that X shows.
const LONG_SIDE = 4096;

// Leaves half of Node's four pool threads to files, DNS and passwords.
const twoAtATime = pLimit(2);

// No upload is read twice, so a cache would only hold memory and open files.
sharp.cache(false);

function storedSize({width, height}: PixelSize): PixelSize {
  const scale = Math.min(
    1,
    SHORT_SIDE / Math.min(width, height),
    LONG_SIDE / Math.max(width, height),
  );
  return scaleSize({width, height}, scale);
}

async function encode(
  source: string | Buffer,
  size: PixelSize,
  quality = 90,
): Promise<Buffer> {
  const jpeg = await openPhoto(source)
    .resize({...size, fit: 'fill'})
    .jpeg({quality})
    .toBuffer();
  // Instagram does not say which megabyte it means, so this takes the smaller.
  return jpeg.length > fileLimits.photoBytes / 1.024 ** 2
    ? encode(source, size, quality - 15)
    : jpeg;
}

export async function convertPhoto(paths: Workbench): Promise<Measures> {
  const header = await sharp(paths.file, {
    limitInputPixels: false,
    failOn: 'error',
  }).metadata();
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new UnusableFile({
      status: 413,
      code: 'tooManyPixels',
      cause: `has over ${MAX_MEGAPIXELS} megapixels. Export it at a smaller size`,
    });
  }
  if (header.format === 'heif' && (await isCutOff(paths.file))) {
    throw new UnusableFile(damagedFile);
  }
  const source =
    header.compression === 'hevc'
      ? await heicAsJpeg(paths.file, header.icc)
      : paths.file;
  return twoAtATime(async () => {
    const size = storedSize((await openPhoto(source).metadata()).autoOrient);
    const jpeg = await encode(source, size);
    await writeFile(paths.converted, jpeg);
    await writeFile(paths.thumbnail, await makeThumbnail(jpeg));
    return {
      ...size,
      type: 'photo',
      sizeBytes: jpeg.length,
      durationSec: null,
      video: null,
    };
  });
}
