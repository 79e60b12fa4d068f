import { RECORD_ID_COLUMN } from '../../../db/exportColumns.js';
import { InvalidFieldError } from '../../../http/errors.js';
import type { Field, ImportKind, Layout, Mapping } from '../imports.schemas.js';
import { inferDateOrder } from './dates.js';
import { proposeMapping } from './mapping.js';
import { inferDecimalSeparator } from './numbers.js';
import { NAME_PARTS } from './patientRows.js';
import { describeColumns, type Table } from './table.js';
import type { Cell, ParseRequest } from './types.js';

/** The fields that a preview names when they have no column. */
const RECORD_FIELDS: Record<ImportKind, Field[]> = {
  patients: [
    'name',
    'phone',
    'birthDate',
    'fileNumber',
    'sex',
    'address',
    'nationalId',
    'note',
    'allergies',
    'conditions',
    'medications',
    'balance',
  ],
  products: ['sku', 'name', 'price', 'stock', 'lowStockThreshold', 'category'],
};

/** The fields whose columns can supply another field. */
const SUBSTITUTE_FIELDS: Partial<Record<Field, readonly Field[]>> = {
  name: NAME_PARTS,
  phone: ['otherPhone'],
  birthDate: ['birthYear', 'age'],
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

function listMissingFields(kind: ImportKind, mapping: Mapping): Field[] {
  return RECORD_FIELDS[kind].filter(field =>
    [field, ...(SUBSTITUTE_FIELDS[field] ?? [])].every(
      candidate => mapping[candidate] === undefined,
    ),
  );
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

  const { generatesSkus } = options;
  const missingFields = listMissingFields(kind, { balance, ...mapping });
  const identifyingField =
    kind === 'products' && !generatesSkus ? 'sku' : 'name';

  let blocker: Layout['blocker'];
  if (missingFields.includes(identifyingField)) {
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
    missingFields,
    generatesSkus,
    balanceColumnIndex: balance,
    dateOrder,
    ambiguousDate: dates.ambiguousDate,
    decimalSeparator,
    ambiguousNumber: numbers.ambiguousNumber,
  };
}
