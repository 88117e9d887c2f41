// Fails unless every dependency with native code is linked on both platforms.
import {readFileSync, readdirSync} from 'node:fs';
import app from '../app/package.json';

const linked = JSON.parse(readFileSync(process.argv[2]!, 'utf8')).dependencies;

const native = Object.keys(app.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(new URL(`../node_modules/${name}`, import.meta.url)).some(
      file => file.endsWith('.podspec'),
    ),
);
const unlinked = native.filter(
  name => !linked[name]?.platforms.ios || !linked[name]?.platforms.android,
);

if (unlinked.length > 0) {
  console.error(`Not linked on both platforms: ${unlinked.join(', ')}`);
  process.exit(1);
}
console.log(`  ${native.length} libraries are linked`);
