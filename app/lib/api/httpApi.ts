import {endpoints, fromWire, toWire, type OutputOf} from '@ninefold/core';
import type {Api} from './api';
import {localError} from './failures';
import {httpUpload} from './httpUpload';
import {openLiveSocket} from './liveSocket';

function unreachable(): never {
  throw localError('unreachable');
}

/** `apiUrl` is the server's origin. */
export function createHttpApi(apiUrl: string): Api {
  return {
    async call(name, input, options = {}) {
      const endpoint = endpoints[name];
      const {path, ...request} = toWire(endpoint, input, options);
      const response = await fetch(apiUrl + path, {
        ...request,
        signal: options.signal,
      }).catch(unreachable);
      const text = await response.text().catch(unreachable);
      return fromWire(endpoint.output, response.status, text) as OutputOf<
        typeof name
      >;
    },
    upload: (form, options) => httpUpload(apiUrl, form, options),
    listen: (token, handlers) => openLiveSocket(apiUrl, token, handlers),
  };
}
