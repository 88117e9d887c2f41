import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import type {Device} from '@ninefold/core';
import {instant, now} from '../columns';
import {sessions} from './people';

/** A push token belongs to the session that last sent it, and ends with it. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    pushToken: text().notNull().unique('devices_push_token_unique'),
    platform: text().$type<Device['platform']>().notNull(),
    lastSeen: instant().notNull().default(now),
  },
  table => [index('devices_session').on(table.sessionId)],
);
