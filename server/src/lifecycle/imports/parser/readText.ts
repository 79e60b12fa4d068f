import { isUtf8 } from 'node:buffer';
import {
  getBOMEncoding,
  legacyHookDecode,
} from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import type { Encoding, ImportKind } from '../imports.schemas.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from '../limits.js';
import { hasContent } from './cells.js';
import { findHeader } from './headers.js';
import { UnmatchedQuoteError } from './refusals.js';
import type { SheetRow } from './types.js';

const DELIMITERS = ['\t', ';', ',', '|', '؛'];
const REPLACEMENT_CHARACTER = '\uFFFD';

interface TextRow extends SheetRow {
  hasUnmatchedQuote: boolean;
}

function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): TextRow[] {
  const rows: TextRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before it reports the first row.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (cells.some(hasContent)) {
        rows.push({ rowNumber, cells, hasUnmatchedQuote: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/**
 * Selects the delimiter that yields the most known column names, then the one that gives the most rows
 * the header's column count. Papa's detection uses only column counts, and fails on titles and decimal
 * commas.
 */
function findDialect(text: string, kind: ImportKind) {
  const dialects = DELIMITERS.map(delimiter => {
    const rows = splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const { rowIndex, fieldCount } = findHeader(rows, kind);
    const [, ...laterCells] = rows[rowIndex]?.cells ?? [];
    const isSplit = laterCells.length > 0;
    return {
      delimiter,
      fieldCount,
      alignedRowCount: rows.filter(
        ({ cells }) => isSplit && cells.length === laterCells.length + 1,
      ).length,
      isPadded: isSplit && laterCells.every(cell => /^ /.test(String(cell))),
    };
  });
  return dialects.reduce((best, dialect) =>
    (dialect.fieldCount - best.fieldCount ||
      dialect.alignedRowCount - best.alignedRowCount) > 0
      ? dialect
      : best,
  );
}

export function hasByteOrderMark(content: Buffer): boolean {
  return getBOMEncoding(content) !== null;
}

/** Returns undefined when `content` is not valid in `encoding`. A byte order mark overrides `encoding`. */
export function decodeText(
  content: Buffer,
  encoding: Encoding,
): string | undefined {
  const text = legacyHookDecode(content, encoding);
  // The decoder replaces each invalid sequence, but valid UTF-8 can hold that character too.
  return text.includes(REPLACEMENT_CHARACTER) && !isUtf8(content)
    ? undefined
    : text;
}

/** Stops once the rows are certain to exceed the limit. */
export function readTextRows(text: string, kind: ImportKind): SheetRow[] {
  const lines = text.replace(/\r\n?/g, '\n');
  const { delimiter, isPadded } = findDialect(lines, kind);
  // A quotation mark opens a quoted value only directly after the delimiter.
  const unpaddedLines = isPadded
    ? lines.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : lines;
  const rows = splitRows(
    unpaddedLines,
    delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  // An unterminated quoted value consumes the following rows, so the whole file is rejected.
  const malformedRow = rows.find(row => row.hasUnmatchedQuote);
  if (malformedRow) {
    throw new UnmatchedQuoteError(malformedRow.rowNumber);
  }
  return rows;
}
