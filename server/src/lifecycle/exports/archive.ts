import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Archiver } from 'archiver';
import type { Context } from '../../context.js';
import type { Database, Sql } from '../../db/query.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import {
  createFileDirectory,
  getFileDirectory,
  getFilePath,
  openIfExists,
  removeFileDirectory,
} from '../../platform/index.js';
import {
  BYTE_ORDER_MARK,
  formatCsvRows,
  escapeSpreadsheetText,
} from './csv.js';
import * as repository from './exports.repository.js';
import type { ExportContent } from './exports.schemas.js';
import { formatListCell } from './listCell.js';

interface ArchiveEntry {
  name: string;
  sourcePath: string;
  isCompressible: boolean;
}

function formatCell(cell: unknown): unknown {
  return Array.isArray(cell)
    ? escapeSpreadsheetText(formatListCell(cell.map(String)))
    : cell;
}

async function* generateCsv(db: Database, query: Sql): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of repository.readCellBatches(db, query)) {
    yield formatCsvRows(rows.map(row => row.map(formatCell)));
  }
}

/** Writes the CSV files to disk, so that a slow download does not hold a database connection. */
function queueEntries(
  context: Context,
  { tables, fileIds, timeZone }: ExportContent,
  output: { directory: string; queue: Writable; signal: AbortSignal },
): Promise<void> {
  const { directory, queue, signal } = output;
  const queries = { ...tables, files: repository.buildFileTable(fileIds) };
  return runInTransaction(context, async ({ db }) => {
    await repository.startSnapshot(db, timeZone);
    for (const [tableName, query] of Object.entries(queries)) {
      const name = `${tableName}.csv`;
      const sourcePath = join(directory, name);
      await pipeline(generateCsv(db, query), createWriteStream(sourcePath), {
        signal,
      });
      queue.write({ name, sourcePath, isCompressible: true });
    }
    for (const file of await repository.listFiles(db, fileIds)) {
      const sourcePath = getFilePath(context, file.id, 'original');
      queue.write({ name: file.path, sourcePath, isCompressible: false });
    }
    queue.end();
  });
}

async function appendEntries(
  archive: Archiver,
  entries: AsyncIterable<ArchiveEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, sourcePath, isCompressible } of entries) {
    // A user can delete a file after the snapshot has listed it and before it is streamed.
    const file = await openIfExists(sourcePath);
    if (file) {
      const content = file.createReadStream();
      archive.append(content, { name, store: !isCompressible });
      await once(archive, 'entry', { signal }).finally(() => content.destroy());
    }
  }
}

async function fillArchive(
  context: Context,
  content: ExportContent,
  archive: Archiver,
  signal: AbortSignal,
): Promise<void> {
  // The directory is inside FILE_DIRECTORY, so removeOrphanedFileContent deletes it after a crash.
  const directoryId = randomUUID();
  const directory = getFileDirectory(context, directoryId);
  const queue = new PassThrough({ objectMode: true });
  await createFileDirectory(context, directoryId);
  try {
    await Promise.all([
      queueEntries(context, content, { directory, queue, signal }),
      appendEntries(archive, queue, signal),
    ]);
  } finally {
    await removeFileDirectory(context, directoryId);
  }
}

/** Returns a ZIP stream of `content`. Destroying the stream stops the work. */
export async function createArchiveStream(
  context: Context,
  content: ExportContent,
): Promise<Readable> {
  // Loaded on first use, to keep it out of an idle server's memory.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  const output = archive.pipe(new PassThrough());
  const controller = new AbortController();
  output.once('close', () => controller.abort());
  archive.on('error', error => output.destroy(error));
  fillArchive(context, content, archive, controller.signal)
    .then(() => archive.finalize())
    .catch((error: Error) => output.destroy(error));
  return output;
}
