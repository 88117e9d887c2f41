import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import express, {Router} from 'express';
import {Api, type Protocol} from './api';
import type {Faults} from './faults';
import {MediaFiles} from './mediaFiles';
import type {StandInOptions} from './options';
import {publicPages} from './pages';
import {Registry, type Records} from './registry';
import {SavedState} from './savedState';
import type {Site} from './views';

interface Description<
  Call extends string,
  ErrorName extends string,
  Extra,
  Behaviour,
> {
  site: Site;
  protocol: Protocol<ErrorName>;
  faults: Faults<Call, ErrorName>;
  /** What this network stores beside accounts and tokens. */
  records: Extra;
  behaviour: Behaviour;
}

/** A listening stand-in, to whose `routes` a network adds its API. */
export interface StandIn<
  Call extends string,
  ErrorName extends string,
  Extra,
  Behaviour,
> {
  url: string;
  site: Site;
  routes: Router;
  api: Api<Call, ErrorName>;
  faults: Faults<Call, ErrorName>;
  registry: Registry;
  files: MediaFiles;
  state: SavedState<Records & Extra>;
  behaviour: Behaviour & {latencyMs: number};
  close(): Promise<void>;
}

export async function startStandIn<
  Call extends string,
  ErrorName extends string,
  Extra,
  Behaviour,
>(
  {
    site,
    protocol,
    faults,
    ...description
  }: Description<Call, ErrorName, Extra, Behaviour>,
  {host = '127.0.0.1', port = 0, stateFile, latencyMs = 0}: StandInOptions,
): Promise<StandIn<Call, ErrorName, Extra, Behaviour>> {
  const state = new SavedState<Records & Extra>(stateFile, {
    lastId: 0,
    accounts: {},
    tokens: {},
    ...description.records,
  });
  const registry = new Registry(state);
  const files = new MediaFiles(stateFile);
  const behaviour = {...description.behaviour, latencyMs};
  const routes = Router();
  const app = express()
    .disable('etag')
    .use(
      express.urlencoded(),
      routes,
      publicPages(site, registry, files.folder),
    );
  const server = createServer({keepAliveTimeout: 120_000}, app).listen({
    host,
    port,
    backlog: 4096,
  });
  await once(server, 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    api: new Api(registry, faults, protocol, behaviour),
    site,
    routes,
    faults,
    registry,
    files,
    state,
    behaviour,
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      await closed;
      state.flush();
      files.close();
    },
  };
}
