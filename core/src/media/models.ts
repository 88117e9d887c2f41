import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

/** What a network may refuse a video for. */
const videoFactsSchema = z.object({
  /** Codecs go by the names that people know: H.264, HEVC, VP9, AAC, Opus. */
  codec: z.string(),
  frameRate: z.number(),
  sound: z
    .object({codec: z.string(), sampleRate: z.number(), channels: z.int()})
    .nullable(),
});
export type VideoFacts = z.infer<typeof videoFactsSchema>;

export const mediaItemSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  uploaderId: idSchema,
  /** The sender's own name for the upload, by which its app knows the item. */
  uploadId: idSchema.nullish(),
  type: z.enum(['photo', 'video']),
  storageKey: z.string(),
  thumbKey: z.string(),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  sizeBytes: z.int(),
  label: z.string(),
  usedCount: z.int(),
  createdAt: instantSchema,
  video: videoFactsSchema.nullable(),
  url: z.string(),
  thumbUrl: z.string(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;
