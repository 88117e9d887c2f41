import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';
import {handPostingFields} from '../handPosting/models';
import {publishingFields} from '../publishing/models';

export const postStatusSchema = z.enum([
  'draft',
  'scheduled',
  'publishing',
  'notified',
  'published',
  'failed',
  'skipped',
]);
export type PostStatus = z.infer<typeof postStatusSchema>;

export const postSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  accountId: idSchema,
  authorId: idSchema,
  format: z.enum(['single', 'carousel', 'video', 'text']),
  mediaIds: z.array(idSchema),
  caption: z.string(),
  scheduledAt: instantSchema.nullable(),
  publishMode: z.enum(['auto', 'notify']),
  status: postStatusSchema,
  updatedAt: instantSchema,
  /** Rises with each change, so that a late answer never replaces a newer one. */
  version: z.int(),
  /** Orders posts that have the same time, or none. */
  gridOrder: z.number(),
  /** The first slide's thumbnail. */
  thumbUrl: z.string().nullable(),
  /** A person chose "Post by hand". */
  byHand: z.boolean(),
  /** For the approver; never published. */
  note: z.string(),
  ...publishingFields,
  ...handPostingFields,
});
export type Post = z.infer<typeof postSchema>;
export type PostFormat = Post['format'];
export type PublishMode = Post['publishMode'];

export const editableFields = [
  'accountId',
  'mediaIds',
  'caption',
  'scheduledAt',
  'byHand',
  'note',
] as const;
export type EditableField = (typeof editableFields)[number];
export type PostFields = Pick<Post, EditableField>;
