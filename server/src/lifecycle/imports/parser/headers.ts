import type { Field, ImportKind } from '../imports.schemas.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from '../limits.js';
import { getNumericText, hasContent } from './cells.js';
import { COLUMN_NAMES } from './columnNames.js';
import { foldText } from '../../../shared/foldText.js';
import type { Cell, SheetRow } from './types.js';

const MAX_HEADER_LENGTH = 80;
const ARABIC_ARTICLE = /(?<!\p{L})ال/gu;
// Matches a unit or a format in a column name, as in "Price (EGP)".
const REMARK = /[([].*[)\]]/;
// Stop words, which are removed from a column's key, as in "Patient's mobile number".
const FILLER_PREFIX = /^(patients?|client|customer|(numero|num|no|n)(de)?|رقم)/;
const FILLER_SUFFIX = /(number|num|no|(du)?patient|مريض|عميل)?1?$/;

interface RecognisedColumn {
  columnIndex: number;
  field: Field;
  /** The lowest rank is the best column for the field. */
  rank: number;
}

function getHeaderKey(text: string): string {
  return foldText(text)
    .replace(ARABIC_ARTICLE, '')
    .replace(/[^\p{L}\d]/gu, '');
}

function indexColumnNames(kind: ImportKind) {
  return new Map(
    Object.entries(COLUMN_NAMES[kind]).flatMap(([field, names]) =>
      names
        .split(',')
        .map((name, rank) => [
          getHeaderKey(name),
          { field: field as Field, rank },
        ]),
    ),
  );
}

const FIELDS_BY_KEY = {
  patients: indexColumnNames('patients'),
  products: indexColumnNames('products'),
};

function listHeaderKeys(cell: Cell): string[] {
  const text = getNumericText(String(cell).slice(0, MAX_HEADER_LENGTH));
  return [text, text.replace(REMARK, '')]
    .map(getHeaderKey)
    .flatMap(key => [key, key.replace(FILLER_SUFFIX, '')])
    .flatMap(key => [key, key.replace(FILLER_PREFIX, '')]);
}

export function recogniseColumns(
  cells: Cell[],
  kind: ImportKind,
): RecognisedColumn[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, columnIndex) => {
    const match = listHeaderKeys(cell)
      .map(key => FIELDS_BY_KEY[kind].get(key))
      .find(Boolean);
    return match ? { ...match, columnIndex } : [];
  });
}

function countValues({ cells }: SheetRow): number {
  return cells.filter(hasContent).length;
}

/**
 * Finds the row that names the most fields. When no row names one, `fieldCount`
 * is 0 and the table starts after the titles, which have a single value.
 */
export function findHeader(
  rows: SheetRow[],
  kind: ImportKind,
): { rowIndex: number; fieldCount: number } {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, rowIndex) => ({
      rowIndex,
      valueCount: countValues(row),
      fieldCount: new Set(
        recogniseColumns(row.cells, kind).map(column => column.field),
      ).size,
    }));
  const [best] = candidates
    .filter(candidate => candidate.fieldCount > 0)
    .sort((a, b) => b.fieldCount - a.fieldCount || b.valueCount - a.valueCount);
  return (
    best ??
    candidates.find(candidate => candidate.valueCount > 1) ?? {
      rowIndex: 0,
      fieldCount: 0,
    }
  );
}
