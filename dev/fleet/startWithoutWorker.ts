import {once} from 'node:events';
import {migrateDatabase} from '../../server/src/db/migrate';
import {createApp} from '../../server/src/http/createApp';
import {BROWSER_APP_DIR} from '../../server/src/paths';
import {createServices} from '../../server/src/services';
import {readSettings} from '../../server/src/settings';
import {
  startSurroundings,
  type Stack,
  type StackOptions,
} from '../scratchStack';

const noWorker = {isHealthy: async () => false, stop: async () => {}};

/** Serves the API and the media, and leaves all publishing to copies that may be killed. */
export async function startWithoutWorker(
  options?: StackOptions,
): Promise<Stack> {
  const surroundings = await startSurroundings(options);
  const services = createServices(readSettings(surroundings.env));
  await migrateDatabase(services.db);
  const {PORT, HOST} = services.settings;
  const http = createApp(services, noWorker, BROWSER_APP_DIR).listen(
    PORT,
    HOST,
  );
  await once(http, 'listening');
  return {
    ...surroundings,
    services,
    async close() {
      http.close().closeAllConnections();
      await services.db.$client.end();
      await surroundings.close();
    },
  };
}
