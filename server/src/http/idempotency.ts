import {and, eq, lt, type SQL} from 'drizzle-orm';
import type {Request} from 'express';
import {ApiError, DAY_MS, fromNow} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {idempotencyKeys} from '../db/schema/idempotency';
import type {Services} from '../services';

const MAX_KEY_LENGTH = 255;
// A phone that lost a reply may stay offline for weeks before it asks again.
const KEEP_MS = 30 * DAY_MS;

type KeyRow = typeof idempotencyKeys.$inferSelect;
export type WriteKey = Pick<KeyRow, 'userId' | 'route' | 'key'>;

export function writeKeyOf(request: Request, userId: string): WriteKey | null {
  const key = request.get('Idempotency-Key');
  if (!key || request.method === 'GET') {
    return null;
  }
  if (key.length > MAX_KEY_LENGTH) {
    const message = `An Idempotency-Key holds at most ${MAX_KEY_LENGTH} characters`;
    throw new ApiError(400, 'invalidInput', message);
  }
  return {userId, route: `${request.method} ${request.path}`, key};
}

function isKey({userId, route, key}: WriteKey): SQL | undefined {
  return and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.route, route),
    eq(idempotencyKeys.key, key),
  );
}

export async function findEarlierWrite(
  db: Queryable,
  key: WriteKey,
): Promise<KeyRow | undefined> {
  const [row] = await db.select().from(idempotencyKeys).where(isKey(key));
  return row;
}

/** Does the work and stores its answer in one transaction, or returns a twin request's answer. */
export async function writeOnce<Answer>(
  tx: Queryable,
  key: WriteKey,
  workspaceId: string | null,
  work: (tx: Queryable) => Promise<Answer>,
): Promise<Answer> {
  // This waits for a twin in flight, and inserts nothing if that one commits.
  const claimed = await tx
    .insert(idempotencyKeys)
    .values({...key, workspaceId})
    .onConflictDoNothing();
  if (claimed.rowCount === 0) {
    return ((await findEarlierWrite(tx, key))?.answer ?? undefined) as Answer;
  }
  const answer = await work(tx);
  if (answer !== undefined) {
    await tx.update(idempotencyKeys).set({answer}).where(isKey(key));
  }
  return answer;
}

export async function forgetOldWrites({db}: Services): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, fromNow(-KEEP_MS)));
}
