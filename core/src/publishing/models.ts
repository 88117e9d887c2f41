import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

/** What publishing records on a post. */
export const publishingFields = {
  externalPostId: z.string().nullable(),
  permalink: z.string().nullable(),
  publishedAt: instantSchema.nullable(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  attempts: z.int(),
  nextAttemptAt: instantSchema.nullable(),
};

export const publishingDefaults = {
  externalPostId: null,
  permalink: null,
  publishedAt: null,
  errorCode: null,
  errorMessage: null,
  attempts: 0,
  nextAttemptAt: null,
};

/** One line of a post's history. */
export const postEventSchema = z.object({
  id: z.number(),
  at: instantSchema,
  kind: z.enum([
    'scheduled',
    'unscheduled',
    'warned',
    'waiting',
    'attemptFailed',
    'unclear',
    'notified',
    'claimed',
    'snoozed',
    'undone',
    'published',
    'failed',
    'skipped',
  ]),
  /** Null where the server acted by itself. */
  actorId: idSchema.nullable(),
  /** Null also once that person has deleted their account. */
  actorName: z.string().nullable(),
  /** The post's time and its reason, as they stood. */
  scheduledAt: instantSchema.nullable(),
  message: z.string().nullable(),
});
export type PostEvent = z.infer<typeof postEventSchema>;
export type PostEventKind = PostEvent['kind'];
