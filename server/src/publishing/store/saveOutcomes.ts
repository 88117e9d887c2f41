import {sql, type SQL} from 'drizzle-orm';
import {publishingDefaults} from '@ninefold/core';
import {expireAccount} from '../../accounts/expireAccount';
import type {Queryable} from '../../db/database';
import {posts} from '../../db/schema/posts';
import {publishingColumns} from '../../db/schema/publishingColumns';
import {announce, recordNotices} from '../../live/announce';
import type {Progress} from '../decide/outcome';
import {addToHistory, type Happening} from '../history';
import {reportTrouble} from '../tellOfTrouble';
import type {Decided} from '../turn';
import {isAnyOf} from './isAnyOf';

type Field = keyof Progress;

const fields = ['status', ...Object.keys(publishingColumns)] as Field[];
const shownFields = ['status', ...Object.keys(publishingDefaults)] as Field[];

const outcomeShape = sql.raw(
  fields.map(field => `"${field}" ${posts[field].getSQLType()}`).join(', '),
);

/** Each column takes the outcome's value if the outcome names it. */
const fromOutcome: Partial<Record<Field, SQL>> = Object.fromEntries(
  fields.map(field => [
    field,
    sql`case when ${sql.raw(`held.outcome ? '${field}' then next."${field}"`)} else ${posts[field]} end`,
  ]),
);

function isShown({turn: {post}, outcome}: Decided): boolean {
  return shownFields.some(
    field => field in outcome && outcome[field] !== post[field],
  );
}

/** One statement for the whole batch. Returns the decisions that still held. */
async function write(tx: Queryable, decided: Decided[]): Promise<Decided[]> {
  const records = decided.map(decision => {
    const {id, claim, sentAt} = decision.turn.post;
    return {
      id,
      claim,
      sentAt,
      isShown: isShown(decision),
      outcome: decision.outcome,
    };
  });
  const rows = await tx
    .update(posts)
    .set({
      ...fromOutcome,
      claim: sql`next.claim`,
      version: sql`${posts.version} + held."isShown"::int`,
      updatedAt: sql`case when held."isShown" then now() else ${posts.updatedAt} end`,
    })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(records)}::jsonb)
        as held(id uuid, claim uuid, "sentAt" timestamptz, "isShown" boolean, outcome jsonb),
        jsonb_to_record(held.outcome) as next(${outcomeShape})`,
    )
    // That a call in doubt succeeded is worth hearing even from a worker whose lease ran out.
    .where(
      sql`${isAnyOf(
        posts.id,
        records.map(({id}) => id),
      )} and ${posts.id} = held.id and (
        ${posts.claim} is not distinct from held.claim
        or (next.status = 'published' and ${posts.status} <> 'published' and ${posts.sentAt} = held."sentAt"))`,
    )
    .returning({id: posts.id});
  const writtenIds = new Set(rows.map(({id}) => id));
  return decided.filter(({turn}) => writtenIds.has(turn.post.id));
}

function happeningsOf({turn, outcome}: Decided): Happening[] {
  const {id, scheduledAt} = turn.post;
  const {
    event,
    status = turn.post.status,
    errorCode = null,
    errorMessage = null,
  } = outcome;
  return event
    ? [{kind: event, post: {id, scheduledAt, status, errorCode, errorMessage}}]
    : [];
}

/**
 * Stores decisions with their history, live updates and alerts. One is dropped if the
 * post has since been edited, stopped, deleted or taken over.
 */
export async function saveOutcomes(
  tx: Queryable,
  decided: Decided[],
): Promise<void> {
  const saved = await write(tx, decided);
  const happenings = saved.flatMap(happeningsOf);
  await addToHistory(tx, null, happenings);
  await reportTrouble(tx, happenings);
  for (const {turn, outcome} of saved) {
    if (outcome.expiresAccount) {
      await expireAccount(tx, turn.account);
    }
  }
  const shown = saved.filter(isShown).map(({turn}) => turn.post);
  await announce(tx, ...recordNotices('posts', shown));
}
