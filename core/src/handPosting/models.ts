import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

/** What a Notify post carries while and after a person deals with it. */
export const handPostingFields = {
  notifiedAt: instantSchema.nullable(),
  /** Who is on it, until they finish or someone takes over. */
  claimedBy: idSchema.nullable(),
  claimedAt: instantSchema.nullable(),
  snoozedUntil: instantSchema.nullable(),
  /** Who marked it as posted, or skipped it. */
  handledBy: idSchema.nullable(),
  handledAt: instantSchema.nullable(),
};

export const handPostingDefaults = {
  notifiedAt: null,
  claimedBy: null,
  claimedAt: null,
  snoozedUntil: null,
  handledBy: null,
  handledAt: null,
};

/** Flat and all text, which is all that a push's data can carry. */
export const pushMessageSchema = z.object({
  /** `clear` shows nothing: it takes the post's reminder away. */
  kind: z.enum(['reminder', 'clear', 'publishing', 'account', 'test']),
  /** When it was meant to be told. It is the same by every route, so a device can spot a repeat. */
  at: instantSchema,
  title: z.string(),
  body: z.string(),
  workspaceId: idSchema.optional(),
  postId: idSchema.optional(),
  accountId: idSchema.optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const devicePlatforms = ['ios', 'android', 'web'] as const;

export const deviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  pushToken: z.string(),
  platform: z.enum(devicePlatforms),
  lastSeen: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;
