import * as z from 'zod';
import {noContent, type Endpoint} from '../api/endpoint';
import {idSchema, instantInput, listOf, pageInput} from '../api/fields';
import {postSchema} from '../posts/models';
import {draftLimits} from '../rules/limits';
import {profilePostSchema} from './models';

const areDistinct = (ids: string[]): boolean =>
  new Set(ids).size === ids.length;
const once = {error: 'Name each post once'};

const someIds = z
  .array(idSchema)
  .max(
    draftLimits.postsAtOnce,
    `Name at most ${draftLimits.postsAtOnce} posts`,
  );
const seen = z
  .array(z.object({id: idSchema, scheduledAt: instantInput.nullable()}))
  .optional();

const move = z.object({
  postIds: z
    .tuple([idSchema, idSchema], 'Name two posts in postIds')
    .refine(areDistinct, once),
  seen,
  unschedule: someIds.optional(),
  schedule: someIds.optional(),
});

export const feedEndpoints = {
  swapPosts: {
    summary: 'Swap the slots of two posts of one account',
    method: 'POST',
    path: '/posts/swap',
    access: 'member',
    input: move,
    output: listOf(postSchema),
  },
  insertPost: {
    summary:
      "Put the first post in the second one's slot, and move those between along by one",
    method: 'POST',
    path: '/posts/insert',
    access: 'member',
    input: move,
    output: listOf(postSchema),
  },
  scheduleDrafts: {
    summary:
      'Schedule undated drafts in the next free slots, in grid order, all or none',
    method: 'POST',
    path: '/posts/schedule',
    access: 'member',
    input: z.object({postIds: someIds.min(1).refine(areDistinct, once), seen}),
    output: listOf(postSchema),
  },
  listProfilePosts: {
    summary:
      "List an account's published posts, ours and imported ones, the latest first",
    method: 'GET',
    path: '/accounts/:accountId/feed',
    access: 'member',
    input: z.object({accountId: idSchema, ...pageInput}),
    output: listOf(profilePostSchema),
  },
  refreshProfile: {
    summary:
      "Read a business account's latest posts from Instagram now, and the rest in the background",
    method: 'POST',
    path: '/accounts/:accountId/feed/refresh',
    access: 'member',
    input: z.object({accountId: idSchema}),
    output: noContent,
  },
} satisfies Record<string, Endpoint>;
