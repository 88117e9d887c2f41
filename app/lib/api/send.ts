import {localError} from './failures';

interface Outgoing {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
  signal?: AbortSignal;
  /** The share of the body sent so far, from 0 to 1. */
  onProgress?(share: number): void;
}

interface Answer {
  status: number;
  text: string;
  contentType?: string | null;
}

export type Send = (url: string, outgoing: Outgoing) => Promise<Answer>;

/**
 * Not fetch, which reports no progress. React Native's also answers through a
 * timer, and Android stops timers during a background wake.
 */
export const sendByXhr: Send = (
  url,
  {method, headers, body, signal, onProgress},
) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = (): void => reject(localError('unreachable'));
    if (signal?.aborted) {
      return fail();
    }
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    if (onProgress) {
      request.upload.onprogress = ({loaded, total}) =>
        onProgress(total > 0 ? Math.min(loaded / total, 1) : 0);
    }
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        contentType: request.getResponseHeader('Content-Type'),
      });
    request.onerror = fail;
    request.onabort = fail;
    request.ontimeout = fail;
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
