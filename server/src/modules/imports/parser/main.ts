// The entry point of the parser process. Its arguments are a file path and a ParseRequest as JSON.
import { readFile } from 'node:fs/promises';
import { HttpError } from '../../../http/errors.js';
import { splitIntoBatches } from '../batches.js';
import { parseFile } from './parseFile.js';
import type { ParseRequest, ParserMessage } from './types.js';

function sendMessage(message: ParserMessage): void {
  process.stdout.write(`${JSON.stringify(message)}\n`);
}

const [path = '', requestJson = ''] = process.argv.slice(2);

try {
  const { layout, rows } = await parseFile(
    await readFile(path),
    JSON.parse(requestJson) as ParseRequest,
  );
  sendMessage({ layout });
  for (const batch of splitIntoBatches(rows)) {
    sendMessage({ rows: batch });
  }
} catch (error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  const { status, code, message, extensions } = error;
  sendMessage({ refusal: { status, code, message, extensions } });
}
