import * as z from 'zod';
import {noContent, type Endpoint} from '../api/endpoint';
import {idSchema, listInput, listOf, pageInput, textInput} from '../api/fields';
import {MAX_LABEL_LENGTH} from './labels';
import {mediaFilterSchema} from './mediaFilter';
import {mediaItemSchema} from './models';

const labelInput = textInput(MAX_LABEL_LENGTH).trim();

export const mediaEndpoints = {
  listMedia: {
    summary: 'List the Library, newest first',
    method: 'GET',
    path: '/workspaces/:workspaceId/media',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      ids: listInput(idSchema).optional(),
      ...mediaFilterSchema.shape,
      ...pageInput,
    }),
    output: listOf(mediaItemSchema),
  },
  uploadMedia: {
    summary:
      'Upload a photo or a video, as multipart: the fields, an optional `poster`, then `file`',
    method: 'POST',
    path: '/media',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      label: labelInput.optional(),
      uploadId: idSchema.optional(),
    }),
    output: mediaItemSchema,
    creates: true,
  },
  labelMedia: {
    summary: "Change an item's label",
    method: 'PATCH',
    path: '/media/:mediaId',
    access: 'member',
    input: z.object({mediaId: idSchema, label: labelInput}),
    output: mediaItemSchema,
  },
  deleteMedia: {
    summary: 'Delete an item, or answer 409 with the posts that still need it',
    method: 'DELETE',
    path: '/media/:mediaId',
    access: 'member',
    input: z.object({mediaId: idSchema}),
    output: noContent,
  },
} satisfies Record<string, Endpoint>;
