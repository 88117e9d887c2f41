import {endpoints, fromWire, toWire, type OutputOf} from '@ninefold/core';
import type {Api} from './api';
import {httpUpload} from './httpUpload';
import {openLiveSocket} from './liveSocket';
import {sendByXhr, type Send} from './send';

/** `apiUrl` is the server's origin. */
export function createHttpApi(apiUrl: string, send: Send = sendByXhr): Api {
  return {
    async call(name, input, options = {}) {
      const endpoint = endpoints[name];
      const {path, ...request} = toWire(endpoint, input, options);
      const {status, text} = await send(apiUrl + path, {
        ...request,
        signal: options.signal,
      });
      return fromWire(endpoint.output, status, text) as OutputOf<typeof name>;
    },
    upload: (form, options) => httpUpload(apiUrl, form, options),
    listen: (token, handlers) => openLiveSocket(apiUrl, token, handlers),
  };
}
