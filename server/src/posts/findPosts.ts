import {and, eq, inArray} from 'drizzle-orm';
import {notFound} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';

/** Rows in the order of `ids`; refuses if any is missing. */
export function inOrderOf<Row extends {id: string}>(
  ids: string[],
  rows: Row[],
  thing: string,
): Row[] {
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => {
    const row = byId.get(id);
    if (!row) {
      throw notFound(thing);
    }
    return row;
  });
}

export async function findPost(db: Queryable, id: string): Promise<PostRow> {
  const rows = await db.select().from(posts).where(eq(posts.id, id));
  return theRow(inOrderOf([id], rows, 'post'));
}

/** Locks in id order, so that crossing writes queue and do not deadlock. */
export async function lockPosts(
  tx: Queryable,
  workspaceId: string,
  ids: string[],
): Promise<PostRow[]> {
  const rows = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.workspaceId, workspaceId), inArray(posts.id, ids)))
    .orderBy(posts.id)
    .for('no key update');
  return inOrderOf(ids, rows, 'post');
}

export async function lockPost(
  tx: Queryable,
  workspaceId: string,
  id: string,
): Promise<PostRow> {
  return theRow(await lockPosts(tx, workspaceId, [id]));
}
