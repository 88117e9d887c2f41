import {bigint, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import type {PostEventKind} from '@ninefold/core';
import {instant, now} from '../columns';
import {posts} from './posts';

export const postEvents = pgTable(
  'post_events',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, {onDelete: 'cascade'}),
    id: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    at: instant().notNull().default(now),
    kind: text().$type<PostEventKind>().notNull(),
    // No foreign key: history outlives a person's account.
    actorId: uuid(),
    scheduledAt: instant(),
    message: text(),
  },
  table => [primaryKey({columns: [table.postId, table.id]})],
);

/** One row for each running job pool, so that the jobs of a dead one can be freed. */
export const heartbeats = pgTable('worker_heartbeats', {
  poolId: text().primaryKey(),
  beatAt: instant().notNull().default(now),
});
