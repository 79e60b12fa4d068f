import type { MemberContext } from '../../src/context.js';
import { requireFound } from '../../src/http/errors.js';
import { findProductBySku } from '../../src/partners/products/products.repository.js';
import { createProduct } from '../../src/partners/products/products.service.js';
import { storeDemoImage } from './files.js';
import { drawProduct, type ProductShape } from './productDrawings.js';

type DemoProduct = [
  name: string,
  price: string,
  stock: number,
  shape: ProductShape,
  color: string,
];

const PRODUCTS = {
  'ALG-450': ['Alginate, fast set, 450 g', '310', 64, 'pouch', '#d9629b'],
  'BND-005': ['Bonding agent, 5 ml', '1150', 6, 'bottle', '#e8833a'],
  'CMP-A2': ['Composite A2, 4 g syringe', '780', 52, 'syringe', '#23a2a4'],
  'CMP-A3': ['Composite A3, 4 g syringe', '780', 27, 'syringe', '#c79a3b'],
  'COT-1000': ['Cotton rolls, box of 1,000', '195', 140, 'box', '#4aa86b'],
  'BUR-FG5': ['Diamond burs, set of 5', '240', 85, 'burs', '#3f7fd9'],
  'MSK-050': ['Face masks, box of 50', '95', 320, 'mask', '#56b4dc'],
  'GLV-M': ['Nitrile gloves M, box of 100', '260', 410, 'glove', '#6a6fdb'],
  'NTI-025': ['Rotary files, 25 mm', '890', 0, 'files', '#d9534f'],
  'STR-200': ['أكياس تعقيم، علبة 200 كيس', '340', 73, 'box', '#3f7fd9'],
} satisfies Record<string, DemoProduct>;

export type DemoSku = keyof typeof PRODUCTS;

const CATEGORIES: Record<ProductShape, string> = {
  bottle: 'Restorative',
  syringe: 'Restorative',
  pouch: 'Impression',
  burs: 'Instruments',
  files: 'Instruments',
  box: 'Disposables',
  glove: 'Disposables',
  mask: 'Disposables',
};

export async function seedProducts(store: MemberContext): Promise<void> {
  for (const [sku, product] of Object.entries(PRODUCTS)) {
    const [name, price, stock, shape, color] = product;
    const photo = await storeDemoImage(
      store,
      { organisationId: store.organisation.id },
      { name: `${sku}.jpg`, svg: drawProduct(shape, color) },
    );
    await createProduct(store, {
      sku,
      name,
      category: CATEGORIES[shape],
      price,
      stock,
      photoFileId: photo.id,
    });
  }
}

export async function getDemoProductId(
  { db, organisation }: MemberContext,
  sku: string,
): Promise<string> {
  const product = await findProductBySku(db, organisation.id, sku);
  return requireFound(product, `product ${sku}`).id;
}
