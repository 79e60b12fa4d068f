// The entry point of the parser process. Its arguments are a file path and a ParseRequest as JSON.
import { HttpError } from '../../../http/errors.js';
import { splitIntoBatches } from '../batches.js';
import { parseStoredFile } from './parseStoredFile.js';
import type { ParsedRow, ParseOutcome, ParseRequest } from './types.js';

function writeLine(value: ParseOutcome | ParsedRow[]): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

const [path = '', requestJson = ''] = process.argv.slice(2);

try {
  const request = JSON.parse(requestJson) as ParseRequest;
  const { rows, ...summary } = await parseStoredFile(path, request);
  writeLine({ request, ...summary });
  for (const batch of splitIntoBatches(rows)) {
    writeLine(batch);
  }
} catch (error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  const { status, code, message, extensions } = error;
  writeLine({ refusal: { status, code, message, extensions } });
}
