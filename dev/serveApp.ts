import {resolve} from 'node:path';
import {createServer, type ViteDevServer} from 'vite';

/** Serves the app under /app/ with hot reload and passes the rest on, so both share one origin. */
export async function serveApp(
  host: string,
  port: number,
  apiUrl: string,
): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: resolve(import.meta.dirname, 'vite.config.mts'),
    logLevel: 'warn',
    clearScreen: false,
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
