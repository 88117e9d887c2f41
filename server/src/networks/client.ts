import type * as z from 'zod';
import {faulted, succeeded, type Fault, type NetworkResult} from './result';
import {send, type Outgoing, type Reply} from './send';

/** How one network words its errors and rate limits. */
export interface Dialect {
  name: string;
  throttled: Fault;
  replyFault(status: number, json: unknown, publishing: boolean): Fault;
  /** How long a reply's headers say that the caller stays blocked. */
  blockedForMs(reply: Reply): number | undefined;
}

export class NetworkClient {
  /** Each server copy learns these for itself. */
  private readonly blockedUntil = new Map<string, number>();

  constructor(
    private readonly dialect: Dialect,
    private readonly origin = '',
  ) {}

  /**
   * `allowance` names the limit that the call counts against. Once a good reply declares it
   * spent, further calls wait unsent, since calls made while throttled lengthen the block.
   */
  async call<Value>(
    outgoing: Outgoing,
    schema: z.ZodType<Value>,
    allowance?: string,
  ): Promise<NetworkResult<Value>> {
    const {name, throttled, replyFault, blockedForMs} = this.dialect;
    const waitMs = (this.blockedUntil.get(allowance ?? '') ?? 0) - Date.now();
    if (waitMs > 0) {
      return faulted({...throttled, waitMs});
    }
    const reply = await send(name, {
      ...outgoing,
      url: this.origin + outgoing.url,
    });
    if ('action' in reply) {
      return faulted(reply);
    }
    const blockedMs = blockedForMs(reply);
    const parsed = reply.status < 300 ? schema.safeParse(reply.json) : null;
    if (parsed?.success) {
      if (allowance && blockedMs) {
        this.blockedUntil.set(allowance, Date.now() + blockedMs);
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
