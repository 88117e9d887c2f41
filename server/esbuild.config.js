import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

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
  external: Object.keys(dependencies).filter(name => name !== '@ninefold/core'),
});
