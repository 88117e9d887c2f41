import {and, eq, gt, inArray, isNull, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Queryable} from '../../db/database';
import {posts} from '../../db/schema/posts';
import {isInLine} from '../../db/schema/publishingColumns';
import type {PostAhead} from '../decide/begin';
import {at, type Moment} from '../decide/outcome';
import {unseen} from './agenda';
import {isAnyOf} from './isAnyOf';

const earlier = alias(posts, 'earlier');

/**
 * The earlier post of its account, if any, that each of these waits for. The wait runs
 * from when that one's turn came, so that one stuck post leaves the rest in order.
 */
export async function findPostsAhead(
  tx: Queryable,
  ids: string[],
  {now, timing}: Moment,
): Promise<Map<string, PostAhead>> {
  const awaited = tx
    .select({
      turnAt: earlier.turnAt,
      nextAttemptAt: earlier.nextAttemptAt,
      errorCode: earlier.errorCode,
      errorMessage: earlier.errorMessage,
    })
    .from(earlier)
    .where(
      and(
        eq(earlier.accountId, posts.accountId),
        isInLine(earlier),
        sql`(${earlier.scheduledAt}, ${earlier.gridOrder}) < (${posts.scheduledAt}, ${posts.gridOrder})`,
        or(
          isNull(earlier.turnAt),
          gt(earlier.turnAt, at(now - timing.orderWaitMs)),
        ),
      ),
    )
    .orderBy(earlier.scheduledAt, earlier.gridOrder)
    .limit(1)
    .as('awaited');
  const {turnAt, nextAttemptAt, errorCode, errorMessage} = awaited;
  const rows = await tx
    .select({id: posts.id, turnAt, nextAttemptAt, errorCode, errorMessage})
    .from(posts)
    .crossJoinLateral(awaited)
    .where(isAnyOf(posts.id, ids));
  return new Map(rows.map(({id, ...ahead}) => [id, ahead]));
}

/** Calls up the first post that waits for its turn on each account. True if any does. */
export async function callNextInLine(
  tx: Queryable,
  accountIds: string[],
): Promise<boolean> {
  if (accountIds.length === 0) {
    return false;
  }
  const isWaiting = and(
    eq(posts.status, 'publishing'),
    eq(posts.step, 'commit'),
    isNull(posts.turnAt),
  );
  const first = tx
    .selectDistinctOn([posts.accountId], {id: posts.id})
    .from(posts)
    .where(
      and(isAnyOf(posts.accountId, accountIds), isInLine(posts), isWaiting),
    )
    .orderBy(posts.accountId, posts.scheduledAt, posts.gridOrder);
  const {rowCount} = await tx
    .update(posts)
    .set({...unseen, lookAt: null})
    .where(and(inArray(posts.id, first), isWaiting));
  return Boolean(rowCount);
}
