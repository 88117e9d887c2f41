import {pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import type {Network, SocialAccount} from '@ninefold/core';
import {instant, now} from '../columns';
import {workspaces} from './people';

export const accounts = pgTable(
  'social_accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    network: text().$type<Network>().notNull(),
    handle: text().notNull(),
    kind: text().$type<SocialAccount['kind']>().notNull(),
    externalId: text().notNull(),
    tokenStatus: text()
      .$type<SocialAccount['tokenStatus']>()
      .notNull()
      .default('connected'),
    tokenExpiresAt: instant(),
    sealedTokens: text(),
    approverIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull().default(now),
  },
  table => [
    unique('social_accounts_once').on(
      table.workspaceId,
      table.network,
      table.externalId,
    ),
  ],
);

export type AccountRow = typeof accounts.$inferSelect;
