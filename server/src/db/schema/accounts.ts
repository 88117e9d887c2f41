import {pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import type {Network, SocialAccount} from '@ninefold/core';
import {instant, now} from '../columns';
import {users, workspaces} from './people';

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
    /** Changes with each Reconnect, so that an old token's refusal cannot expire a new one. */
    connectionId: uuid().notNull().defaultRandom(),
    /** Whoever sets this renews the token, and the others wait. */
    renewingUntil: instant(),
    /** The `tokenExpiresAt` that people were last warned about. */
    warnedOfExpiry: instant(),
    /** The id by which the network's callbacks name whoever signed in. */
    grantorId: text(),
    avatarUrl: text(),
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

/** A sign-in at a network, from its start until the person who began it completes it. */
export const connections = pgTable('connections', {
  id: uuid().primaryKey().defaultRandom(),
  workspaceId: uuid()
    .notNull()
    .references(() => workspaces.id, {onDelete: 'cascade'}),
  userId: uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  /** Set for a Reconnect. */
  accountId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
  network: text().$type<Network>().notNull(),
  returnTo: text().$type<'browser' | 'phone'>().notNull(),
  /** Cleared by the callback, which it opens once. */
  state: text().unique('connections_state_unique'),
  sealedVerifier: text().notNull(),
  ticket: text().unique('connections_ticket_unique'),
  sealedGrant: text(),
  /** Why there is no grant, fit to show. */
  refusal: text(),
  /** Kept so that completing it again gives the same answer. */
  connectedIds: uuid().array(),
  expiresAt: instant().notNull(),
});

export type ConnectionRow = typeof connections.$inferSelect;

/** Meta's requests to delete a person's data, each done at once. */
export const dataDeletions = pgTable('data_deletions', {
  code: text().primaryKey(),
  completedAt: instant().notNull().default(now),
});
