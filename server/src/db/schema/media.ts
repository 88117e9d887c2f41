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
    type: text().$type<MediaItem['type']>().notNull(),
    storageKey: text().notNull(),
    thumbKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    sizeBytes: integer().notNull(),
    video: jsonb().$type<VideoFacts>(),
    label: text().notNull().default(''),
    usedCount: integer().notNull().default(0),
    createdAt: instant().notNull().default(now),
  },
  table => [
    index('media_items_newest').on(
      table.workspaceId,
      table.createdAt,
      table.id,
    ),
  ],
);

export type MediaRow = typeof media.$inferSelect;
