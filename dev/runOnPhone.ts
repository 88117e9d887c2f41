// Serves the phone app's dev entry with Metro, then builds and opens the app.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {ports} from './ports';

const system = process.argv[2];
const devApp = resolve(import.meta.dirname, 'app');
const options = {
  cwd: resolve(import.meta.dirname, '../app'),
  stdio: 'inherit',
  env: {
    NINEFOLD_API_URL: `http://127.0.0.1:${ports.app}`,
    // Xcode builds this entry into a debug app for a real iPhone.
    ENTRY_FILE: resolve(devApp, 'index.js'),
    ...process.env,
  },
} as const;

// A debug app asks Metro for "index", which under this root is the dev entry.
const metro = spawn(
  'react-native',
  ['start', '--projectRoot', devApp],
  options,
);
process.on('exit', () => metro.kill());

const [failed] = await once(
  spawn(
    'react-native',
    [`run-${system}`, '--no-packager', ...process.argv.slice(3)],
    options,
  ),
  'exit',
);
if (failed) {
  process.exit(failed);
}

if (system === 'android') {
  // Makes the phone's localhost this computer's, for the server and stand-ins.
  for (const port of Object.values(ports)) {
    spawn('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], options);
  }
}
