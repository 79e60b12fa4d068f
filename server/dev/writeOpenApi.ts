import { writeFile } from 'node:fs/promises';
import { routes } from '../src/domains.js';
import { createOpenApiDocument } from '../src/http/openApi.js';

const documentText = JSON.stringify(createOpenApiDocument(routes), null, 2);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${documentText}\n`,
);
