import {setTimeout as sleep} from 'node:timers/promises';
import type {Request, RequestHandler} from 'express';
import type {Faults, WireFault} from './faults';
import type {Registry, Token} from './registry';

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body: object | string;
}

/** Thrown by a handler to answer with one of the network's errors. */
export class Refusal extends Error {
  constructor(readonly answer: Answer) {
    super('Refused');
  }
}

export interface Incoming {
  request: Request;
  /** The path's, the query's and the form's, together. */
  params: Record<string, string | undefined>;
  /** The caller's access token, if it is alive. */
  token: Token | undefined;
  receivedAt: number;
  /** The caller will be given an error, whatever the handler does. */
  answeredWithError?: boolean;
}

export interface ReceivedCall<Call> {
  call: Call;
  externalId: string | null;
  receivedAt: number;
}

export interface Protocol<ErrorName> {
  errorAnswer(error: ErrorName): Answer;
  pauseHeaders(pauseMs: number): Record<string, string>;
}

type Handler = (incoming: Incoming) => Answer | Promise<Answer>;

async function answerOf(handle: Handler, incoming: Incoming): Promise<Answer> {
  try {
    return await handle(incoming);
  } catch (error) {
    if (error instanceof Refusal) {
      return error.answer;
    }
    throw error;
  }
}

function isWireFault(error: string | undefined): error is WireFault {
  return error === 'dropped' || error === 'silence';
}

/** Wraps a network's handlers with the call log, the latency and the faults. */
export class Api<Call extends string, ErrorName extends string> {
  readonly calls: ReceivedCall<Call>[] = [];

  constructor(
    private readonly registry: Registry,
    private readonly faults: Faults<Call, ErrorName>,
    private readonly protocol: Protocol<ErrorName>,
    private readonly timing: {latencyMs: number},
  ) {}

  endpoint(call: Call, handle: Handler): RequestHandler {
    return async (request, response) => {
      const incoming = this.read(request);
      const {token, params, receivedAt} = incoming;
      const externalId =
        token?.accountIds.find(id => id === params.id) ??
        token?.accountIds[0] ??
        null;
      this.calls.push({call, externalId, receivedAt});

      const {
        error,
        yetDone,
        delayMs = 0,
        retryAfterMs,
      } = this.faults.next(call, externalId) ?? {};
      if (error && yetDone) {
        await answerOf(handle, {
          ...incoming,
          answeredWithError: !isWireFault(error),
        });
      }
      if (isWireFault(error)) {
        await this.hold(delayMs);
        if (error === 'dropped') {
          request.socket.destroy();
        }
        return;
      }
      const answer = error
        ? this.protocol.errorAnswer(error)
        : await answerOf(handle, incoming);
      await this.hold(delayMs);
      response
        .status(answer.status ?? 200)
        .set({
          ...answer.headers,
          ...(retryAfterMs && this.protocol.pauseHeaders(retryAfterMs)),
        })
        .send(answer.body);
    };
  }

  private read(request: Request): Incoming {
    const params = {...request.query, ...request.body, ...request.params};
    const secret =
      /^Bearer (.+)/.exec(request.headers.authorization ?? '')?.[1] ??
      params.access_token;
    return {
      request,
      params,
      token: this.registry.liveToken('access', secret),
      receivedAt: Date.now(),
    };
  }

  private async hold(extraMs: number): Promise<void> {
    const delayMs = this.timing.latencyMs + extraMs;
    if (delayMs > 0) {
      await sleep(delayMs, undefined, {ref: false});
    }
  }
}
