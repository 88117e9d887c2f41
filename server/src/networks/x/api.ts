import {NetworkClient} from '../client';
import type {Reply} from '../send';
import {replyFault, THROTTLED} from './errors';

const LIMITS = ['x-rate-limit', 'x-user-limit-24hour', 'x-app-limit-24hour'];

/** Until `retry-after`, or else until every spent limit has reset. */
function blockedForMs({headers}: Reply): number | undefined {
  const untilReset = LIMITS.filter(
    limit => headers[`${limit}-remaining`] === '0',
  ).map(limit => Number(headers[`${limit}-reset`]) * 1000 - Date.now());
  return (
    Number(headers['retry-after']) * 1000 ||
    Math.max(0, ...untilReset) ||
    undefined
  );
}

export class XApi extends NetworkClient {
  constructor(origin: string) {
    super({name: 'X', throttled: THROTTLED, replyFault, blockedForMs}, origin);
  }
}
