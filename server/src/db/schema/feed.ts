import {boolean, index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import type {PostFormat} from '@ninefold/core';
import {instant} from '../columns';
import {accounts} from './accounts';

/** What Instagram lists on an account's profile, whoever posted it. */
export const importedPosts = pgTable(
  'imported_posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    externalPostId: text().notNull(),
    format: text().$type<PostFormat>().notNull(),
    caption: text().notNull(),
    permalink: text(),
    thumbKey: text(),
    publishedAt: instant().notNull(),
    /** When the last import that met it began. */
    seenAt: instant().notNull(),
    /** The post of ours that this is, going by its time and caption. */
    lookAlikeId: uuid(),
    /** Deleted on Instagram. The row stays only to hide a post of ours. */
    isGone: boolean().notNull().default(false),
  },
  table => [
    unique('imported_posts_once').on(table.accountId, table.externalPostId),
    index('imported_posts_by_time').on(
      table.accountId,
      table.publishedAt,
      table.id,
    ),
    index('imported_posts_by_look_alike').on(table.lookAlikeId),
  ],
);
