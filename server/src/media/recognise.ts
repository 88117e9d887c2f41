import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import type {MediaItem} from '@ninefold/core';

const SIGNATURE_BYTES = 12;

// JPEG, PNG, WebP, then AVIF and HEIC, which share their container with MP4 and MOV.
const photo =
  /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(avi[fs]|he[iv][cx]|m[is]f1))/s;
const video = /^.{4}ftyp/s;

/** What a file is by its first bytes, so that no other format reaches a decoder. */
export function recognise(start: Buffer): MediaItem['type'] | null {
  const signature = start.toString('latin1', 0, SIGNATURE_BYTES);
  if (photo.test(signature)) {
    return 'photo';
  }
  return video.test(signature) ? 'video' : null;
}

export async function recogniseFile(
  path: string,
): Promise<MediaItem['type'] | null> {
  return recognise(
    await buffer(createReadStream(path, {end: SIGNATURE_BYTES})),
  );
}
