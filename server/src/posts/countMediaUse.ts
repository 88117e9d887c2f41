import {eq, sql} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import {media} from '../db/schema/media';
import {releaseItems} from '../media/cleanUp';
import type {PostChange} from './savePosts';

/** Keeps each item's `usedCount`, and returns the items whose count moved. */
export async function countMediaUse(
  tx: Queryable,
  changes: PostChange[],
): Promise<{id: string; workspaceId: string}[]> {
  const steps = new Map<string, number>();
  for (const {before, after} of changes) {
    new Set(before?.mediaIds).forEach(id =>
      steps.set(id, (steps.get(id) ?? 0) - 1),
    );
    new Set(after?.mediaIds).forEach(id =>
      steps.set(id, (steps.get(id) ?? 0) + 1),
    );
  }
  const moves = [...steps]
    .filter(([, step]) => step !== 0)
    .sort()
    .map(([id, step]) => ({id, step}));
  if (moves.length === 0) {
    return [];
  }
  const recounted = await tx
    .update(media)
    .set({usedCount: sql`${media.usedCount} + moves.step`})
    .from(
      sql`json_to_recordset(${JSON.stringify(moves)}::json) as moves(id uuid, step int)`,
    )
    .where(eq(media.id, sql`moves.id`))
    .returning({id: media.id, workspaceId: media.workspaceId});

  // A deleted item's thumbnail is kept only while a post shows it.
  const present = new Set(recounted.map(({id}) => id));
  const deleted = changes
    .flatMap(({before}) => before ?? [])
    .flatMap(({workspaceId, mediaIds}) =>
      mediaIds.map(id => ({id, workspaceId})),
    )
    .filter(({id}) => steps.get(id) !== 0 && !present.has(id));
  await releaseItems(tx, deleted);
  return recounted;
}
