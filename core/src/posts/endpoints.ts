import * as z from 'zod';
import {noContent, type Endpoint} from '../api/endpoint';
import {
  idSchema,
  instantInput,
  listInput,
  listOf,
  pageInput,
  textInput,
} from '../api/fields';
import {draftLimits} from '../rules/limits';
import {editableFields, postSchema, postStatusSchema} from './models';

const fields = {
  accountId: idSchema,
  mediaIds: z
    .array(idSchema)
    .max(
      draftLimits.slides,
      `A draft holds at most ${draftLimits.slides} items`,
    ),
  caption: textInput(draftLimits.captionLength),
  scheduledAt: instantInput.nullable(),
  byHand: z.boolean(),
  note: textInput(draftLimits.noteLength),
};
const someFields = z.object(fields).partial();
const chosenStatus = z.enum(['draft', 'scheduled']);
const onePost = z.object({postId: idSchema});

const newPost = z.object({
  id: idSchema.optional(),
  accountId: fields.accountId,
  mediaIds: fields.mediaIds.default([]),
  caption: fields.caption.default(''),
  scheduledAt: fields.scheduledAt.default(null),
  byHand: fields.byHand.default(false),
  note: fields.note.default(''),
  status: chosenStatus.default('draft'),
});

export const postEndpoints = {
  listPosts: {
    summary:
      'List posts as the feed shows them: undated drafts, then the latest first',
    method: 'GET',
    path: '/workspaces/:workspaceId/posts',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      accountId: idSchema.optional(),
      status: listInput(postStatusSchema).optional(),
      from: instantInput.optional(),
      to: instantInput.optional(),
      ...pageInput,
    }),
    output: listOf(postSchema),
  },
  createPost: {
    summary: 'Save a draft or schedule a post',
    method: 'POST',
    path: '/posts',
    access: 'member',
    input: newPost.extend({workspaceId: idSchema}),
    output: postSchema,
    creates: true,
  },
  createPosts: {
    summary: 'Save several posts, all or none',
    method: 'POST',
    path: '/posts/batch',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      posts: z.array(newPost).min(1).max(draftLimits.postsAtOnce),
    }),
    output: listOf(postSchema),
    creates: true,
  },
  getPost: {
    summary: 'Read a post',
    method: 'GET',
    path: '/posts/:postId',
    access: 'member',
    input: onePost,
    output: postSchema,
  },
  updatePost: {
    summary:
      'Change a post. The last write wins, field by field; `overwritten` names the fields that no longer held the `seen` values',
    method: 'PATCH',
    path: '/posts/:postId',
    access: 'member',
    input: someFields.extend({
      postId: idSchema,
      status: chosenStatus.optional(),
      seen: someFields.optional(),
    }),
    output: postSchema.extend({overwritten: z.array(z.enum(editableFields))}),
  },
  deletePost: {
    summary: 'Delete a post. One that is published stays on the network',
    method: 'DELETE',
    path: '/posts/:postId',
    access: 'member',
    input: onePost.extend({unlessPublished: z.stringbool().optional()}),
    output: noContent,
  },
  publishPost: {
    summary: 'Post now. Answers at once, and the worker does the rest',
    method: 'POST',
    path: '/posts/:postId/publish',
    access: 'member',
    input: onePost,
    output: postSchema,
  },
} satisfies Record<string, Endpoint>;
