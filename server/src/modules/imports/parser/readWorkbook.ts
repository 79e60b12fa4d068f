import readXlsxFile from 'read-excel-file/node';
import { Open } from 'unzipper-esm';
import { MAX_UNPACKED_SIZE } from '../limits.js';
import { hasContent } from './cells.js';
import { ContentTooLargeError, UnreadableFileError } from './refusals.js';
import type { Cell, Sheet } from './types.js';

function refuseUnreadableFile(): never {
  throw new UnreadableFileError();
}

/** Counts the bytes as they are unpacked, because the sizes that an archive declares can be false. */
async function exceedsUnpackedSize(content: Buffer): Promise<boolean> {
  const { files } = await Open.buffer(content);
  let size = 0;
  for (const file of files) {
    for await (const chunk of file.stream() as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > MAX_UNPACKED_SIZE) {
        return true;
      }
    }
  }
  return false;
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' && Number.isFinite(value)
    ? value
    : String(value ?? '');
}

/** Returns the sheets that have rows. */
export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  if (await exceedsUnpackedSize(content).catch(refuseUnreadableFile)) {
    throw new ContentTooLargeError(
      `the workbook must unpack to at most ${MAX_UNPACKED_SIZE} bytes`,
    );
  }
  const sheets = await readXlsxFile(content, { trim: false }).catch(
    refuseUnreadableFile,
  );
  return sheets
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(convertCell);
        return cells.some(hasContent) ? { rowNumber: index + 1, cells } : [];
      }),
    }))
    .filter(sheet => sheet.rows.length > 0);
}
