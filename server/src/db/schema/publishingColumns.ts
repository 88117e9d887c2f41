import {integer, jsonb, text} from 'drizzle-orm/pg-core';
import {instant} from '../columns';

/** The columns of a post that the publisher keeps. */
export const publishingColumns = {
  externalPostId: text(),
  permalink: text(),
  publishedAt: instant(),
  errorCode: text(),
  errorMessage: text(),
  attempts: integer().notNull().default(0),
  nextAttemptAt: instant(),
  prepared: jsonb().$type<Record<string, unknown>>(),
};
