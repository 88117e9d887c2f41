import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  ne,
  or,
} from 'drizzle-orm';
import type {Queryable} from '../../db/database';
import {accounts} from '../../db/schema/accounts';
import {posts, type PostRow} from '../../db/schema/posts';
import {CLOCK_SKEW_MS, type LivePost} from '../../networks/publisher';
import {doubtOf} from '../decide/afterCheck';
import {at} from '../decide/outcome';
import {publishingTiming} from '../timing';
import type {Turn} from '../turn';

/** A call made this long before ours can still land within the time that is searched. */
const OVERLAP_MS = publishingTiming.commitTimeoutMs + CLOCK_SKEW_MS;

/**
 * Our other posts to this network account, from any workspace, that are among `matches`
 * or may be: sent at about the same time or since, and not yet named by the network.
 */
export function findOtherSenders(
  db: Queryable,
  {post, account}: Turn,
  matches: LivePost[],
): Promise<PostRow[]> {
  const from = at(Date.parse(doubtOf(post).since) - OVERLAP_MS);
  const ids = matches.map(match => match.externalPostId);
  return db
    .select(getTableColumns(posts))
    .from(posts)
    .innerJoin(accounts, eq(accounts.id, posts.accountId))
    .where(
      and(
        eq(accounts.network, account.network),
        eq(accounts.externalId, account.externalId),
        ne(posts.id, post.id),
        or(
          inArray(posts.externalPostId, ids),
          and(gt(posts.sentAt, from), isNotNull(posts.prepared)),
        ),
      ),
    );
}
