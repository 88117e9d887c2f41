import pg from 'pg';
import {SECOND_MS} from '@ninefold/core';
import type {Services} from '../services';
import {LIVE_CHANNEL, type Notice} from './announce';

interface Handlers {
  onNotice(notice: Notice): void;
  /** The connection is back, and what was announced meanwhile is lost. */
  onGap(): void;
}

/** Hears every server copy's notices. Resolves to the function that stops it. */
export async function listenForNotices(
  {settings, log}: Services,
  {onNotice, onGap}: Handlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;
  const report = (err: unknown): void =>
    log.warn({err}, 'Live updates lost the database');

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      keepAlive: true,
    });
    client.on('error', report);
    client.on('notification', ({payload}) =>
      onNotice(JSON.parse(payload ?? '') as Notice),
    );
    client.once('end', () => {
      if (!isStopped) {
        retry = setTimeout(() => connect().then(onGap, report), SECOND_MS);
      }
    });
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
  }

  await connect();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
