import {resolve} from 'node:path';
import {defineConfig, mergeConfig} from 'vite';
import appConfig from '../app/vite.config.mjs';

// The app's own build, begun from the entry that hands in the stand-ins.
export default defineConfig(env =>
  mergeConfig(appConfig(env), {
    root: resolve(import.meta.dirname, 'app'),
    publicDir: resolve(import.meta.dirname, '../app/public'),
  }),
);
