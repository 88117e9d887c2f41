import {once} from 'node:events';
import {createServer} from 'node:http';
import {MINUTE_MS} from '@ninefold/core';
import {migrateDatabase} from './db/migrate';
import {createApp} from './http/createApp';
import {startLiveChannel} from './live/liveChannel';
import {startWorker, type WorkerOptions} from './jobs/worker';
import {BROWSER_APP_DIR} from './paths';
import {createServices, type Services} from './services';
import type {Settings} from './settings';

export interface ServerOptions {
  worker?: WorkerOptions;
  browserAppDir?: string;
}

export interface RunningServer {
  services: Services;
  /** Finishes the requests and network calls in flight, then stops. */
  close(): Promise<void>;
}

// Long enough for a 100 MB video on a slow phone connection.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
// Longer than proxies keep theirs, so that none reuses a connection as it closes.
const KEEP_ALIVE_MS = 65_000;

export async function startServer(
  settings: Settings,
  {
    worker: workerOptions = {},
    browserAppDir = BROWSER_APP_DIR,
  }: ServerOptions = {},
): Promise<RunningServer> {
  const services = createServices(settings);
  await migrateDatabase(services.db);
  const worker = await startWorker(services, workerOptions);
  const http = createServer(
    {requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS},
    createApp(services, worker, browserAppDir),
  );
  const live = await startLiveChannel(services, http);
  await once(http.listen(settings.PORT, settings.HOST), 'listening');
  services.log.info(`Ninefold is at ${settings.PUBLIC_URL}/app/`);

  async function close(): Promise<void> {
    const drained = once(http.close(), 'close');
    // Connections that were busy would otherwise linger until their keep-alive ends.
    const reaper = setInterval(() => http.closeIdleConnections(), 50);
    await Promise.all([live.close(), worker.stop(), drained]);
    clearInterval(reaper);
    await services.db.$client.end();
  }

  let closing: Promise<void> | undefined;
  return {services, close: () => (closing ??= close())};
}
