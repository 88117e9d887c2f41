import {subscribe} from 'node:diagnostics_channel';
import type {IncomingMessage} from 'node:http';
import type {BrowserContext} from '@playwright/test';

const mark = {name: 'offline', value: 'true', domain: '127.0.0.1', path: '/'};

// Chromium's emulation can let a request out during a reload, so the server's end is cut too.
subscribe('http.server.request.start', message => {
  const {request} = message as {request: IncomingMessage};
  if (request.headers.cookie?.includes(mark.name)) {
    delete request.headers.authorization;
    request.socket.destroy();
  }
});

/** Airplane mode: the browser knows of it, and nothing that it sends has any effect. */
export async function setOffline(context: BrowserContext, isOffline: boolean) {
  await (isOffline ? context.addCookies([mark]) : context.clearCookies());
  await context.setOffline(isOffline);
}
