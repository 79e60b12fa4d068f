import { newProductSchema } from '../recordLimits.js';
import { foldText } from '../../../shared/foldText.js';
import type { Field, Mapping } from '../imports.schemas.js';
import { checkLimits, getCellText, parseIdentifier } from './cells.js';
import { generateSku } from './generateSku.js';
import { parseAmount, parseCount } from './numbers.js';
import { RowReader } from './RowReader.js';
import type { ParsedValues, SheetRow, ValueFormat } from './types.js';

const OPTION_FIELDS: Field[] = ['option1', 'option2', 'option3'];
/** A shop export gives these only in the first row of a handle. */
const SHARED_FIELDS: Field[] = ['name', 'category'];
/** A later row of a handle that has none of these only adds a photo. */
const VARIANT_FIELDS: Field[] = ['sku', 'price', 'stock', ...OPTION_FIELDS];
// Shopify's option value for a product without variants.
const DEFAULT_OPTION = 'Default Title';
const PARENT_CATEGORIES = /^.* > /;

/** Copies the shared values of each handle to its variants, and drops the rows that are not variants. */
export function completeVariantRows(
  rows: SheetRow[],
  mapping: Mapping,
): SheetRow[] {
  if (mapping.handle === undefined) {
    return rows;
  }
  const sharedIndexes = SHARED_FIELDS.flatMap(field => mapping[field] ?? []);
  const firstRowsByHandle = new Map<string, SheetRow>();
  return rows.flatMap(row => {
    const reader = new RowReader(row.cells, mapping);
    const handle = foldText(getCellText(reader.getCell('handle')));
    const firstRow = handle && firstRowsByHandle.get(handle);
    if (!firstRow) {
      firstRowsByHandle.set(handle, row);
      return row;
    }
    if (VARIANT_FIELDS.every(field => reader.getCell(field) === undefined)) {
      return [];
    }
    const cells = [...row.cells];
    for (const index of sharedIndexes) {
      cells[index] = getCellText(cells[index]) || (firstRow.cells[index] ?? '');
    }
    return { ...row, cells };
  });
}

/** Appends a variant's options, as in "Nitrile gloves (M, Blue)". */
function readProductName(row: RowReader): string | undefined {
  const options = OPTION_FIELDS.flatMap(
    field => row.readOptional(field, getCellText) ?? [],
  ).filter(option => option !== DEFAULT_OPTION);
  const suffix = options.length > 0 ? ` (${options.join(', ')})` : '';
  return row.readOptional('name', cell =>
    checkLimits(getCellText(cell) + suffix, newProductSchema.shape.name),
  );
}

function readSku(
  row: RowReader,
  name: string | undefined,
  { generatesSkus }: ValueFormat,
): string | undefined {
  if (row.getCell('sku') !== undefined) {
    return row.readOptional('sku', cell =>
      parseIdentifier(cell, newProductSchema.shape.sku),
    );
  }
  if (generatesSkus && name) {
    return generateSku(name);
  }
  const field = generatesSkus ? 'name' : 'sku';
  row.reportProblem(field, `missing_${field}`);
  return undefined;
}

/** A shop export gives the path of a category, as in "Supplies > Gloves". */
function readCategory(
  row: RowReader,
  { isCusplineExport }: ValueFormat,
): string | undefined {
  return row.readOptional('category', cell => {
    const text = getCellText(cell);
    return checkLimits(
      isCusplineExport ? text : text.replace(PARENT_CATEGORIES, ''),
      newProductSchema.shape.category,
    );
  });
}

export function readProduct(
  row: RowReader,
  format: ValueFormat,
): ParsedValues['products'] | undefined {
  const name = readProductName(row);
  const sku = readSku(row, name, format);
  if (!sku) {
    return undefined;
  }
  return {
    sku,
    name,
    price: row.readOptional('price', cell => parseAmount(cell, format)),
    stock: row.readOptional('stock', cell => parseCount(cell, format)),
    lowStockThreshold: row.readOptional('lowStockThreshold', cell =>
      parseCount(cell, format),
    ),
    category: readCategory(row, format),
  };
}
