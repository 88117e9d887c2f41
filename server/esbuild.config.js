import {build} from 'esbuild';

await build({
  entryPoints: {
    main: 'src/main.ts',
    heicThread: 'src/media/photos/heicThread.js',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // core is TypeScript source, so it is the one package that is bundled.
  packages: 'external',
  alias: {'@ninefold/core': '../core/src/index.ts'},
});
