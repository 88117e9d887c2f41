import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

/** What a Notify post carries while and after a person deals with it. */
export const handPostingFields = {
  notifiedAt: instantSchema.nullable(),
};

export const handPostingDefaults = {notifiedAt: null};

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  workspaceId: idSchema.optional(),
  postId: idSchema.optional(),
  accountId: idSchema.optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
