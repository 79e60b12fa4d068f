import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  idSchema,
} from '../../shared/schemas.js';
import {
  materialSchema,
  studyTypeSchema,
  workTypeSchema,
} from './work.schemas.js';

export const casePriceUnitSchema = z
  .enum(['tooth', 'case'])
  .meta({ id: 'CasePriceUnit' });

export const casePriceSchema = z
  .object({
    id: idSchema,
    partnerId: idSchema.nullable().meta({
      description:
        'The one clinic or customer that has this price. Null for all of them.',
    }),
    partnerName: z.string().nullable(),
    workType: workTypeSchema.nullable(),
    material: materialSchema
      .nullable()
      .meta({ description: 'Null for any material.' }),
    studyType: studyTypeSchema.nullable(),
    unit: casePriceUnitSchema,
    price: amountSchema,
    version: versionSchema,
  })
  .meta({ id: 'CasePrice' });

export const newCasePriceSchema = z.object({
  partnerId: idSchema
    .nullish()
    .meta({ description: 'One of the case senders. Omitted for all of them.' }),
  workType: workTypeSchema
    .nullish()
    .meta({ description: 'Required of a lab.' }),
  material: materialSchema.nullish(),
  studyType: studyTypeSchema
    .nullish()
    .meta({ description: 'Required of an imaging centre.' }),
  unit: casePriceUnitSchema
    .optional()
    .meta({ description: 'By default `case`.' }),
  price: amountInputSchema,
});

export const casePriceChangesSchema = createChangesSchema(newCasePriceSchema);

export type CasePrice = z.output<typeof casePriceSchema>;
export type NewCasePrice = z.output<typeof newCasePriceSchema>;
export type CasePriceChanges = z.output<typeof casePriceChangesSchema>;

/** The fields of a prescription that select its price. */
export type CaseWork = Pick<CasePrice, 'workType' | 'material' | 'studyType'>;

export type CasePriceValues = CaseWork &
  Pick<CasePrice, 'unit' | 'price'> & {
    clinicId: string | null;
    customerId: string | null;
  };
