import {randomUUID} from 'node:crypto';
import type {Queryable} from '../../db/database';
import {accounts} from '../../db/schema/accounts';
import {media} from '../../db/schema/media';
import {posts, type PostRow} from '../../db/schema/posts';
import type {Step} from '../../db/schema/publishingColumns';
import {begin} from '../decide/begin';
import {at} from '../decide/outcome';
import type {Timing} from '../timing';
import type {Turn} from '../turn';
import {needsStepBy, nextLook, type LaneName} from './agenda';
import {isAnyOf} from './isAnyOf';
import {findPostsAhead} from './order';
import {saveOutcomes} from './saveOutcomes';

/** Passes over posts that another worker, or an edit, has locked. */
export function lockDuePosts(
  tx: Queryable,
  step: LaneName,
  by: number,
  limit: number,
): Promise<PostRow[]> {
  // Media that is being processed is asked after in the order in which it is needed.
  const urgency = step === 'prepare' ? posts.scheduledAt : nextLook;
  return tx
    .select()
    .from(posts)
    .where(needsStepBy(step, by))
    .orderBy(urgency)
    .limit(limit)
    .for('no key update', {skipLocked: true});
}

async function readTurns(
  tx: Queryable,
  step: Step,
  rows: PostRow[],
): Promise<Turn[]> {
  const {
    id,
    network,
    externalId,
    handle,
    tokenStatus,
    sealedTokens,
    connectionId,
  } = accounts;
  const accountRows = await tx
    .select({
      id,
      network,
      externalId,
      handle,
      tokenStatus,
      sealedTokens,
      connectionId,
    })
    .from(accounts)
    .where(
      isAnyOf(
        id,
        rows.map(post => post.accountId),
      ),
    );
  const mediaRows =
    step === 'start' || step === 'prepare'
      ? await tx
          .select({
            id: media.id,
            type: media.type,
            storageKey: media.storageKey,
          })
          .from(media)
          .where(
            isAnyOf(
              media.id,
              rows.flatMap(post => post.mediaIds),
            ),
          )
      : [];
  const accountsById = new Map(accountRows.map(row => [row.id, row]));
  const mediaById = new Map(mediaRows.map(row => [row.id, row]));
  return rows.flatMap(post => {
    const account = accountsById.get(post.accountId);
    const slides = post.mediaIds.flatMap(
      mediaId => mediaById.get(mediaId) ?? [],
    );
    return account ? {step, post, account, media: slides} : [];
  });
}

/** Begins a step for locked posts, and leases those that need a network call. */
export async function claimPosts(
  tx: Queryable,
  step: Step,
  rows: PostRow[],
  timing: Timing,
): Promise<Turn[]> {
  const turns = await readTurns(tx, step, rows);
  const moment = {now: Date.now(), timing};
  const ahead =
    step === 'commit'
      ? await findPostsAhead(
          tx,
          rows.map(({id}) => id),
          moment,
        )
      : undefined;
  const lease = {claim: randomUUID(), lookAt: at(moment.now + timing.leaseMs)};
  const begun = turns.map(turn => {
    const {outcome, calls} = begin(
      step,
      turn.post,
      ahead?.get(turn.post.id),
      moment,
    );
    return {turn, calls, outcome: Object.assign(outcome, calls ? lease : {})};
  });
  await saveOutcomes(tx, begun);
  begun.forEach(({turn, outcome}) => Object.assign(turn.post, outcome));
  return begun.filter(({calls}) => calls).map(({turn}) => turn);
}
