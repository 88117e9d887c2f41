import * as z from 'zod';
import {pushMessageSchema} from '../handPosting/models';
import {mediaItemSchema} from '../media/models';
import {postSchema} from '../posts/models';
import {idSchema} from './fields';

export const LIVE_PATH = '/live';

/** The client's one message. A token in the URL would end up in proxies' logs. */
export const liveHelloSchema = z.object({token: z.string()});

export const LIVE_SIGNED_OUT_CODE = 4401;
export const LIVE_HEARTBEAT_MS = 25_000;

export const liveSubjectSchema = z.enum([
  'workspace',
  'members',
  'accounts',
  'feed',
]);
export type LiveSubject = z.infer<typeof liveSubjectSchema>;

/** What the server sends, for every workspace that the user belongs to. */
export const liveEventSchema = z.discriminatedUnion('type', [
  /** Sent on connecting and when the user's workspaces change: read everything afresh. */
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('heartbeat')}),
  z.object({
    type: z.literal('posts'),
    workspaceId: idSchema,
    items: z.array(postSchema),
    removedIds: z.array(idSchema),
  }),
  z.object({
    type: z.literal('media'),
    workspaceId: idSchema,
    items: z.array(mediaItemSchema),
    removedIds: z.array(idSchema),
  }),
  z.object({
    type: z.literal('changed'),
    workspaceId: idSchema,
    subject: liveSubjectSchema,
  }),
  z.object({type: z.literal('alert'), message: pushMessageSchema}),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
