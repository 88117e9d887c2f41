import type {IRouter, Request, Response} from 'express';
import {
  ApiError,
  endpoints,
  idSchema,
  notFound,
  parseInput,
  successStatus,
  takesBody,
  type Endpoint,
  type EndpointName,
  type OutputOf,
  type ParsedInputOf,
} from '@ninefold/core';
import {findCaller, type Caller} from '../auth/sessions';
import type {Queryable} from '../db/database';
import {transact} from '../db/transact';
import type {Services} from '../services';
import {requireStanding, type Standing} from './access';
import {findEarlierWrite, writeKeyOf, writeOnce} from './idempotency';

export type Route = (router: IRouter, services: Services) => void;

/** A signed-in member of the workspace that a call is about. */
export type Actor = Caller & Standing;

interface CallerByAccess {
  public: unknown;
  user: Caller;
  member: Actor;
  owner: Actor;
}

type Work<Answer> = (tx: Queryable) => Promise<Answer>;

export type Call<Name extends EndpointName> = Services &
  CallerByAccess[(typeof endpoints)[Name]['access']] & {
    input: ParsedInputOf<Name>;
    request: Request;
    response: Response;
    /** Runs the call's transaction, at most once for each Idempotency-Key. */
    write(work: Work<OutputOf<Name>>): Promise<OutputOf<Name>>;
  };

interface RouteOptions {
  /** For a body that is not JSON. Runs once the caller is known. */
  readBody?(
    request: Request,
    response: Response,
    services: Services,
  ): Promise<object>;
}

async function requireCaller(db: Queryable, request: Request): Promise<Caller> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = token && (await findCaller(db, token));
  if (!caller) {
    throw new ApiError(401, 'signedOut', 'Sign in to continue');
  }
  return caller;
}

function assertPathIds({params}: Request): void {
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Id') && !idSchema.safeParse(value).success) {
      throw notFound(name.slice(0, -'Id'.length));
    }
  }
}

/** Serves an endpoint: signs the caller in, checks input and access, and replays repeated writes. */
export function route<Name extends EndpointName>(
  name: Name,
  handle: (call: Call<Name>) => Promise<OutputOf<Name>>,
  {readBody}: RouteOptions = {},
): Route {
  const endpoint: Endpoint = endpoints[name];
  const {access, output} = endpoint;

  async function answer(
    services: Services,
    request: Request,
    response: Response,
  ): Promise<unknown> {
    const {db} = services;
    const caller =
      access === 'public' ? null : await requireCaller(db, request);
    assertPathIds(request);
    const body =
      (await readBody?.(request, response, services)) ?? request.body;
    const input = parseInput(endpoint.input, {
      ...(takesBody(endpoint) ? body : request.query),
      ...request.params,
    });

    const key = caller && writeKeyOf(request, caller.userId);
    const earlier = key && (await findEarlierWrite(db, key));
    const standing =
      caller && (access === 'member' || access === 'owner')
        ? await requireStanding(db, caller.userId, access, earlier ?? input)
        : null;
    if (earlier) {
      return earlier.answer;
    }

    // Parsing an answer drops every column that its schema does not name.
    const write = (work: Work<unknown>): Promise<unknown> =>
      transact(db, tx =>
        key
          ? writeOnce(tx, key, standing?.workspaceId ?? null, async () =>
              output.parse(await work(tx)),
            )
          : work(tx),
      );
    const call = {
      ...services,
      ...caller,
      ...standing,
      input,
      request,
      response,
      write,
    };
    return output.parse(await handle(call as unknown as Call<Name>));
  }

  const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
  return (router, services) => {
    router[method](endpoint.path, async (request, response) => {
      const result = await answer(services, request, response);
      response.status(successStatus(endpoint));
      response.set('Cache-Control', 'no-store').json(result);
    });
  };
}
