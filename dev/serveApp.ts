import {resolve} from 'node:path';
import {
  createLogger,
  createServer,
  type Logger,
  type ViteDevServer,
} from 'vite';

/** A page that is left drops its live connection, which is no error. */
function quietLogger(): Logger {
  const logger = createLogger('warn', {allowClearScreen: false});
  const {error} = logger;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
      error(message, options);
    }
  };
  return logger;
}

/** Serves the app under /app/ with hot reload and passes the rest on, so both share one origin. */
export async function serveApp(
  host: string,
  port: number,
  apiUrl: string,
): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: resolve(import.meta.dirname, 'vite.config.mts'),
    customLogger: quietLogger(),
    server: {
      host,
      port,
      strictPort: true,
      proxy: {'^/(?!app/)': {target: apiUrl, ws: true}},
      warmup: {clientFiles: ['./index.web.tsx']},
    },
  });
  return vite.listen();
}
