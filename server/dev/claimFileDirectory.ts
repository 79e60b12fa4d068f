import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Context } from '../src/context.js';
import {
  bindFileDirectory,
  readDirectoryId,
  writeDirectoryId,
} from '../src/platform/files/directoryBinding.service.js';
import { getStoragePath } from '../src/platform/files/fileStorage.js';

const MARKER_NAME = 'development';

/**
 * Binds the file directory to the development database again after either was deleted. A directory
 * that a production server has bound has no marker, and is left as it is.
 */
export async function claimFileDirectory(context: Context): Promise<void> {
  const markerPath = getStoragePath(context, MARKER_NAME);
  if (existsSync(markerPath) || !(await readDirectoryId(context))) {
    await writeDirectoryId(context);
    await writeFile(markerPath, '');
  }
  await bindFileDirectory(context);
}
