import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {WorkerOptions} from '../../server/src/jobs/worker';
import {freePort} from '../freePort';
import {bundleCopies} from './bundleCopies';

let bundled: Promise<string> | undefined;

/** A copy of the server in a process of its own. */
export interface Copy {
  url: string;
  process: ChildProcess;
  /** Resolves to the exit code. */
  end(signal?: NodeJS.Signals): Promise<number | null>;
  peakBytes(): Promise<number>;
}

export async function isHealthy({url}: {url: string}): Promise<boolean> {
  const response = await fetch(`${url}/healthz`).catch(() => null);
  await response?.body?.cancel();
  return response?.ok ?? false;
}

/** Resolves once it is healthy. Without `worker`, it is the production entry that runs. */
export async function startCopy(
  env: Record<string, string>,
  worker?: WorkerOptions,
  port?: string,
): Promise<Copy> {
  const PORT = port ?? String(await freePort());
  bundled ??= bundleCopies();
  const entry = join(await bundled, worker ? 'copyMain.js' : 'main.js');
  const child = fork(entry, [JSON.stringify(worker ?? {})], {
    env: {...env, PORT},
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${PORT}`;
  while (!(await isHealthy({url}))) {
    if (child.exitCode !== null) {
      throw new Error('A copy of the server did not start');
    }
    await sleep(50);
  }
  return {
    url,
    process: child,
    async end(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
    async peakBytes() {
      child.send('peak');
      const [bytes] = await once(child, 'message');
      return bytes;
    },
  };
}
