import {mkdir, rename, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {build} from 'esbuild';

const SERVER_DIR = resolve(import.meta.dirname, '../../server');

/**
 * Bundles both entries as the release does, so that a copy starts quickly and its memory
 * holds no TypeScript loader. Gives their folder, which lies as deep as the release's.
 */
export async function bundleCopies(): Promise<string> {
  const outdir = join(SERVER_DIR, '.data');
  const {outputFiles} = await build({
    entryPoints: {
      main: join(SERVER_DIR, 'src/main.ts'),
      copyMain: join(import.meta.dirname, 'copyMain.ts'),
    },
    outdir,
    bundle: true,
    write: false,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: {'@ninefold/core': join(SERVER_DIR, '../core/src/index.ts')},
  });
  await mkdir(outdir, {recursive: true});
  for (const {path, contents} of outputFiles) {
    // Another test file may be starting a copy from the same path.
    await writeFile(`${path}.${process.pid}`, contents);
    await rename(`${path}.${process.pid}`, path);
  }
  return outdir;
}
