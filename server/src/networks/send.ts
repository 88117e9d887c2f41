import {Agent, request, type Dispatcher, type FormData} from 'undici';
import {inDoubt, type Fault} from './result';

const CALL_TIMEOUT_MS = 30_000;

// Bursts cost less than half the CPU with `request` on kept-alive sockets than with fetch.
const dispatcher = new Agent({connect: {timeout: 5_000}});

export interface Outgoing {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  /** Marks the publish call: nothing is sent, or waited for, past it. */
  deadline?: Date;
}

export interface Reply {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  /** Undefined unless the body is JSON. */
  json: unknown;
}

export function bearer(access: {accessToken: string}): Record<string, string> {
  return {authorization: `Bearer ${access.accessToken}`};
}

export function formPost(
  url: string,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
): Outgoing {
  return {
    method: 'POST',
    url,
    headers: {...headers, 'content-type': 'application/x-www-form-urlencoded'},
    body: new URLSearchParams(fields).toString(),
  };
}

export function withQuery(url: string, query: Record<string, string>): string {
  return `${url}?${new URLSearchParams(query)}`;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function failedToConnect(error: unknown): boolean {
  if (error instanceof AggregateError) {
    return error.errors.every(failedToConnect);
  }
  const {code, syscall} = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    syscall === 'getaddrinfo' ||
    code === 'UND_ERR_CONNECT_TIMEOUT'
  );
}

/** One HTTP call with a time-out. Errors are not passed on, as they can hold the address and its secrets. */
export async function send(
  network: string,
  {url, deadline, ...options}: Outgoing,
): Promise<Reply | Fault> {
  const timeoutMs = deadline
    ? deadline.getTime() - Date.now()
    : CALL_TIMEOUT_MS;
  if (timeoutMs <= 0) {
    return {
      action: 'wait',
      waitMs: 0,
      code: 'deadline_passed',
      message: `The server was held up before it could call ${network}.`,
    };
  }
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const {statusCode, headers, body} = await request(url, {
      ...options,
      dispatcher,
      signal: abort.signal,
    });
    return {status: statusCode, headers, json: parseJson(await body.text())};
  } catch (error) {
    if (failedToConnect(error)) {
      return {
        action: 'retry',
        code: 'unreachable',
        message: `${network} could not be reached. Try again in a few minutes.`,
      };
    }
    const silence: Fault = {
      action: 'retry',
      code: 'no_answer',
      message: `${network} did not answer. Try again in a few minutes.`,
    };
    return deadline ? inDoubt(silence) : silence;
  } finally {
    clearTimeout(timer);
  }
}
