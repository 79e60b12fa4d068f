import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  saveImportedProducts,
} from '../../partners/index.js';
import { BATCH_SIZE, mapInBatches } from './batches.js';
import { createBatchWriter } from './batchWriter.js';
import type { ImportedProduct, Layout } from './imports.schemas.js';
import { listProductsAfterSku } from './matching.repository.js';
import { generateSku } from './parser/generateSku.js';
import type {
  CellProblem,
  ParsedFile,
  ParsedRow,
  ParsedValues,
} from './parser/types.js';
import {
  listValues,
  type ImportPlan,
  type OrganisationContext,
  type PlannedRow,
  type SaveContext,
} from './plan.js';

type ProductChanges = ParsedValues['products'];

interface Catalogue {
  productsBySku: Map<string, ImportedProduct>;
  productsByUnpaddedSku: Map<string, ImportedProduct>;
  /** Lets a row with a generated SKU find the product of the same name. */
  skusByGeneratedSku: Map<string, string>;
  /** Includes the SKUs of the earlier rows. */
  lowerCaseSkus: Set<string>;
}

async function loadCatalogue(
  { db, organisation }: OrganisationContext,
  { generatesSkus }: Layout,
): Promise<Catalogue> {
  const productsBySku = new Map<string, ImportedProduct>();
  const productsByUnpaddedSku = new Map<string, ImportedProduct>();
  const skusByGeneratedSku = new Map<string, string>();
  const lowerCaseSkus = new Set<string>();
  let afterSku: string | undefined = '';
  while (afterSku !== undefined) {
    const products = await listProductsAfterSku(
      db,
      organisation.id,
      afterSku,
      BATCH_SIZE,
    );
    for (const product of products) {
      productsBySku.set(product.sku, product);
      lowerCaseSkus.add(product.sku.toLowerCase());
      if (generatesSkus) {
        skusByGeneratedSku.set(generateSku(product.name), product.sku);
      }
      if (/^0\d+$/.test(product.sku)) {
        productsByUnpaddedSku.set(product.sku.replace(/^0+/, ''), product);
      }
    }
    afterSku = products.at(-1)?.sku;
  }
  return {
    productsBySku,
    productsByUnpaddedSku,
    skusByGeneratedSku,
    lowerCaseSkus,
  };
}

function planNewProduct(
  { rowNumber, problems }: ParsedRow,
  changes: ProductChanges,
): PlannedRow<ImportedProduct> {
  const { name, price } = changes;
  if (name && price) {
    const defaults = {
      stock: 0,
      lowStockThreshold: DEFAULT_LOW_STOCK_THRESHOLD,
    };
    const values = { ...defaults, ...changes, name, price };
    return { rowNumber, problems, record: { isNew: true, values } };
  }
  const field = name ? 'price' : 'name';
  const cause: CellProblem = problems.find(
    problem => problem.field === field,
  ) ?? {
    field,
    code: `missing_${field}`,
  };
  return { rowNumber, problems: [cause] };
}

function matchRow(
  row: ParsedRow<'products'>,
  catalogue: Catalogue,
  earlierSkus: Set<string>,
): PlannedRow<ImportedProduct> {
  const { rowNumber, values: changes, problems } = row;
  if (!changes) {
    return { rowNumber, problems };
  }
  const { sku, name } = changes;
  const skuCell = { field: 'sku', value: sku } as const;
  if (earlierSkus.has(sku)) {
    return { rowNumber, problems: [{ ...skuCell, code: 'duplicate_row' }] };
  }
  earlierSkus.add(sku);

  const product = catalogue.productsBySku.get(sku);
  if (product) {
    const values = { ...product, ...changes };
    return { rowNumber, problems, record: { isNew: false, values } };
  }
  // A spreadsheet turns 00417 into 417, which would add the product a second time.
  const paddedProduct = catalogue.productsByUnpaddedSku.get(sku);
  if (paddedProduct && (name ?? paddedProduct.name) === paddedProduct.name) {
    return { rowNumber, problems: [{ ...skuCell, code: 'sku_zeros_lost' }] };
  }
  if (catalogue.lowerCaseSkus.has(sku.toLowerCase())) {
    return { rowNumber, problems: [{ ...skuCell, code: 'sku_case_differs' }] };
  }
  catalogue.lowerCaseSkus.add(sku.toLowerCase());
  return planNewProduct(row, changes);
}

function resolveGeneratedSku(
  row: ParsedRow<'products'>,
  { skusByGeneratedSku }: Catalogue,
): ParsedRow<'products'> {
  const sku = row.values && skusByGeneratedSku.get(row.values.sku);
  return sku ? { ...row, values: { ...row.values, sku } } : row;
}

async function saveProducts(
  context: SaveContext,
  newProducts: ImportedProduct[],
  changes: ProductChanges[],
): Promise<void> {
  const writeInBatches = createBatchWriter(
    context,
    newProducts.length + changes.length,
  );
  await saveImportedProducts(context, newProducts, changes, writeInBatches);
}

export async function planProductImport(
  context: OrganisationContext,
  file: ParsedFile<'products'>,
): Promise<ImportPlan> {
  const catalogue = await loadCatalogue(context, file.layout);
  const parsedRows = await mapInBatches(file.rows, row =>
    resolveGeneratedSku(row, catalogue),
  );
  const earlierSkus = new Set<string>();
  const rows = await mapInBatches(parsedRows, row =>
    matchRow(row, catalogue, earlierSkus),
  );
  // Writes only the values that the file contains, so that a concurrent order's change to the stock is not overwritten.
  const changes = parsedRows.flatMap(({ values }, index) =>
    values && rows[index]?.record?.isNew === false ? values : [],
  );
  return {
    layout: file.layout,
    rows,
    saveRows: saveContext =>
      saveProducts(saveContext, listValues(rows, { isNew: true }), changes),
  };
}
