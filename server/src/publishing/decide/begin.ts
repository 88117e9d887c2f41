import type {Step} from '../../db/schema/publishingColumns';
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

/** What is stored as a post is claimed, and whether the network is then called. */
export interface Beginning {
  outcome: Outcome;
  calls: boolean;
}

const calling = (outcome: Outcome): Beginning => ({outcome, calls: true});
const only = (outcome: Outcome): Beginning => ({outcome, calls: false});

/** Drops media that the network will have forgotten by the time it is needed. */
function preparing(post: PostState, {now, timing}: Moment): Outcome {
  const ageWhenDue =
    Math.max(now, dueAt(post)) - Date.parse(post.preparedAt ?? at(now));
  return {
    step: 'prepare',
    ...(ageWhenDue > timing.preparedLifeMs && nothingPrepared),
  };
}

/** Stored before the call, so that whoever finds the post after a crash checks first. */
function sending({doubt}: PostState, {now}: Moment): Outcome {
  return {
    step: 'check',
    sentAt: at(now),
    doubt: doubt && {since: doubt.since, fault: null, looks: 0},
  };
}

/** The first earlier post of the same account that is still to be waited for. */
export type PostAhead = Pick<
  PostState,
  'turnAt' | 'nextAttemptAt' | 'errorCode' | 'errorMessage'
>;

/** A pause that the network asked of the post ahead is shared, with its reason. */
function waitingBehind(
  {turnAt, ...pause}: PostAhead,
  {now, timing}: Moment,
): Outcome {
  const isPaused = turnAt === null && (pause.nextAttemptAt ?? '') > at(now);
  return isPaused
    ? {...pause, turnAt: null, lookAt: pause.nextAttemptAt}
    : {turnAt: null, lookAt: at(now + timing.sweepMs)};
}

export function begin(
  step: Step,
  post: PostState,
  ahead: PostAhead | undefined,
  moment: Moment,
): Beginning {
  const {now, timing} = moment;
  if (step === 'check' || step === 'link') {
    return calling({});
  }
  if (now < dueAt(post)) {
    return step === 'commit'
      ? only({lookAt: null})
      : calling(preparing(post, moment));
  }
  if (now >= dueAt(post) + timing.missedAfterMs) {
    return only(failed(reasons.missed(timing)));
  }
  const faults = post.status === 'scheduled' ? [] : post.faults;
  const due: Outcome = {status: 'publishing', faults};
  if (post.nextAttemptAt && now < Date.parse(post.nextAttemptAt)) {
    return only({...due, step, lookAt: post.nextAttemptAt});
  }
  const trying: Outcome = {
    ...due,
    ...showing(null),
    turnAt: post.turnAt ?? at(now),
    attempts: faults.length,
    nextAttemptAt: null,
  };
  if (step !== 'commit') {
    return calling({...trying, ...preparing(post, moment)});
  }
  return ahead
    ? only({...trying, ...waitingBehind(ahead, moment)})
    : calling({...trying, ...sending(post, moment)});
}
