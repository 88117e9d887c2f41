import {DAY_MS} from '@ninefold/core';
import express from 'express';
import multer from 'multer';
import sharp from 'sharp';
import twitterText from 'twitter-text';
import * as z from 'zod';
import type {Answer, Incoming} from '../network/api';
import type {Account} from '../network/registry';
import {refuse} from './errors';
import {signedInAccount, type X} from './model';

const IMAGE_FORMATS = ['jpeg', 'png', 'gif', 'webp'];

const newPostSchema = z
  .strictObject({
    text: z.string().default(''),
    media: z.object({media_ids: z.array(z.string()).min(1).max(20)}).optional(),
  })
  .refine(({text, media}) => text.trim() || media);

async function upload(x: X, incoming: Incoming): Promise<Answer> {
  const {externalId: accountId} = signedInAccount(x, incoming);
  const bytes = incoming.request.file?.buffer;
  if (!bytes?.length || incoming.params.media_category !== 'tweet_image') {
    refuse('invalidRequest');
  }
  const {format, width, height} = await sharp(bytes)
    .metadata()
    .catch(() => refuse('imageRefused'));
  if (bytes.length > 5 * 1024 * 1024 || !IMAGE_FORMATS.includes(format)) {
    refuse('imageRefused');
  }
  const id = x.registry.nextId();
  const source = `3_${id}`;
  x.state.data.uploads[id] = {
    accountId,
    expiresAt: Date.now() + DAY_MS,
    slide: {
      type: 'photo',
      file: x.files.keep(bytes, 'photo'),
      width,
      height,
      source,
    },
  };
  return {
    body: {
      data: {
        id,
        media_key: source,
        size: bytes.length,
        expires_after_secs: DAY_MS / 1000,
      },
    },
  };
}

function createPost(
  {state, registry, faults, behaviour}: X,
  account: Account,
  {request, receivedAt}: Incoming,
): Answer {
  const {text, media} =
    newPostSchema.safeParse(request.body).data ?? refuse('invalidRequest');
  // twitter-text overcounts emoji newer than its table; X counts each as 2.
  const countable = text.replace(new RegExp('\\p{RGI_Emoji}', 'gv'), '😀');
  if (twitterText.parseTweet(countable).weightedLength > 280) {
    refuse('tooLong');
  }
  const slides = (media?.media_ids ?? []).map(id => {
    const uploaded = state.data.uploads[id];
    return uploaded?.accountId === account.externalId &&
      uploaded.expiresAt > Date.now()
      ? uploaded.slide
      : refuse('invalidMedia');
  });
  if (
    behaviour.refuseDuplicates &&
    !media &&
    account.posts.some(post => post.caption === text)
  ) {
    refuse('duplicate');
  }
  const id = registry.nextId();
  account.posts.push({
    id,
    caption: text,
    slides,
    receivedAt,
    listedAt: faults.listedAt(),
  });
  return {status: 201, body: {data: {id, text}}};
}

function publish(x: X, incoming: Incoming): Answer {
  const account = signedInAccount(x, incoming);
  const key = incoming.request.get('idempotency-key');
  if (!key || !x.behaviour.idempotency) {
    return createPost(x, account, incoming);
  }
  const {replies} = x.state.data;
  const request = JSON.stringify(incoming.request.body);
  const earlier = replies[`${account.externalId} ${key}`];
  if (earlier) {
    return earlier.request === request
      ? {...earlier.answer, headers: {'idempotency-replayed': 'true'}}
      : refuse('idempotencyMismatch');
  }
  const answer = createPost(x, account, incoming);
  replies[`${account.externalId} ${key}`] = {request, answer};
  return answer;
}

export function addPostingRoutes(x: X): void {
  x.routes.post(
    '/2/tweets',
    express.json(),
    x.api.endpoint('publish', incoming => publish(x, incoming)),
  );
  x.routes.post(
    '/2/media/upload',
    multer().single('media'),
    x.api.endpoint('upload', incoming => upload(x, incoming)),
  );
}
