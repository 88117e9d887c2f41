import * as z from 'zod';
import type {Endpoint} from '../api/endpoint';
import {idSchema, instantInput, listOf} from '../api/fields';
import {postSchema} from '../posts/models';
import {draftLimits} from '../rules/limits';
import {postEventSchema} from './models';

const onePost = z.object({postId: idSchema});

const postAction = {
  method: 'POST',
  access: 'member',
  input: onePost,
  output: postSchema,
} as const;

export const publishingEndpoints = {
  stopPost: {
    ...postAction,
    summary:
      'Stop a publishing post while no call is in flight or in doubt. It is left failed and editable',
    path: '/posts/:postId/stop',
  },
  confirmPostLive: {
    ...postAction,
    summary: 'Settle an unconfirmed post: it is live',
    path: '/posts/:postId/live',
  },
  tryPostAgain: {
    ...postAction,
    summary: 'Settle an unconfirmed post: it is not live, so send it again now',
    path: '/posts/:postId/retry',
  },
  listPostHistory: {
    summary: "List the latest lines of a post's history, newest first",
    method: 'GET',
    path: '/posts/:postId/history',
    access: 'member',
    input: onePost,
    output: listOf(postEventSchema),
  },
  reschedulePosts: {
    summary:
      'Give failed or missed posts new times, all or none. Unconfirmed posts are refused',
    method: 'POST',
    path: '/posts/reschedule',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      posts: z
        .array(z.object({id: idSchema, scheduledAt: instantInput}))
        .min(1, 'Choose at least one post')
        .max(
          draftLimits.postsAtOnce,
          `Reschedule at most ${draftLimits.postsAtOnce} posts at once`,
        )
        .refine(all => new Set(all.map(({id}) => id)).size === all.length, {
          error: 'Name each post once',
        }),
    }),
    output: listOf(postSchema),
  },
} satisfies Record<string, Endpoint>;
