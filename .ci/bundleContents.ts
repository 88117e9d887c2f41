// Fails if a source map names a file in dev/, test/ or bench/.
import {readFileSync} from 'node:fs';
import {basename, dirname, relative, resolve} from 'node:path';

const repository = resolve(import.meta.dirname, '..');

for (const map of process.argv.slice(2)) {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(map, 'utf8'));
  const paths = sources.map(source =>
    relative(repository, resolve(dirname(map), source)),
  );
  const product = paths.filter(path => /^(app|core|server)\//.test(path));
  const tooling = paths.filter(path => /^(dev|test|bench)\//.test(path));

  console.log(`  ${basename(map)}: ${product.length} product files`);
  if (tooling.length > 0) {
    console.error(`It also holds ${tooling.join(', ')}`);
    process.exitCode = 1;
  }
}
