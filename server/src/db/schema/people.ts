import {isNull} from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type {Role} from '@ninefold/core';
import {instant, now} from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull().default(now),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    expiresAt: instant().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const workspaces = pgTable('workspaces', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  timezone: text().notNull(),
  defaultPostingTime: text().notNull().default('18:00'),
  createdAt: instant().notNull().default(now),
});

export const memberships = pgTable(
  'memberships',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    role: text().$type<Role>().notNull(),
    joinedAt: instant().notNull().default(now),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.userId]}),
    index('memberships_user').on(table.userId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    email: text().notNull(),
    /** Changes with each resend, so that an earlier mail's late job cannot replace the code. */
    mailingId: uuid().notNull().defaultRandom(),
    /** Null until the mail goes out. */
    codeHash: text().unique('invites_code_hash_unique'),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id, {onDelete: 'cascade'}),
  },
  table => [
    uniqueIndex('invites_open')
      .on(table.workspaceId, table.email)
      .where(isNull(table.usedBy)),
  ],
);

export const resetCodes = pgTable(
  'reset_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.codeHash]})],
);

/** rate-limiter-flexible's own table. It inserts by position, so the order matters. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
