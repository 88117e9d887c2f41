import {createHash, randomBytes} from 'node:crypto';
import {and, eq, gt} from 'drizzle-orm';
import {DAY_MS, fromNow} from '@ninefold/core';
import {now} from '../db/columns';
import type {Queryable} from '../db/database';
import {sessions} from '../db/schema/people';

const SESSION_MS = 90 * DAY_MS;
const RENEW_EVERY_MS = DAY_MS;

export interface Caller {
  userId: string;
  sessionId: string;
}

const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export async function startSession(
  db: Queryable,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({userId, tokenHash: hashOf(token), expiresAt: fromNow(SESSION_MS)});
  return token;
}

/** Using a session keeps it alive, so that nobody who uses the app loses their pushes. */
export async function findCaller(
  db: Queryable,
  token: string,
): Promise<Caller | undefined> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(
      and(eq(sessions.tokenHash, hashOf(token)), gt(sessions.expiresAt, now)),
    );
  if (!session) {
    return undefined;
  }
  if (session.expiresAt < fromNow(SESSION_MS - RENEW_EVERY_MS)) {
    await db
      .update(sessions)
      .set({expiresAt: fromNow(SESSION_MS)})
      .where(eq(sessions.id, session.id));
  }
  return {userId: session.userId, sessionId: session.id};
}
