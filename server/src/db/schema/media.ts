import {sql} from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {MediaItem, VideoFacts} from '@ninefold/core';
import {instant, now} from '../columns';
import {workspaces} from './people';

export const media = pgTable(
  'media_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    // No foreign key: uploads outlive their uploader's account.
    uploaderId: uuid().notNull(),
    uploadId: uuid(),
    type: text().$type<MediaItem['type']>().notNull(),
    storageKey: text().notNull(),
    thumbKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    sizeBytes: integer().notNull(),
    video: jsonb().$type<VideoFacts>(),
    label: text().notNull().default(''),
    /** The label without its case and accents. */
    searchLabel: text().notNull().default(''),
    usedCount: integer().notNull().default(0),
    createdAt: instant().notNull().default(now),
  },
  ({workspaceId, createdAt, id, type, usedCount, searchLabel}) => [
    index('media_items_newest').on(workspaceId, createdAt, id),
    index('media_items_by_type').on(workspaceId, type, createdAt, id),
    index('media_items_by_use').on(
      workspaceId,
      sql`least(${usedCount}, 1)`,
      createdAt,
      id,
    ),
    // Without a list of pending entries, which every search would have to read.
    index('media_items_by_label')
      .using('gin', searchLabel.op('gin_trgm_ops'))
      .with({fastupdate: false}),
  ],
);

export type MediaRow = typeof media.$inferSelect;

/** 1 for a used item and 0 for an unused one. Filter by this: it is what the index holds. */
export const usedFlag = sql`least(${media.usedCount}, 1)`;
