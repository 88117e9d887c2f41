import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import pg from 'pg';

/** A way to PostgreSQL that can be broken without touching PostgreSQL itself. */
export interface Relay {
  url: string;
  /** How many queries have been answered. */
  queries(): number;
  /** Breaks every connection and refuses new ones, as a restart does. */
  cut(): void;
  restore(): void;
  /** The present connections stay open and carry nothing more, as after a failover. */
  silence(): void;
  close(): Promise<void>;
}

/** The message that ends PostgreSQL's answer to each query. */
const READY_FOR_QUERY = 'Z\0\0\0\x05';

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const {host, port} = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  let queries = 0;

  function join(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay());
    from.pipe(to);
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const server = createServer(client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const database = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    database.on('data', (bytes: Buffer) => {
      queries += bytes.toString('latin1').split(READY_FOR_QUERY).length - 1;
    });
    join(client, database);
    join(database, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut(): void {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    queries: () => queries,
    cut,
    restore() {
      isCut = false;
    },
    silence: () => sockets.forEach(socket => socket.unpipe().resume()),
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
