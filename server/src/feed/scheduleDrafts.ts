import {and, eq, gte} from 'drizzle-orm';
import {
  DAY_MS,
  fromNow,
  revise,
  slotDrafts,
  type ParsedInputOf,
} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {workspaces} from '../db/schema/people';
import {posts, slotTime, type PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {findPost, lockPosts} from '../posts/findPosts';
import {savePost} from '../posts/savePosts';
import {readSurroundings} from '../posts/surroundings';

export async function scheduleDrafts(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  {postIds, seen}: ParsedInputOf<'scheduleDrafts'>,
): Promise<PostRow[]> {
  const {accountId} = await findPost(tx, theRow(postIds));
  // The account is locked, so that two people are never given the same free day.
  const workspace = theRow(
    await tx
      .select({
        timezone: workspaces.timezone,
        defaultPostingTime: workspaces.defaultPostingTime,
      })
      .from(accounts)
      .innerJoin(workspaces, eq(workspaces.id, accounts.workspaceId))
      .where(eq(accounts.id, accountId))
      .for('no key update', {of: accounts}),
  );
  const drafts = await lockPosts(tx, workspaceId, postIds);
  const planned = await tx
    .select({scheduledAt: posts.scheduledAt, status: posts.status})
    .from(posts)
    .where(
      and(eq(posts.accountId, accountId), gte(slotTime, fromNow(-2 * DAY_MS))),
    );
  const slots = slotDrafts(
    drafts,
    {posts: planned, workspace, now: Date.now()},
    seen,
  );
  const surroundingsOf = await readSurroundings(tx, workspaceId, drafts);
  const saved: PostRow[] = [];
  for (const {post, to} of slots) {
    const revision = revise(post, to, surroundingsOf(post));
    saved.push(await savePost(tx, userId, post, revision));
  }
  return saved;
}
