import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {MINUTE_MS, type PixelSize} from '@ninefold/core';

interface Pixels extends PixelSize {
  data: Uint8ClampedArray;
}

// Decoding holds about 15 MB for each megapixel.
const oneAtATime = pLimit(1);
const DECODE_TIMEOUT_MS = MINUTE_MS;

/** A thread for each file, as ending it is the only way to get the decoder's memory back. */
async function decodeInThread(path: string): Promise<Pixels> {
  // The bundle keeps this file beside it too.
  const thread = new Worker(new URL('./heicThread.js', import.meta.url), {
    workerData: path,
    execArgv: [],
    // The decoder prints its complaints, which must stay out of the JSON log.
    stdout: true,
  });
  try {
    const [pixels] = await once(thread, 'message', {
      signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
    });
    return pixels as Pixels;
  } finally {
    await thread.terminate();
  }
}

const PROFILE_TAG = Buffer.from('ICC_PROFILE\0');
const PROFILE_PART_BYTES = 65_000;

/** States which colours a JPEG's numbers mean. sharp can only convert to a profile. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const count = Math.ceil(profile.length / PROFILE_PART_BYTES);
  const segments = Array.from({length: count}, (_, index) => {
    const start = index * PROFILE_PART_BYTES;
    const segment = Buffer.concat([
      Buffer.of(0xff, 0xe2, 0, 0),
      PROFILE_TAG,
      Buffer.of(index + 1, count),
      profile.subarray(start, start + PROFILE_PART_BYTES),
    ]);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

/** sharp cannot decode HEIC, so this gives it an upright JPEG in the same colours. */
export function heicAsJpeg(path: string, profile?: Buffer): Promise<Buffer> {
  return oneAtATime(async () => {
    const {data, width, height} = await decodeInThread(path);
    const jpeg = await sharp(data, {raw: {width, height, channels: 4}})
      .flatten({background: 'white'})
      .jpeg({quality: 98, optimiseCoding: false})
      .toBuffer();
    return profile ? withProfile(jpeg, profile) : jpeg;
  });
}
