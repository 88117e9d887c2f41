import {and, eq, inArray} from 'drizzle-orm';
import type {Queryable} from '../../db/database';
import {posts} from '../../db/schema/posts';
import type {Sighting} from '../../networks/publisher';

/** Leaves out the look-alikes that are known to be other posts of ours. */
export async function withoutKnownPosts(
  db: Queryable,
  accountId: string,
  {matches, knownLive}: Sighting,
): Promise<Sighting> {
  const ids = matches.map(match => match.externalPostId);
  const known = await db
    .select({id: posts.externalPostId})
    .from(posts)
    .where(
      and(eq(posts.accountId, accountId), inArray(posts.externalPostId, ids)),
    );
  return {
    knownLive,
    matches: matches.filter(
      match => !known.some(({id}) => id === match.externalPostId),
    ),
  };
}
