// Verifies what check-native.sh wrote to build/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const libraries = Object.values(
  readJson('build/autolinking.json').dependencies,
);

for (const platform of ['android', 'ios']) {
  const unlinkedNames = libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
  assert.deepEqual(
    unlinkedNames,
    [],
    `libraries are not autolinked on ${platform}: ${unlinkedNames}`,
  );

  const { sources } = readJson(`build/${platform}/index.bundle.map`);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(path.relative('.', source)),
  );
  assert.deepEqual(
    developmentSources,
    [],
    `the ${platform} bundle holds development code: ${developmentSources}`,
  );

  const { size } = statSync(`build/${platform}/index.hbc`);
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `the ${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
  );

  console.log(
    `${platform}: ${libraries.length} libraries linked, ${sources.length} modules, ${size} bytes of bytecode`,
  );
}
