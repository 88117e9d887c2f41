import {
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, now} from '../columns';
import {users} from './people';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    route: text().notNull(),
    key: text().notNull(),
    /** Whose members may replay it; the record that was written may be gone. */
    workspaceId: uuid(),
    answer: json(),
    createdAt: instant().notNull().default(now),
  },
  table => [
    primaryKey({columns: [table.userId, table.route, table.key]}),
    index('idempotency_keys_age').on(table.createdAt),
  ],
);
