import type {LivePost} from '../../networks/publisher';
import {inDoubt, type NetworkResult} from '../../networks/result';
import {afterFault} from './afterFault';
import {stillProcessing} from './afterPrepare';
import {
  at,
  dueAt,
  published,
  reasons,
  showing,
  type Moment,
  type Outcome,
  type PostState,
} from './outcome';

export function afterCommit(
  post: PostState,
  result: NetworkResult<LivePost>,
  moment: Moment,
): Outcome {
  if (result.ok) {
    return published(post, result.value, moment);
  }
  const {fault} = result;
  if (fault.action === 'check' || (fault.suggestsLive && post.doubt)) {
    return {
      ...showing(reasons.checking),
      event: 'unclear',
      lookAt: at(moment.now),
      doubt: {
        since: post.doubt?.since ?? post.sentAt ?? at(moment.now),
        fault: fault.action === 'check' ? fault : inDoubt(fault),
        looks: 0,
      },
    };
  }
  if (fault.code === 'not_ready') {
    // Media that was ready long ago gets the whole limit again, from the due time.
    const since = Math.max(dueAt(post), Date.parse(post.preparedAt ?? at(0)));
    return {
      ...stillProcessing({...post, preparedAt: at(since)}, moment),
      sentAt: null,
    };
  }
  return {...afterFault('commit', post, fault, moment), sentAt: null};
}

/** The post is live whatever comes of asking for its address. */
export function afterLink(
  post: PostState,
  result: NetworkResult<string>,
  {now, timing}: Moment,
): Outcome {
  const done = {step: null, lookAt: null};
  if (result.ok) {
    return {...done, permalink: result.value};
  }
  const {action, code, waitMs = 0} = result.fault;
  const pauseMs = timing.lookAgainMs[post.faults.length];
  return action === 'fail' || pauseMs === undefined
    ? done
    : {
        faults: [...post.faults, code],
        lookAt: at(now + Math.max(pauseMs, waitMs)),
      };
}
