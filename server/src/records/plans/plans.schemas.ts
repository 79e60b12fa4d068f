import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { amountSchema, idSchema, instantSchema } from '../../shared/schemas.js';
import {
  newPriceListItemSchema,
  procedureMarkSchema,
} from '../priceList/priceList.schemas.js';
import { surfacesSchema, toothSchema } from './teeth.js';

const planItemStatusSchema = z
  .enum(['planned', 'done', 'cancelled'])
  .meta({ id: 'PlanItemStatus' });

const planItemCaseSchema = z
  .object({
    id: idSchema,
    status: z.enum(['received', 'in_work', 'ready', 'delivered']),
  })
  .meta({ id: 'PlanItemCase' });

export const planItemSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    tooth: toothSchema.nullable(),
    surfaces: surfacesSchema,
    procedure: z.string(),
    mark: procedureMarkSchema.nullable(),
    phase: z.int(),
    dentistUserId: idSchema.nullable().meta({
      description: 'Who will do a planned item, or who did a done one.',
    }),
    dentistName: z.string().nullable(),
    price: amountSchema,
    discount: amountSchema.meta({
      description:
        "Its share of an accepted estimate's discount. It is invoiced at price less discount.",
    }),
    status: planItemStatusSchema,
    doneAt: instantSchema.nullable(),
    invoiceId: idSchema
      .nullable()
      .meta({ description: "The item's invoice, unless it is void." }),
    labCase: planItemCaseSchema.nullable().meta({
      description:
        'Its latest case that is not cancelled. Null for a linked account.',
    }),
    version: versionSchema,
    allowedActions: createActionsSchema('PlanItemAction', [
      'edit',
      'reprice',
      'cancel',
      'delete',
      'invoice',
      'estimate',
      'sendToLab',
    ]),
  })
  .meta({ id: 'PlanItem' });

export const newPlanItemSchema = newPriceListItemSchema.extend({
  tooth: toothSchema.nullish(),
  surfaces: surfacesSchema.optional(),
  mark: procedureMarkSchema.nullish().meta({
    description: 'By default, that of the procedure on the price list.',
  }),
  phase: z.int().min(1).max(9).optional(),
  dentistUserId: idSchema.nullish(),
  status: planItemStatusSchema.optional(),
});

export const newPlanItemsSchema = z.object({
  items: z.array(newPlanItemSchema).min(1).max(100),
});

export const planItemChangesSchema = createChangesSchema(newPlanItemSchema);

export const planItemParamsSchema = z.object({
  id: idSchema,
  itemId: idSchema,
});

export type PlanItem = WithoutActions<typeof planItemSchema>;
export type PlanItemValues = Omit<
  PlanItem,
  'id' | 'patientId' | 'dentistName' | 'invoiceId' | 'labCase' | 'version'
>;
export type NewPlanItem = z.output<typeof newPlanItemSchema>;
export type PlanItemChanges = z.output<typeof planItemChangesSchema>;
