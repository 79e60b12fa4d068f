// Writes the parts of the API client that @rtk-query/codegen-openapi does not generate.
import { writeFileSync } from 'node:fs';
import { renderConstraints } from './constraints.mjs';
import { renderPagedQueries } from './pagedQueries.mjs';
import { renderPaths } from './paths.mjs';

function writeModule(name, source) {
  writeFileSync(
    `src/services/api/${name}.ts`,
    `// Generated from server/openapi.json by "npm run generate". Do not edit.\n${source}`,
  );
}

writeModule('generatedConstraints', renderConstraints());
writeModule('generatedPages', renderPagedQueries());
writeModule('generatedPaths', renderPaths());
