// Exports the Android and iOS bundles, and fails if either holds development or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|server(?!\/src\/shared))\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), ''));
}

// The Hermes compiler has no Linux Arm build, and the module list does not depend on it.
runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

for (const platform of ['android', 'ios']) {
  const sources = listBundledSources(platform);
  assert(
    sources.includes('/src/startApp.tsx'),
    `${platform} source map does not list /src/startApp.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
