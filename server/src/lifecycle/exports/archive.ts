import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Archiver } from 'archiver';
import type { Context } from '../../context.js';
import type { Database, Sql } from '../../db/query.js';
import { runInLongTransaction } from '../../db/runInTransaction.js';
import {
  assertDirectoryBound,
  createTemporaryDirectory,
  getFilePath,
  openIfExists,
  removeDirectory,
} from '../../platform/index.js';
import {
  BYTE_ORDER_MARK,
  escapeSpreadsheetText,
  formatCsvRows,
} from './csv.js';
import * as repository from './exports.repository.js';
import type { ExportContent } from './exports.schemas.js';
import { formatListCell } from './listCell.js';

// An empty list of allergies is the patient's answer. Any other empty list only means that nothing is recorded.
const ANSWERED_LIST_COLUMN = 'allergies';

interface ArchiveEntry {
  name: string;
  sourcePath: string;
  isCompressible: boolean;
}

function formatCell(cell: unknown, columnName: unknown): unknown {
  if (!Array.isArray(cell)) {
    return cell;
  }
  return cell.length > 0 || columnName === ANSWERED_LIST_COLUMN
    ? escapeSpreadsheetText(formatListCell(cell.map(String)))
    : '';
}

async function* generateCsv(db: Database, query: Sql): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  let columnNames: unknown[] | undefined;
  for await (const rows of repository.readCellBatches(db, query)) {
    columnNames ??= rows[0];
    yield formatCsvRows(
      rows.map(row =>
        row.map((cell, index) => formatCell(cell, columnNames?.[index])),
      ),
    );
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
  return runInLongTransaction(context, async ({ db }) => {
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

/** Returns the names of the entries whose content is missing. */
async function appendEntries(
  archive: Archiver,
  entries: AsyncIterable<ArchiveEntry>,
  signal: AbortSignal,
): Promise<string[]> {
  const missingNames: string[] = [];
  for await (const { name, sourcePath, isCompressible } of entries) {
    const file = await openIfExists(sourcePath);
    if (file) {
      const content = file.createReadStream();
      archive.append(content, { name, store: !isCompressible });
      await once(archive, 'entry', { signal }).finally(() => content.destroy());
    } else {
      missingNames.push(name);
    }
  }
  return missingNames;
}

async function fillArchive(
  context: Context,
  content: ExportContent,
  {
    archive,
    directory,
    signal,
  }: { archive: Archiver; directory: string; signal: AbortSignal },
): Promise<void> {
  const queue = new PassThrough({ objectMode: true });
  const [, missingNames] = await Promise.all([
    queueEntries(context, content, { directory, queue, signal }),
    appendEntries(archive, queue, signal),
  ]);
  if (missingNames.length > 0) {
    // Fails the download if the directory was unmounted after its start.
    await assertDirectoryBound(context);
    const rows = ['path', ...missingNames].map(name => [
      escapeSpreadsheetText(name),
    ]);
    archive.append(BYTE_ORDER_MARK + formatCsvRows(rows), {
      name: 'missing_files.csv',
    });
  }
}

/** Returns a ZIP stream of `content`. Destroying the stream stops the work. */
export async function createArchiveStream(
  context: Context,
  content: ExportContent,
): Promise<Readable> {
  // Loaded on first use, to keep it out of an idle server's memory.
  const { ZipArchive } = await import('archiver');
  const directory = await createTemporaryDirectory(context);
  const archive = new ZipArchive();
  const output = archive.pipe(new PassThrough());
  const controller = new AbortController();
  output.once('close', () => controller.abort());
  archive.on('error', error => output.destroy(error));
  fillArchive(context, content, {
    archive,
    directory,
    signal: controller.signal,
  })
    .finally(() => removeDirectory(directory))
    .then(() => archive.finalize())
    .catch((error: Error) => output.destroy(error));
  return output;
}
