import { readFile, stat } from 'node:fs/promises';
import { FileTooLargeError } from '../recordLimits.js';
import { MAX_IMPORT_FILE_SIZE } from '../limits.js';
import { parseFile } from './parseFile.js';
import type { ParsedFile, ParseRequest } from './types.js';

/** The size limit does not apply to Cuspline's export, most of which can be attachments. */
export async function parseStoredFile(
  path: string,
  request: ParseRequest,
): Promise<ParsedFile> {
  if (request.contentType === 'application/zip') {
    const { readExportedList } = await import('./archives.js');
    const list = await readExportedList(path, request.kind);
    if (list) {
      return parseFile(list, { ...request, contentType: 'text/plain' });
    }
  }
  const { size } = await stat(path);
  if (size > MAX_IMPORT_FILE_SIZE) {
    throw new FileTooLargeError(MAX_IMPORT_FILE_SIZE);
  }
  return parseFile(await readFile(path), request);
}
