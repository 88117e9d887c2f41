import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';
import {describeError} from '../server/src/log';

function candidateUrls(): string[] {
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  // Debian's PostgreSQL knows the operating-system user only on its socket.
  return process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : [local, `${local}?host=/var/run/postgresql`];
}

async function onServer<Result>(
  work: (client: pg.Client, url: URL) => Promise<Result>,
): Promise<Result> {
  const reasons: string[] = [];
  for (const url of candidateUrls()) {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: 10_000,
    });
    try {
      await client.connect();
    } catch (error) {
      reasons.push(describeError(error).message);
      continue;
    }
    return work(client, new URL(url)).finally(() => client.end());
  }
  throw new Error(
    `PostgreSQL did not answer (${reasons[0]}). Start it, or set DATABASE_URL to its address.`,
  );
}

/** Ends the process with one line unless PostgreSQL answers. */
export async function requirePostgres(): Promise<void> {
  await onServer(client => client.query('select 1')).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Creates the database unless it exists, and returns its address. */
export function ensureDatabase(name: string): Promise<string> {
  return onServer(async (client, url) => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (found.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
    url.pathname = name;
    return url.href;
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `ninefold_scratch_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      await onServer(client =>
        client.query(`drop database ${name} with (force)`),
      );
    },
  };
}
