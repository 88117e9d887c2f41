import {and, eq, inArray, isNull, lte, or} from 'drizzle-orm';
import {now} from '../db/columns';
import type {Queryable} from '../db/database';
import {memberships} from '../db/schema/people';
import {posts} from '../db/schema/posts';
import type {Alert} from './alert';

/** Leaves out alerts whose person has left the team, or whose post has moved on, since they were queued. */
export async function stillWanted(
  db: Queryable,
  alerts: Alert[],
): Promise<Alert[]> {
  const userIds = [...new Set(alerts.map(({userId}) => userId))];
  const postIds = alerts.flatMap(({message}) => message.postId ?? []);
  const [joined, waiting] = await Promise.all([
    db.select().from(memberships).where(inArray(memberships.userId, userIds)),
    db
      .select({id: posts.id})
      .from(posts)
      .where(
        and(
          inArray(posts.id, postIds),
          eq(posts.status, 'notified'),
          or(isNull(posts.snoozedUntil), lte(posts.snoozedUntil, now)),
        ),
      ),
  ]);
  return alerts.filter(({userId, message: {kind, workspaceId, postId}}) => {
    const isWaiting = waiting.some(({id}) => id === postId);
    if (kind === (isWaiting ? 'clear' : 'reminder')) {
      return false;
    }
    return (
      !workspaceId ||
      joined.some(
        row => row.userId === userId && row.workspaceId === workspaceId,
      )
    );
  });
}
