import {describeError} from './log';
import {readSettings} from './settings';
import {startServer} from './startServer';

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(`Ninefold cannot start. ${describeError(error).message}`);
  process.exit(1);
}
