import {desc, eq, getTableColumns, sql} from 'drizzle-orm';
import type {PostEvent, PostEventKind} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {users} from '../db/schema/people';
import type {PostRow} from '../db/schema/posts';
import {postEvents} from '../db/schema/publishing';

const LINES_SHOWN = 50;

/** Something that befell a post, and the post just after it. */
export interface Happening {
  post: Pick<
    PostRow,
    'id' | 'status' | 'scheduledAt' | 'errorCode' | 'errorMessage'
  >;
  kind: PostEventKind;
}

export async function addToHistory(
  tx: Queryable,
  actorId: string | null,
  happenings: Happening[],
): Promise<void> {
  if (happenings.length === 0) {
    return;
  }
  const lines = happenings.map(({post, kind}) => ({
    id: post.id,
    kind,
    time: post.scheduledAt,
    message: actorId || kind === 'scheduled' ? null : post.errorMessage,
  }));
  await tx.execute(sql`
    insert into ${postEvents} (post_id, kind, scheduled_at, message, actor_id)
    select line.*, ${actorId}::uuid
    from json_to_recordset(${JSON.stringify(lines)}::json)
      as line(id uuid, kind text, time timestamptz, message text)`);
}

export function readHistory(
  db: Queryable,
  postId: string,
): Promise<PostEvent[]> {
  return db
    .select({...getTableColumns(postEvents), actorName: users.displayName})
    .from(postEvents)
    .leftJoin(users, eq(users.id, postEvents.actorId))
    .where(eq(postEvents.postId, postId))
    .orderBy(desc(postEvents.id))
    .limit(LINES_SHOWN);
}
