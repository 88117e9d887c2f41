import * as z from 'zod';
import {NetworkClient} from '../client';
import type {TokenAccess} from '../network';
import type {NetworkResult} from '../result';
import {bearer, formPost, parseJson, withQuery, type Reply} from '../send';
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
export class Graph extends NetworkClient {
  constructor(
    readonly url: string,
    /** Meta documents `caption` for graph.facebook.com alone. */
    readonly promisesCaptions: boolean,
  ) {
    super({name: 'Instagram', throttled: THROTTLED, replyFault, blockedForMs});
  }

  get<Value>(
    access: Pick<TokenAccess, 'accessToken'>,
    path: string,
    query: Fields,
    schema: z.ZodType<Value>,
  ): Promise<NetworkResult<Value>> {
    const url = withQuery(`${this.url}/${path}`, query);
    return this.call({method: 'GET', url, headers: bearer(access)}, schema);
  }

  /** Only writes sit out a pause, so that a post in doubt can always be looked for. */
  post<Value>(
    access: TokenAccess,
    edge: string,
    fields: Fields,
    schema: z.ZodType<Value>,
    deadline?: Date,
  ): Promise<NetworkResult<Value>> {
    const url = `${this.url}/${access.externalId}/${edge}`;
    return this.call(
      {...formPost(url, fields, bearer(access)), deadline},
      schema,
      access.externalId,
    );
  }
}
