import {and, eq, getTableColumns, inArray, or, sql} from 'drizzle-orm';
import {checkMove, revise, type Move, type Step} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {findPost, inOrderOf, lockPosts} from '../posts/findPosts';
import {savePost, settleChanges} from '../posts/savePosts';
import {readSurroundings} from '../posts/surroundings';

/** What lies between an insert's ends is known only under the lock, so it locks all that could. */
async function lockForMove(
  tx: Queryable,
  workspaceId: string,
  {kind, postIds}: Move,
): Promise<PostRow[]> {
  if (kind === 'swap') {
    return lockPosts(tx, workspaceId, postIds);
  }
  const {accountId} = await findPost(tx, postIds[0]);
  const couldMove = and(
    eq(posts.accountId, accountId),
    inArray(posts.status, ['draft', 'scheduled']),
  );
  return tx
    .select()
    .from(posts)
    .where(
      and(
        eq(posts.workspaceId, workspaceId),
        or(inArray(posts.id, postIds), couldMove),
      ),
    )
    .orderBy(posts.id)
    .for('no key update');
}

/** One statement, however many posts move along. */
async function saveSlots(
  tx: Queryable,
  actorId: string,
  steps: Step<PostRow>[],
): Promise<PostRow[]> {
  const slots = steps.map(({post, to}) => ({
    id: post.id,
    due: to.scheduledAt,
    place: to.gridOrder,
  }));
  const rows = await tx
    .update(posts)
    .set({scheduledAt: sql`slots.due`, gridOrder: sql`slots.place`})
    .from(
      sql`json_to_recordset(${JSON.stringify(slots)}::json) as slots(id uuid, due timestamptz, place bigint)`,
    )
    .where(eq(posts.id, sql`slots.id`))
    .returning(getTableColumns(posts));
  const before = new Map(steps.map(({post}) => [post.id, post]));
  await settleChanges(
    tx,
    actorId,
    rows.map(after => ({before: before.get(after.id) ?? null, after})),
  );
  return rows;
}

export async function movePosts(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  move: Move,
): Promise<PostRow[]> {
  const locked = await lockForMove(tx, workspaceId, move);
  const steps = checkMove(locked, move, Date.now());
  const keepsStatus = ({post, to}: Step): boolean => post.status === to.status;
  const saved = await saveSlots(tx, userId, steps.filter(keepsStatus));
  for (const {post, to} of steps.filter(step => !keepsStatus(step))) {
    const surroundingsOf = await readSurroundings(tx, workspaceId, [post]);
    const revision = revise(post, to, surroundingsOf(post));
    saved.push(await savePost(tx, userId, post, {...to, ...revision}));
  }
  return inOrderOf(
    steps.map(({post}) => post.id),
    saved,
    'post',
  );
}
