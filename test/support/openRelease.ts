import {cp, readFile} from 'node:fs/promises';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import pg from 'pg';
import {createClient} from '../../dev/client';
import {startSurroundings} from '../../dev/scratchStack';
import {readSettings} from '../../server/src/settings';
import {startServer} from '../../server/src/startServer';

const FIXTURES = join(import.meta.dirname, '../fixtures');

export const releases = readdirSync(FIXTURES);

/** Starts today's server on what a release stored, after running `sql` on it. */
export async function openRelease(
  version: string,
  {sql = '', browserAppDir = '.'} = {},
) {
  const read = (name: string) => readFile(join(FIXTURES, version, name));
  const {SECRET_KEY, token, workspaceId} = JSON.parse(
    String(await read('access.json')),
  );
  const surroundings = await startSurroundings({env: {SECRET_KEY}});
  const settings = readSettings(surroundings.env);
  await cp(join(FIXTURES, version, 'media'), settings.MEDIA_DIR, {
    recursive: true,
  });
  const database = new pg.Client(settings.DATABASE_URL);
  await database.connect();
  await database.query(`${await read('database.sql')}
    reset search_path;
    update sessions set expires_at = now() + '1 day';
    ${sql}`);
  await database.end();
  const server = await startServer(settings, {browserAppDir});
  return {
    ...surroundings,
    ...createClient(surroundings.url, token),
    services: server.services,
    workspaceId,
    read,
    close: () => server.close().finally(surroundings.close),
  };
}
