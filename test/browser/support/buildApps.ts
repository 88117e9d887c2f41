import {rm} from 'node:fs/promises';
import {buildBrowserApp} from '../../../dev/browser';

export default async function buildApps() {
  const [production, dev] = await Promise.all([
    buildBrowserApp('production'),
    buildBrowserApp('dev'),
  ]);
  process.env.BUILT_APPS = JSON.stringify({production, dev});
  return () =>
    Promise.all([production, dev].map(folder => rm(folder, {recursive: true})));
}
