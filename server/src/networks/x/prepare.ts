import {Blob} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {FormData} from 'undici';
import * as z from 'zod';
import type {
  AccountAccess,
  PostContent,
  Preparation,
  Prepared,
} from '../publisher';
import {
  allResults,
  faulted,
  mapResult,
  succeeded,
  type NetworkResult,
} from '../result';
import {bearer} from '../send';
import type {XApi} from './api';

const MAX_PHOTO_BYTES = 5_000_000;
const LONGEST_EDGE = 4096;

const uploadSchema = z.object({id: z.string(), media_key: z.string()});
const uploadReplySchema = z
  .object({data: uploadSchema})
  .transform(({data}) => data);

export const notesSchema = z.object({
  /** Lives as long as the uploads, since X replays only an identical request. */
  idempotencyKey: z.string(),
  uploads: z.array(uploadSchema),
});

async function photoWithinLimit(path: string): Promise<Buffer> {
  let photo: Buffer = await readFile(path);
  for (
    let edge = LONGEST_EDGE;
    photo.length > MAX_PHOTO_BYTES;
    edge = Math.round(edge * 0.75)
  ) {
    photo = await sharp(path)
      .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: 85})
      .toBuffer();
  }
  return photo;
}

async function upload(
  api: XApi,
  access: AccountAccess,
  path: string,
): Promise<NetworkResult<z.infer<typeof uploadSchema>>> {
  const body = new FormData();
  body.set('media_category', 'tweet_image');
  body.set(
    'media',
    new Blob([await photoWithinLimit(path)], {type: 'image/jpeg'}),
    'photo.jpg',
  );
  return api.call(
    {method: 'POST', url: '/2/media/upload', headers: bearer(access), body},
    uploadReplySchema,
    `upload:${access.externalId}`,
  );
}

export async function prepare(
  api: XApi,
  access: AccountAccess,
  {slides}: PostContent,
  prepared: Prepared | null,
): Promise<NetworkResult<Preparation>> {
  if (prepared) {
    return succeeded({prepared, ready: true});
  }
  if (slides.some(slide => slide.type === 'video')) {
    return faulted({
      action: 'fail',
      code: 'media_type',
      message: 'Posts for X carry text and photos. Remove the video.',
    });
  }
  const uploaded = await allResults(
    slides.map(slide => upload(api, access, slide.path)),
  );
  return mapResult(uploaded, uploads => ({
    prepared: {idempotencyKey: randomUUID(), uploads},
    ready: true,
  }));
}
