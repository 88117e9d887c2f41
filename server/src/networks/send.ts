import {EventEmitter} from 'node:events';
import {Agent, request, type Dispatcher, type FormData} from 'undici';
import {inDoubt, type Fault} from './result';

const CALL_TIMEOUT_MS = 30_000;

interface Progress {
  endsAt: number;
  wasSent: boolean;
}

/**
 * Runs just before a request is written. A process that froze while connecting wakes here
 * ahead of its timers, so this is where a late call is stopped.
 */
const guardWrites: Dispatcher.DispatcherComposeInterceptor =
  dispatch => (options, handler) => {
    const progress = (options as Dispatcher.RequestOptions<unknown>)
      .opaque as Progress;
    return dispatch(options, {
      onRequestStart(controller, context) {
        handler.onRequestStart?.(controller, context);
        if (Date.now() >= progress.endsAt) {
          controller.abort(new Error('Too late to send'));
        }
        progress.wasSent ||= !controller.aborted;
      },
      onResponseStart: (...args) => handler.onResponseStart?.(...args),
      onResponseData: (...args) => handler.onResponseData?.(...args),
      onResponseEnd: (...args) => handler.onResponseEnd?.(...args),
      onResponseError: (...args) => handler.onResponseError?.(...args),
    });
  };

// Bursts cost less than half the CPU with `request` on kept-alive sockets than with fetch.
const dispatcher = new Agent({connect: {timeout: 5_000}}).compose(guardWrites);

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

function faultWithoutReply(
  network: string,
  {wasSent}: Progress,
  deadline?: Date,
): Fault {
  if (wasSent) {
    const silence: Fault = {
      action: 'retry',
      code: 'no_answer',
      message: `${network} did not answer.`,
    };
    return deadline ? inDoubt(silence) : silence;
  }
  return deadline && Date.now() >= deadline.getTime()
    ? {
        action: 'wait',
        waitMs: 0,
        code: 'deadline_passed',
        message: `The server was held up before it could call ${network}.`,
      }
    : {
        action: 'retry',
        code: 'unreachable',
        message: `${network} could not be reached.`,
      };
}

/** One HTTP call with a time-out. Errors are not passed on, as they can hold the address and its secrets. */
export async function send(
  network: string,
  {url, deadline, ...options}: Outgoing,
): Promise<Reply | Fault> {
  const endsAt = deadline?.getTime() ?? Date.now() + CALL_TIMEOUT_MS;
  const progress: Progress = {endsAt, wasSent: false};
  // undici takes an emitter as a signal, which is much lighter than an AbortController.
  const abort = new EventEmitter();
  const timer = setTimeout(
    () => abort.emit('abort'),
    Math.max(0, endsAt - Date.now()),
  );
  try {
    const {statusCode, headers, body} = await request(url, {
      ...options,
      dispatcher,
      opaque: progress,
      signal: abort,
    });
    return {status: statusCode, headers, json: parseJson(await body.text())};
  } catch {
    return faultWithoutReply(network, progress, deadline);
  } finally {
    clearTimeout(timer);
  }
}
