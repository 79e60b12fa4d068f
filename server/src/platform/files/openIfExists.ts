import { open, type FileHandle } from 'node:fs/promises';
import { ignoreMissingPath } from './ignoreMissingPath.js';

export function openIfExists(path: string): Promise<FileHandle | undefined> {
  return open(path).catch(ignoreMissingPath);
}
