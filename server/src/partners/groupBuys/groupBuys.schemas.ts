import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createChangesSchema,
  seenVersionSchema,
  versionSchema,
} from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import {
  expectedUnitPriceSchema,
  orderQtySchema,
} from '../orders/orders.schemas.js';

const groupBuyStatusSchema = z
  .enum(['open', 'reached', 'closed', 'failed'])
  .meta({ id: 'GroupBuyStatus' });

export const groupBuySchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    storeName: z.string(),
    productId: idSchema
      .nullable()
      .meta({ description: 'Null once the product is deleted.' }),
    productName: z.string(),
    photoFileId: idSchema.nullable(),
    listPrice: amountSchema
      .nullable()
      .meta({ description: "The product's current catalogue price." }),
    unitPrice: amountSchema,
    currency: z.string(),
    fractionDigits: z.int(),
    minQty: z.int(),
    deadline: instantSchema,
    status: groupBuyStatusSchema,
    endedAt: instantSchema.nullable(),
    joinedQty: z.int(),
    clinicCount: z.int(),
    ownQty: z.int().nullable().meta({
      description: 'The quantity of the clinic that asks, if it has joined.',
    }),
    ownOrderId: idSchema.nullable(),
    version: versionSchema,
    allowedActions: createActionsSchema('GroupBuyAction', [
      'edit',
      'delete',
      'close',
      'join',
      'changeQty',
      'withdraw',
    ]),
  })
  .meta({ id: 'GroupBuy' });

export const groupBuyJoinSchema = z
  .object({
    id: idSchema,
    groupBuyId: idSchema,
    clinicId: idSchema,
    clinicName: z.string(),
    qty: z.int(),
    joinedAt: instantSchema,
    orderId: idSchema.nullable(),
  })
  .meta({ id: 'GroupBuyJoin' });

export const newGroupBuySchema = z.object({
  productId: idSchema,
  unitPrice: amountInputSchema,
  minQty: z.int().min(1).max(1_000_000),
  deadline: instantSchema,
});

export const groupBuyChangesSchema = createChangesSchema(
  newGroupBuySchema.omit({ productId: true }),
);

export const newGroupBuyJoinSchema = z.object({
  qty: orderQtySchema,
  expectedUnitPrice: expectedUnitPriceSchema,
  version: seenVersionSchema,
});

export const groupBuyQuerySchema = pageQuerySchema.extend({
  phase: z
    .enum(['active', 'ended'])
    .meta({ id: 'GroupBuyPhase' })
    .optional()
    .meta({
      description: '`active` is open or reached; `ended` is closed or failed.',
    }),
});

export type GroupBuy = WithoutActions<typeof groupBuySchema>;
export type GroupBuyTerms = Pick<GroupBuy, 'unitPrice' | 'minQty' | 'deadline'>;
export type GroupBuyJoin = z.output<typeof groupBuyJoinSchema>;
export type NewGroupBuy = z.output<typeof newGroupBuySchema>;
export type GroupBuyChanges = z.output<typeof groupBuyChangesSchema>;
export type NewGroupBuyJoin = z.output<typeof newGroupBuyJoinSchema>;
export type GroupBuyQuery = z.output<typeof groupBuyQuerySchema>;
