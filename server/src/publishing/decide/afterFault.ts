import type {Fault} from '../../networks/result';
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
} from './outcome';

export function isPermanent(post: PostState, fault: Fault): boolean {
  return (
    fault.action === 'fail' ||
    (fault.onlyOnce === true && post.faults.includes(fault.code))
  );
}

/** When a pause that the network asked for ends, or the post is missed if that is sooner. */
export function endOfWait(
  post: PostState,
  {waitMs = 0}: Fault,
  {now, timing}: Moment,
): number {
  return Math.min(now + waitMs, dueAt(post) + timing.missedAfterMs);
}

/** What follows a fault that is known to have left a due post unpublished. */
export function afterFault(
  step: 'prepare' | 'commit',
  post: PostState,
  fault: Fault,
  moment: Moment,
): Outcome {
  const startsOver =
    fault.prepareAgain ||
    (fault.prepareAgainIfRepeated && post.faults.includes(fault.code));
  const againAt = (time: number): Outcome => ({
    ...showing(fault),
    ...(startsOver ? {...nothingPrepared, step: 'prepare'} : {step}),
    lookAt: at(time),
    nextAttemptAt: at(time),
  });
  if (fault.action === 'reconnect') {
    return {...failed(reasons.needsReconnecting), expiresAccount: true};
  }
  if (fault.action === 'wait') {
    // The pause is the whole account's, so this post keeps its place in the line.
    const end = endOfWait(post, fault, moment);
    return {...againAt(end), turnAt: null, event: 'waiting'};
  }
  if (isPermanent(post, fault)) {
    return failed(fault);
  }
  const pauseMs = moment.timing.retryMs[post.faults.length];
  if (pauseMs === undefined) {
    return failed(reasons.outOfAttempts(fault));
  }
  const triedAt = post.sentAt ? Date.parse(post.sentAt) : moment.now;
  return {
    ...againAt(Math.max(moment.now, triedAt + pauseMs)),
    faults: [...post.faults, fault.code],
    event: 'attemptFailed',
  };
}
