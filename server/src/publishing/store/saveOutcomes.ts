import {sql, type SQL} from 'drizzle-orm';
import {publishingDefaults} from '@ninefold/core';
import {expireAccount} from '../../accounts/expireAccount';
import type {Queryable} from '../../db/database';
import {posts, type PostRow} from '../../db/schema/posts';
import {publishingColumns} from '../../db/schema/publishingColumns';
import {announce, recordNotices} from '../../live/announce';
import type {Progress} from '../decide/outcome';
import {addToHistory} from '../history';
import {reportTrouble} from '../tellOfTrouble';
import type {Decided} from '../turn';
import {isAnyOf} from './isAnyOf';

type Field = keyof Progress;

const fields = ['status', ...Object.keys(publishingColumns)] as Field[];
const shownFields = ['status', ...Object.keys(publishingDefaults)] as Field[];

const recordShape = sql.raw(
  fields.map(field => `"${field}" ${posts[field].getSQLType()}`).join(', '),
);
const fromRecord: Partial<Record<Field, SQL>> = Object.fromEntries(
  fields.map(field => [field, sql.raw(`next."${field}"`)]),
);

interface Change {
  post: PostRow;
  after: PostRow;
  isShown: boolean;
}

/** One statement for the whole batch. Returns the ids of the posts that it changed. */
async function writeChanges(
  tx: Queryable,
  changes: Change[],
): Promise<Set<string>> {
  const records = JSON.stringify(
    changes.map(({post, after, isShown}) => ({
      ...Object.fromEntries(fields.map(field => [field, after[field]])),
      id: post.id,
      heldClaim: post.claim,
      isShown,
    })),
  );
  const rows = await tx
    .update(posts)
    .set({
      ...fromRecord,
      version: sql`${posts.version} + next."isShown"::int`,
      updatedAt: sql`case when next."isShown" then now() else ${posts.updatedAt} end`,
    })
    .from(
      sql`json_to_recordset(${records}::json) as next(id uuid, "heldClaim" uuid, "isShown" boolean, ${recordShape})`,
    )
    // That a call in doubt succeeded is worth hearing even from a worker whose lease ran out.
    .where(
      sql`${isAnyOf(
        posts.id,
        changes.map(({post}) => post.id),
      )} and ${posts.id} = next.id and (
        ${posts.claim} is not distinct from next."heldClaim"
        or (next.status = 'published' and ${posts.status} <> 'published' and ${posts.sentAt} = next."sentAt"))`,
    )
    .returning({id: posts.id});
  return new Set(rows.map(({id}) => id));
}

/**
 * Stores decisions with their history, live updates and alerts. One is dropped if the
 * post has since been edited, stopped, deleted or taken over. Returns the posts as saved.
 */
export async function saveOutcomes(
  tx: Queryable,
  decided: Decided[],
): Promise<PostRow[]> {
  const changes = decided.map(({post, account, outcome}) => {
    const after = {...post, claim: null, ...outcome};
    const isShown = shownFields.some(field => after[field] !== post[field]);
    return {post, account, after, isShown};
  });
  const savedIds = await writeChanges(tx, changes);
  const saved = changes.filter(({post}) => savedIds.has(post.id));

  const events = saved.flatMap(({after}) =>
    after.event ? {post: after, kind: after.event} : [],
  );
  await addToHistory(tx, null, events);
  await reportTrouble(tx, events);
  for (const {after, account} of saved) {
    if (after.expiresAccount) {
      await expireAccount(tx, account);
    }
  }
  const shown = saved.flatMap(({post, isShown}) => (isShown ? post : []));
  await announce(tx, ...recordNotices('posts', shown));
  return saved.map(({after}) => after);
}
