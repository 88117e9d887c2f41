import type {Doubt} from '../../db/schema/publishingColumns';
import type {Sighting} from '../../networks/publisher';
import type {Fault, NetworkResult} from '../../networks/result';
import {afterFault} from './afterFault';
import {
  at,
  failed,
  nothingPrepared,
  published,
  reasons,
  showing,
  type Moment,
  type Outcome,
  type PostState,
} from './outcome';

export interface Finding extends Sighting {
  /** A match could as well be another post of ours, whose fate is also unknown. */
  isContested?: boolean;
}

/** A worker that died mid-call left only `sentAt`. */
export function doubtOf({doubt, sentAt}: PostState): Doubt {
  return doubt ?? {since: sentAt ?? at(0), fault: null, looks: 0};
}

/** From when not finding the post proves that it is not live. */
function absenceCountsAt({sentAt}: PostState, {timing}: Moment): number {
  return sentAt
    ? Date.parse(sentAt) + timing.commitTimeoutMs + timing.listLagMs
    : 0;
}

/** Null once the searches are used up. */
function lookAgain(
  post: PostState,
  lookedAt: number,
  moment: Moment,
  fault?: Fault,
): Outcome | null {
  const doubt = doubtOf(post);
  const countsAt = absenceCountsAt(post, moment);
  const next = Math.min(
    moment.now + (moment.timing.lookAgainMs[doubt.looks] ?? Infinity),
    lookedAt < countsAt ? countsAt : Infinity,
  );
  return next === Infinity
    ? null
    : {
        ...showing(reasons.checking),
        ...(post.errorCode === null && {event: 'unclear'}),
        doubt: {...doubt, looks: doubt.looks + 1},
        nextAttemptAt: null,
        lookAt: at(Math.max(next, moment.now + (fault?.waitMs ?? 0))),
      };
}

function afterAbsence(post: PostState, moment: Moment): Outcome {
  const doubt = {...doubtOf(post), looks: 0};
  const {fault} = doubt;
  const settled = {sentAt: null, doubt};
  const resend: Outcome = {
    lookAt: at(moment.now),
    ...(fault?.prepareAgain
      ? {...nothingPrepared, step: 'prepare'}
      : {step: 'commit'}),
  };
  // A crash costs no attempt, and the search just before a retry costs no second one.
  if (!fault || !post.sentAt) {
    return {...settled, ...resend};
  }
  if (fault.suggestsLive) {
    return failed(reasons.unconfirmed);
  }
  const action = fault.ifAbsent ?? 'retry';
  const outcome = afterFault(
    'commit',
    post,
    {...fault, action, prepareAgain: false},
    moment,
  );
  // What was prepared stays until then, as that last search needs it.
  return {...settled, ...outcome, step: outcome.step && 'check'};
}

/** `lookedAt` is when the search began: only what the network showed by then is known. */
export function afterCheck(
  post: PostState,
  result: NetworkResult<Finding>,
  lookedAt: number,
  moment: Moment,
): Outcome {
  const unconfirmed = failed(reasons.unconfirmed);
  if (!result.ok) {
    // A dead token is searched with again too, as someone may reconnect meanwhile.
    return {
      ...(lookAgain(post, lookedAt, moment, result.fault) ?? unconfirmed),
      expiresAccount: result.fault.action === 'reconnect',
    };
  }
  const {matches, knownLive, isContested} = result.value;
  const [match, rival] = matches;
  // Where it cannot be told which post is ours, the network may still vouch for it.
  const unnamed = knownLive ? published(post, null, moment) : unconfirmed;
  if (match && !isContested) {
    return rival ? unnamed : published(post, match, moment);
  }
  return isContested || knownLive || lookedAt < absenceCountsAt(post, moment)
    ? (lookAgain(post, lookedAt, moment) ?? unnamed)
    : afterAbsence(post, moment);
}
