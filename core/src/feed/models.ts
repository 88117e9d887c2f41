import * as z from 'zod';
import {instantSchema} from '../api/fields';
import {postSchema} from '../posts/models';

/** A post on an account's profile. */
export const profilePostSchema = postSchema
  .pick({
    id: true,
    workspaceId: true,
    accountId: true,
    format: true,
    caption: true,
    thumbUrl: true,
    permalink: true,
  })
  .extend({
    publishedAt: instantSchema,
    /** How one of ours went out, in which case `id` is that post's. */
    source: z.enum(['auto', 'notify', 'imported']),
    /** One of ours that has since been deleted on the network. */
    isGone: z.boolean(),
  });
export type ProfilePost = z.infer<typeof profilePostSchema>;
