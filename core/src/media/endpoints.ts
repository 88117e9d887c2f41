import * as z from 'zod';
import type {Endpoint} from '../api/endpoint';
import {idSchema, listInput, listOf, pageInput, textInput} from '../api/fields';
import {mediaItemSchema} from './models';

export const mediaEndpoints = {
  listMedia: {
    summary: 'List the Library, newest first',
    method: 'GET',
    path: '/workspaces/:workspaceId/media',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      ids: listInput(idSchema).optional(),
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
    input: z.object({workspaceId: idSchema, label: textInput(200).optional()}),
    output: mediaItemSchema,
    creates: true,
  },
} satisfies Record<string, Endpoint>;
