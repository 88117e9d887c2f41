import {isDeepStrictEqual} from 'node:util';
import type {Preparation} from '../../networks/publisher';
import type {Fault, NetworkResult} from '../../networks/result';
import {afterFault, endOfWait, isPermanent} from './afterFault';
import {
  at,
  dueAt,
  failed,
  nothingPrepared,
  reasons,
  showing,
  type Moment,
  type Outcome,
  type PostState,
  type Reason,
} from './outcome';

/** Networks stumble now and then; people hear of it only beyond this many faults in a row. */
const QUIET_FAULTS = 2;
/** Far from the due time there is no hurry: a look comes after this share of what is left. */
const POLL_SHARE = 1 / 20;
const MAX_POLLS_SKIPPED = 10;

/** A fault before the due time costs no attempt, and warns the team if it threatens the post. */
function afterEarlyFault(
  post: PostState,
  fault: Fault,
  moment: Moment,
): Outcome {
  const {now, timing} = moment;
  const againAt = (time: number): Outcome => ({
    ...(fault.prepareAgain && nothingPrepared),
    lookAt: at(Math.min(time, dueAt(post))),
  });
  const warning = (reason: Reason): Outcome => ({
    ...showing(reason),
    ...(post.errorCode === null && {event: 'warned'}),
  });
  if (fault.action === 'wait') {
    const end = endOfWait(post, fault, moment);
    return {
      ...againAt(end),
      ...(end > dueAt(post) && {...warning(fault), nextAttemptAt: at(end)}),
    };
  }
  if (isPermanent(post, fault)) {
    return {...againAt(Infinity), ...warning(fault)};
  }
  const retrying = {
    ...againAt(now + (timing.earlyRetryMs[post.faults.length] ?? Infinity)),
    faults: [...post.faults, fault.code],
  };
  if (fault.action === 'reconnect') {
    return {
      ...retrying,
      ...warning(reasons.needsReconnecting),
      expiresAccount: true,
    };
  }
  return {
    ...retrying,
    ...(post.faults.length >= QUIET_FAULTS && warning(fault)),
  };
}

/** The network has the media and is not done with it. */
export function stillProcessing(
  post: PostState,
  {now, timing}: Moment,
): Outcome {
  if (post.status === 'scheduled') {
    const leftMs = dueAt(post) - now;
    const pauseMs = Math.min(
      Math.max(timing.processingPollMs, leftMs * POLL_SHARE),
      timing.processingPollMs * MAX_POLLS_SKIPPED,
    );
    return {lookAt: at(now + Math.min(pauseMs, leftMs))};
  }
  return now - Date.parse(post.preparedAt ?? at(now)) >=
    timing.processingLimitMs
    ? failed(reasons.stuck(timing))
    : {step: 'prepare', lookAt: at(now + timing.processingPollMs)};
}

/** A video is asked after dozens of times, so one failed question is asked again before it counts. */
export function isLostPoll(
  {prepared}: PostState,
  result: NetworkResult<Preparation>,
): boolean {
  return (
    prepared !== null &&
    !result.ok &&
    result.fault.action === 'retry' &&
    !result.fault.prepareAgain
  );
}

export function afterPrepare(
  post: PostState,
  result: NetworkResult<Preparation>,
  moment: Moment,
): Outcome {
  if (!result.ok && result.fault.suggestsLive) {
    return failed(reasons.unconfirmed);
  }
  if (!result.ok && result.fault.code === 'not_ready') {
    return stillProcessing(post, moment);
  }
  if (!result.ok) {
    return post.status === 'scheduled'
      ? afterEarlyFault(post, result.fault, moment)
      : afterFault('prepare', post, result.fault, moment);
  }
  const {prepared, ready} = result.value;
  // A carousel's own container gets the whole limit, however long ago its slides went.
  const isUnchanged = isDeepStrictEqual(prepared, post.prepared);
  const preparedAt = isUnchanged ? post.preparedAt : at(moment.now);
  return {
    ...showing(null),
    nextAttemptAt: null,
    prepared,
    preparedAt,
    ...(ready
      ? {step: 'commit', lookAt: null}
      : stillProcessing({...post, preparedAt}, moment)),
  };
}
