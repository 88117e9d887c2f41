import * as z from 'zod';
import type {TokenAccess} from '../network';
import {Pauses} from '../pauses';
import {faulted, succeeded, type NetworkResult} from '../result';
import {
  bearer,
  formPost,
  parseJson,
  send,
  withQuery,
  type Outgoing,
  type Reply,
} from '../send';
import {replyFault, THROTTLED} from './errors';

type Fields = Record<string, string>;

export const idSchema = z.object({id: z.string()});

const businessUsage = z.record(
  z.string(),
  z.array(z.object({estimated_time_to_regain_access: z.number().default(0)})),
);

/** How long Instagram says that this account stays blocked. */
function blockedForMs({headers}: Reply): number | undefined {
  const header = headers['x-business-use-case-usage'];
  if (typeof header !== 'string') {
    return undefined;
  }
  const minutes = Object.values(
    businessUsage.safeParse(parseJson(header)).data ?? {},
  )
    .flat()
    .map(usage => usage.estimated_time_to_regain_access);
  return Math.max(0, ...minutes) * 60_000 || undefined;
}

/** The Graph API, whose calls are the same on both of Meta's hosts. */
export class Graph {
  private readonly pauses = new Pauses();

  constructor(
    readonly url: string,
    /** Meta documents `caption` for graph.facebook.com alone. */
    readonly promisesCaptions: boolean,
  ) {}

  get<Value>(
    access: TokenAccess,
    path: string,
    query: Fields,
    schema: z.ZodType<Value>,
  ): Promise<NetworkResult<Value>> {
    const url = withQuery(`${this.url}/${path}`, query);
    return this.call(
      {method: 'GET', url, headers: bearer(access)},
      schema,
      access.externalId,
    );
  }

  /** Only writes sit out a pause, so that a post in doubt can always be looked for. */
  async post<Value>(
    access: TokenAccess,
    edge: string,
    fields: Fields,
    schema: z.ZodType<Value>,
    deadline?: Date,
  ): Promise<NetworkResult<Value>> {
    const waitMs = this.pauses.remainingMs(access.externalId);
    if (waitMs > 0) {
      return faulted({...THROTTLED, waitMs});
    }
    const url = `${this.url}/${access.externalId}/${edge}`;
    return this.call(
      {...formPost(url, fields, bearer(access)), deadline},
      schema,
      access.externalId,
    );
  }

  async call<Value>(
    outgoing: Outgoing,
    schema: z.ZodType<Value>,
    externalId?: string,
  ): Promise<NetworkResult<Value>> {
    const reply = await send('Instagram', outgoing);
    if ('action' in reply) {
      return faulted(reply);
    }
    const blockedMs = blockedForMs(reply);
    const parsed = reply.status < 300 ? schema.safeParse(reply.json) : null;
    if (parsed?.success) {
      if (externalId) {
        this.pauses.start(externalId, blockedMs);
      }
      return succeeded(parsed.data);
    }
    const fault = replyFault(
      reply.status,
      reply.json,
      outgoing.deadline !== undefined,
    );
    return faulted(
      fault.code === THROTTLED.code && blockedMs
        ? {...fault, waitMs: blockedMs}
        : fault,
    );
  }
}
