import {resolve} from 'node:path';
import {describeError} from '../server/src/log';
import {readSettings} from '../server/src/settings';
import {startServer} from '../server/src/startServer';
import {startConsole} from './console';
import {ensureDatabase, requirePostgres} from './databases';
import {logins} from './demo/logins';
import {seedDemo} from './demo/seedDemo';
import {freePort} from './freePort';
import {openInstallation} from './installation';
import {ports} from './ports';
import {serveApp} from './serveApp';
import {startStandIns} from './stand-ins';

const DATA_DIR = resolve(import.meta.dirname, '../.data/dev');
const host = process.env.HOST ?? '127.0.0.1';
const publicUrl = process.env.PUBLIC_URL ?? `http://${host}:${ports.app}`;

async function start(): Promise<void> {
  await requirePostgres();
  const {database, secretKey} = openInstallation(DATA_DIR);
  const standIns = await startStandIns({
    instagram: {
      host,
      port: ports.instagram,
      stateFile: resolve(DATA_DIR, 'instagram/state.json'),
      photoMs: 1500,
      videoMs: 8000,
    },
    x: {host, port: ports.x, stateFile: resolve(DATA_DIR, 'x/state.json')},
    mail: {stateFile: resolve(DATA_DIR, 'mail.json')},
    push: {host, port: ports.push},
  });
  const apiPort = await freePort();
  const server = await startServer(
    readSettings({
      ...standIns.env,
      DATABASE_URL: await ensureDatabase(database),
      MEDIA_DIR: resolve(DATA_DIR, 'media'),
      PORT: String(apiPort),
      PUBLIC_URL: publicUrl,
      SECRET_KEY: secretKey,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    }),
  );
  const stack = {
    ...standIns,
    services: server.services,
    url: `http://127.0.0.1:${apiPort}`,
  };
  const app = await serveApp(host, ports.app, stack.url);
  await startConsole(stack, host, ports.console);
  await seedDemo(stack);

  async function stop(): Promise<void> {
    await app.close();
    await server.close();
    await standIns.close();
    process.exit(0);
  }
  // Ctrl-C arrives more than once: from the terminal, and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop()));
  }

  console.log(`
  Ninefold     ${publicUrl}/app/
  Stand-ins    http://${host}:${ports.console}/  (profiles, mail, pushes, switches)

  Owner        ${logins.owner.email}   ${logins.owner.password}
  Member       ${logins.member.email}  ${logins.member.password}

  Ctrl-C stops it all. Delete .data/dev to start afresh.
`);
}

await start().catch((error: unknown) => {
  const {message} = describeError(error);
  const hint = message.includes('in use')
    ? ' Set PORT to move to other ports.'
    : '';
  console.error(`Ninefold cannot start: ${message}.${hint}`);
  process.exit(1);
});
