import type { ImportKind, Layout } from '../imports.schemas.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits.js';
import { getCellText, getNumericText, hasContent } from './cells.js';
import { findHeader } from './headers.js';
import { NoRowsError, TooManyRowsError } from './refusals.js';
import type { Cell, ParseRequest, Sheet, SheetRow } from './types.js';

const MAX_LABEL_LENGTH = 60;
// Matches a phone number or a year, which a column name does not contain.
const DATA_VALUE = /\d{4}/;

export interface Table {
  sheetIndex: number;
  /** Empty when the table has no header. */
  header: Cell[];
  rows: SheetRow[];
}

function findBestSheetIndex(sheets: Sheet[], kind: ImportKind): number {
  const fieldCounts = sheets.map(
    ({ rows }) => findHeader(rows, kind).fieldCount,
  );
  return fieldCounts.indexOf(Math.max(...fieldCounts));
}

/** A printed report repeats its header on each page. */
function isRepeatedHeader(cells: Cell[], header: Cell[]): boolean {
  return (
    header.length > 0 && header.every((cell, index) => cell === cells[index])
  );
}

export function findTable(
  sheets: Sheet[],
  { kind, options }: ParseRequest,
): Table {
  const sheetIndex = options.sheetIndex ?? findBestSheetIndex(sheets, kind);
  const sheetRows = sheets[sheetIndex]?.rows ?? [];
  const { rowIndex, fieldCount } = findHeader(sheetRows, kind);
  const firstCells = sheetRows[rowIndex]?.cells ?? [];
  const hasHeader =
    options.hasHeader ??
    (fieldCount > 0 ||
      !firstCells.some(cell => DATA_VALUE.test(getNumericText(cell))));
  const header = hasHeader ? firstCells : [];
  // Without a header, a title row cannot be distinguished from a row that has only a name.
  const rows = hasHeader ? sheetRows.slice(rowIndex + 1) : sheetRows;
  if (rows.length === 0) {
    throw new NoRowsError();
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new TooManyRowsError();
  }
  return {
    sheetIndex,
    header,
    rows: rows.filter(({ cells }) => !isRepeatedHeader(cells, header)),
  };
}

function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26
    ? letter
    : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function getLabel(cell: Cell | undefined): string {
  return getCellText(cell).slice(0, MAX_LABEL_LENGTH);
}

export function describeColumns({ header, rows }: Table): Layout['columns'] {
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(hasContent) + 1),
    header.findLastIndex(hasContent) + 1,
  );
  const length = Math.min(columnCount, MAX_COLUMN_COUNT);
  return Array.from({ length }, (_, index) => ({
    name: getLabel(header[index]) || getColumnLetters(index),
    example: getLabel(
      rows.find(({ cells }) => hasContent(cells[index] ?? ''))?.cells[index],
    ),
  }));
}
