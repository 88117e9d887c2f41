import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Services} from '../server/src/services';
import {readSettings} from '../server/src/settings';
import {startServer, type ServerOptions} from '../server/src/startServer';
import {createScratchDatabase} from './databases';
import {freePort} from './freePort';
import {startStandIns, type StandIns, type StandInsOptions} from './stand-ins';

export interface StackOptions extends ServerOptions, StandInsOptions {
  env?: Record<string, string>;
}

/** All that a server needs, with `env` as its whole settings. */
export interface Surroundings extends StandIns {
  url: string;
}

/** Stand-ins, an empty database and a media folder, for a server that the caller starts. */
export async function startSurroundings(
  options: StackOptions = {},
): Promise<Surroundings> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'ninefold-media-'));
  const standIns = await startStandIns(options);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  return {
    ...standIns,
    url,
    env: {
      ...standIns.env,
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDir,
      PORT: String(port),
      PUBLIC_URL: url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      LOG_LEVEL: 'error',
      ...options.env,
    },
    async close() {
      await standIns.close();
      await database.drop();
      await rm(mediaDir, {recursive: true, force: true});
    },
  };
}

export interface Stack extends Surroundings {
  services: Services;
}

/** The real server among stand-ins, on data that `close` throws away. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const surroundings = await startSurroundings(options);
  try {
    const server = await startServer(readSettings(surroundings.env), options);
    return {
      ...surroundings,
      services: server.services,
      close: () => server.close().finally(surroundings.close),
    };
  } catch (error) {
    await surroundings.close();
    throw error;
  }
}
