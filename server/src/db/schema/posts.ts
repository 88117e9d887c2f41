import {sql, type SQL} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import type {PostFormat, PostStatus, PublishMode} from '@ninefold/core';
import {instant, now} from '../columns';
import {accounts} from './accounts';
import {handPostingColumns} from './handPostingColumns';
import {workspaces} from './people';
import {
  isInLine,
  nextLookOf,
  nextStepOf,
  publishingColumns,
} from './publishingColumns';

const undatedLast = (scheduledAt: PgColumn): SQL =>
  sql`coalesce(${scheduledAt}, 'infinity'::timestamptz)`;

const whenPublished = (
  table: Record<'publishedAt' | 'updatedAt', PgColumn>,
): SQL => sql`coalesce(${table.publishedAt}, ${table.updatedAt})`;

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    // No foreign key: posts outlive their author's account.
    authorId: uuid().notNull(),
    format: text().$type<PostFormat>().notNull(),
    mediaIds: uuid().array().notNull(),
    caption: text().notNull(),
    scheduledAt: instant(),
    publishMode: text().$type<PublishMode>().notNull(),
    status: text().$type<PostStatus>().notNull(),
    byHand: boolean().notNull().default(false),
    note: text().notNull().default(''),
    gridOrder: bigint({mode: 'number'}).generatedByDefaultAsIdentity(),
    updatedAt: instant()
      .notNull()
      .default(now)
      .$onUpdate(() => now),
    version: integer()
      .notNull()
      .default(1)
      .$onUpdate(() => sql`posts.version + 1`),
    ...publishingColumns,
    ...handPostingColumns,
  },
  table => {
    const slot = undatedLast(table.scheduledAt);
    return [
      index('posts_of_workspace').on(table.workspaceId, slot, table.gridOrder),
      index('posts_of_account').on(table.accountId, slot, table.gridOrder),
      index('posts_by_status').on(table.workspaceId, table.status),
      index('posts_by_next_step')
        .on(nextStepOf(table), nextLookOf(table))
        .where(sql`${nextStepOf(table)} is not null`),
      index('posts_in_line')
        .on(table.accountId, table.scheduledAt, table.gridOrder)
        .where(isInLine(table)),
      index('posts_published')
        .on(table.accountId, whenPublished(table), table.id)
        .where(sql`${table.status} = 'published'`),
      index('posts_by_media').using('gin', table.mediaIds),
    ];
  },
);

export type PostRow = typeof posts.$inferSelect;

/** Filter and sort by these, not by the columns: they are what the indexes hold. */
export const slotTime = undatedLast(posts.scheduledAt);
export const publishedTime = whenPublished(posts);
