import type {z} from 'zod';
import {Pauses} from '../pauses';
import {faulted, succeeded, type NetworkResult} from '../result';
import {send, type Outgoing, type Reply} from '../send';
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

export class XApi {
  private readonly pauses = new Pauses();

  constructor(private readonly origin: string) {}

  /** `allowance` names the limit that the call counts against, where one is worth tracking. */
  async call<Value>(
    outgoing: Outgoing,
    schema: z.ZodType<Value>,
    allowance?: string,
  ): Promise<NetworkResult<Value>> {
    const waitMs = allowance ? this.pauses.remainingMs(allowance) : 0;
    if (waitMs > 0) {
      return faulted({...THROTTLED, waitMs});
    }
    const reply = await send('X', {
      ...outgoing,
      url: this.origin + outgoing.url,
    });
    if ('action' in reply) {
      return faulted(reply);
    }
    const blockedMs = blockedForMs(reply);
    const parsed = reply.status < 300 ? schema.safeParse(reply.json) : null;
    if (parsed?.success) {
      if (allowance) {
        this.pauses.start(allowance, blockedMs);
      }
      return succeeded(parsed.data);
    }
    const fault = replyFault(
      reply.status,
      reply.json,
      outgoing.deadline !== undefined,
    );
    return faulted(
      fault.action === 'wait' && blockedMs
        ? {...fault, waitMs: blockedMs}
        : fault,
    );
  }
}
