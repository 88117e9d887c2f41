import {randomBytes} from 'node:crypto';
import {join} from 'node:path';
import {SavedState} from './stand-ins/network/savedState';

interface Installation {
  database: string;
  secretKey: string;
}

/** Each data folder has a database of its own, so two checkouts never share one. */
export function openInstallation(dataDir: string): Installation {
  const saved = new SavedState(join(dataDir, 'installation.json'), {
    database: `ninefold_dev_${randomBytes(4).toString('hex')}`,
    secretKey: randomBytes(32).toString('hex'),
  });
  saved.flush();
  return saved.data;
}
