import { z } from 'zod';
import type { FieldErrorCode } from '../../http/errorCodes.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { normalizeDigits } from '../../shared/digits.js';
import {
  amountInputSchema,
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';
import { collapseWhitespace } from '../../shared/text.js';

export const MAX_STOCK = 1_000_000;

const stockSchema = z.int().min(0).max(MAX_STOCK);

const categorySchema = createTextSchema(60).overwrite(collapseWhitespace);

export const productCategorySchema = z
  .object({ name: z.string() })
  .meta({ id: 'ProductCategory' });

export const productSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    sku: z.string(),
    name: z.string(),
    category: z.string().nullable(),
    price: amountSchema,
    stock: z.int(),
    lowStockThreshold: z
      .int()
      .meta({ description: 'The stock is low at this count or below.' }),
    photoFileId: idSchema.nullable(),
    version: versionSchema.meta({
      description:
        'Increases with each edit. Orders change the stock without it.',
    }),
  })
  .meta({ id: 'Product' });

/** The fields of a product that a clinic can read, which exclude the stock count. */
export const catalogueProductSchema = productSchema
  .omit({ stock: true, lowStockThreshold: true, version: true })
  .extend({ isInStock: z.boolean() })
  .meta({ id: 'CatalogueProduct' });

export const newProductSchema = z.object({
  sku: createRequiredTextSchema(64).overwrite(sku =>
    collapseWhitespace(normalizeDigits(sku)).trim(),
  ),
  name: createRequiredTextSchema(200).overwrite(collapseWhitespace),
  category: categorySchema.nullish(),
  price: amountInputSchema,
  stock: stockSchema,
  lowStockThreshold: stockSchema.optional(),
  photoFileId: idSchema.nullish(),
});

export const productChangesSchema = createChangesSchema(newProductSchema)
  .extend({
    expectedStock: z.int32().min(0).optional().meta({
      description:
        'The stock that the client last read. Required with `stock`, which is refused with 409 when the stock has changed since.',
    }),
  })
  .refine(
    ({ stock, expectedStock }) =>
      stock === undefined || expectedStock !== undefined,
    {
      path: ['expectedStock'],
      error: 'is required when stock is set',
      params: { code: 'required' satisfies FieldErrorCode },
    },
  );

export const restockSchema = z.object({ qty: z.int().min(1).max(MAX_STOCK) });

const productSearchSchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
  category: categorySchema.optional(),
});

export const productQuerySchema = productSearchSchema.extend({
  stockLevel: z
    .enum(['low', 'out'])
    .meta({ id: 'StockLevel' })
    .optional()
    .meta({
      description: '`low` includes the products that are out of stock.',
    }),
});

export const catalogueQuerySchema = productSearchSchema.extend({
  ids: z
    .string()
    .max(4000)
    .transform(ids => ids.split(','))
    .pipe(z.array(idSchema).max(100))
    .optional()
    .meta({ description: 'Up to 100 product ids, separated by commas.' }),
});

export type Product = z.output<typeof productSchema>;
export type ProductValues = Omit<Product, 'id' | 'storeId' | 'version'>;
export type CatalogueProduct = z.output<typeof catalogueProductSchema>;
export type NewProduct = z.output<typeof newProductSchema>;
export type ProductChanges = z.output<typeof productChangesSchema>;
export type ProductQuery = z.output<typeof productQuerySchema>;
export type CatalogueQuery = z.output<typeof catalogueQuerySchema>;
