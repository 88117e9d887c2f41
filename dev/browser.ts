import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {delimiter, join, resolve} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

export type BrowserEntry = 'production' | 'dev';

// Vite runs one build of a project at a time, so this waits for any other to end.
async function buildInTurn(cwd: string, outDir: string): Promise<void> {
  try {
    await promisify(execFile)('npx', ['vite', 'build', '--outDir', outDir], {
      cwd,
    });
  } catch (error) {
    if (!String(error).includes('Found another Vite build')) {
      throw error;
    }
    await sleep(2000 + Math.random() * 2000);
    await buildInTurn(cwd, outDir);
  }
}

/** Builds the browser app into a new folder, which the caller removes. */
export async function buildBrowserApp(entry: BrowserEntry): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'ninefold-app-'));
  await buildInTurn(
    resolve(import.meta.dirname, entry === 'dev' ? '.' : '../app'),
    folder,
  );
  return folder;
}

export function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
    name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
  );
  const onMac = ['Chromium', 'Google Chrome'].map(
    name => `/Applications/${name}.app/Contents/MacOS/${name}`,
  );
  const found =
    process.env.CHROMIUM_PATH ?? [...onPath, ...onMac].find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}
