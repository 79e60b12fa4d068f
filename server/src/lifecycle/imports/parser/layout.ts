import { RECORD_ID_COLUMN } from '../../../db/exportColumns.js';
import { InvalidFieldError } from '../../../http/errors.js';
import type { Field, ImportKind, Layout, Mapping } from '../imports.schemas.js';
import { inferDateOrder } from './dates.js';
import { proposeMapping } from './mapping.js';
import { inferDecimalSeparator } from './numbers.js';
import { NAME_PARTS } from './rowValues.js';
import { describeColumns, type Table } from './table.js';
import type { Cell, ParseRequest } from './types.js';

/** One of these fields must be mapped. */
const IDENTIFYING_FIELDS: Record<ImportKind, Field[]> = {
  patients: ['name', ...NAME_PARTS],
  products: ['sku'],
};

const NUMBER_FIELDS: Field[] = [
  'balance',
  'price',
  'stock',
  'lowStockThreshold',
];

function listCells({ rows }: Table, mapping: Mapping, fields: Field[]): Cell[] {
  return fields
    .flatMap(field => mapping[field] ?? [])
    .flatMap(columnIndex => rows.map(({ cells }) => cells[columnIndex] ?? ''));
}

function assertColumnsExist(mapping: Mapping, columnCount: number): void {
  for (const [field, columnIndex] of Object.entries(mapping)) {
    if (columnIndex >= columnCount) {
      throw new InvalidFieldError(
        `mapping.${field}`,
        'invalid',
        `mapping.${field} must be less than ${columnCount}, received ${columnIndex}`,
      );
    }
  }
}

/** Combines the user's options with those inferred from the table's header and values. */
export function resolveLayout(
  table: Table,
  { kind, options, organisation, today }: ParseRequest,
): Omit<Layout, 'encoding' | 'sheetNames'> {
  const { header, rows, sheetIndex } = table;
  const columns = describeColumns(table);
  // A balance becomes an invoice, which cannot be deleted, so its column is never mapped by default.
  const { balance, ...proposedMapping } = proposeMapping(kind, header, rows);
  const mapping = options.mapping ?? proposedMapping;
  assertColumnsExist(mapping, columns.length);

  const isCusplineExport = header.includes(RECORD_ID_COLUMN);
  const dates = inferDateOrder(listCells(table, mapping, ['birthDate']), today);
  const numbers = inferDecimalSeparator(
    listCells(table, mapping, NUMBER_FIELDS),
    organisation.currency,
  );
  const dateOrder = options.dateOrder ?? dates.dateOrder;
  const decimalSeparator =
    options.decimalSeparator ??
    numbers.decimalSeparator ??
    (isCusplineExport ? 'point' : undefined);

  let blocker: Layout['blocker'];
  if (!IDENTIFYING_FIELDS[kind].some(field => field in mapping)) {
    blocker = 'missing_column';
  } else if (dates.isRequired && !dateOrder) {
    blocker = 'date_order_required';
  } else if (numbers.ambiguousNumber && !decimalSeparator) {
    blocker = 'decimal_separator_required';
  }
  return {
    blocker,
    sheetIndex,
    hasHeader: header.length > 0,
    isCusplineExport,
    columns,
    mapping,
    balanceColumnIndex: balance,
    dateOrder,
    ambiguousDate: dates.ambiguousDate,
    decimalSeparator,
    ambiguousNumber: numbers.ambiguousNumber,
  };
}
