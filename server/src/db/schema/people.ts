import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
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
