import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';

export const orderQtySchema = z.int().min(1).max(9999);

export const expectedUnitPriceSchema = amountInputSchema.optional().meta({
  description:
    'The unit price that the clinic saw. It never sets the price: the request gets 409 when the two differ.',
});

const cartKeySchema = z
  .string()
  .max(100)
  .regex(/^[\w-]+$/);

const orderStatusSchema = z
  .enum(['new', 'confirmed', 'shipped', 'delivered', 'cancelled'])
  .meta({ id: 'OrderStatus' });

const orderPartySchema = z.enum(['clinic', 'store']);

const orderLineSchema = z
  .object({
    productId: idSchema.nullable().meta({
      description: "Null once the product is deleted, and on a quote's line.",
    }),
    sku: z.string(),
    name: z.string(),
    qty: z.int(),
    unitPrice: amountSchema,
    stock: z.int().nullable().meta({
      description: 'The current stock. Null for the clinic, and for a quote.',
    }),
  })
  .meta({ id: 'OrderLine' });

const orderContactSchema = z
  .object({
    name: z.string(),
    city: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    deleted: z.boolean(),
  })
  .meta({ id: 'OrderContact' });

export const orderSchema = z
  .object({
    id: idSchema,
    number: z.int().meta({ description: 'Counts from 1001 in each store.' }),
    clinicId: idSchema.nullable().meta({
      description:
        'Null for a customer that has not joined, whose details are in `clinic`.',
    }),
    customerId: idSchema.nullable(),
    clinic: orderContactSchema,
    storeId: idSchema,
    store: orderContactSchema,
    groupBuyId: idSchema.nullable(),
    priceRequestId: idSchema.nullable().meta({
      description:
        'The accepted quote that became this order, which moves no stock.',
    }),
    status: orderStatusSchema,
    lines: z.array(orderLineSchema),
    total: amountSchema,
    currency: z.string(),
    fractionDigits: z.int(),
    note: z.string(),
    createdAt: instantSchema,
    confirmedAt: instantSchema.nullable(),
    shippedAt: instantSchema.nullable(),
    deliveredAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
    cancelledBy: orderPartySchema.nullable(),
    cancellationReason: z.string().nullable(),
    version: versionSchema,
    allowedActions: createActionsSchema('OrderAction', [
      'confirm',
      'ship',
      'deliver',
      'cancel',
    ]),
  })
  .meta({ id: 'Order' });

export const orderCountsSchema = z
  .object({ new: z.int(), confirmed: z.int(), shipped: z.int() })
  .meta({ id: 'OrderCounts' });

export const newOrderSchema = z.object({
  storeId: idSchema.optional().meta({ description: 'Required of a clinic.' }),
  customerId: idSchema.optional().meta({ description: 'Required of a store.' }),
  lines: z
    .array(
      z.object({
        productId: idSchema,
        qty: orderQtySchema,
        expectedUnitPrice: expectedUnitPriceSchema,
      }),
    )
    .min(1)
    .max(100)
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
      'must not repeat a productId',
    ),
  note: createTextSchema(1000).optional(),
  cartKey: cartKeySchema.optional().meta({
    description:
      'Chosen by the client. When the clinic already has an order with this key, of any age, that order is returned and none is placed.',
  }),
});

export const orderChangesSchema = z.object({
  status: orderStatusSchema,
  cancellationReason: createTextSchema(500).optional(),
  version: seenVersionSchema,
});

export const orderQuerySchema = pageQuerySchema.extend({
  status: orderStatusSchema.optional(),
  cartKey: cartKeySchema.optional(),
});

export type OrderStatus = z.output<typeof orderStatusSchema>;
export type OrderParty = z.output<typeof orderPartySchema>;
export type OrderLineValues = Omit<z.output<typeof orderLineSchema>, 'stock'>;
export type Order = WithoutActions<typeof orderSchema>;
export type OrderCounts = z.output<typeof orderCountsSchema>;
export type NewOrder = z.output<typeof newOrderSchema>;
export type OrderChanges = z.output<typeof orderChangesSchema>;
export type OrderQuery = z.output<typeof orderQuerySchema>;
