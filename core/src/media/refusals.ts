import * as z from 'zod';
import {ApiError} from '../api/errors';
import {postSchema, type Post} from '../posts/models';
import {fileLimits, MEGABYTE, networkLimits} from '../rules/limits';
import type {MediaItem} from './models';

/** Refuses one file of a batch, so its message begins with the file's name. */
export function fileRefusal(
  name: string,
  {status = 400, code, cause}: FileFault,
): ApiError {
  return new ApiError(status, code, `${name} ${cause}`, {cause});
}

export interface FileFault {
  status?: number;
  code: string;
  /** Reads on from the file's name. */
  cause: string;
}

export const fileTooLarge: FileFault = {
  status: 413,
  code: 'fileTooLarge',
  cause: `is over ${fileLimits.videoBytes / MEGABYTE} MB. Shorten it, or export it at a lower quality`,
};

/** The codecs in an item that Instagram's API does not take. */
export function refusedCodecs({video}: Pick<MediaItem, 'video'>): string[] {
  const {codecs = [], soundCodecs = []} = networkLimits.photo.video ?? {};
  return [video?.codec, video?.sound?.codec].flatMap(codec =>
    codec && ![...codecs, ...soundCodecs].includes(codec) ? codec : [],
  );
}

/** `posts` holds the earliest of the `count` posts that need the item. */
export const mediaInUseSchema = z.object({
  posts: z.array(postSchema),
  count: z.int(),
});

export function mediaInUse(posts: Post[], count: number): ApiError {
  const message =
    count === 1
      ? 'A post still needs this. Remove it from that post first'
      : `${count} posts still need this. Remove it from them first`;
  const details = mediaInUseSchema.parse({posts, count});
  return new ApiError(409, 'mediaInUse', message, details);
}
