import { z } from 'zod';
import type { FieldErrorCode } from '../../http/errorCodes.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  monthSchema,
} from '../../shared/schemas.js';

const labCostDeductionSchema = z
  .enum(['none', 'before_percent', 'after_percent'])
  .meta({ id: 'LabCostDeduction' });

export const commissionTermsSchema = z
  .object({
    percent: amountSchema,
    labCostDeduction: labCostDeductionSchema,
    startMonth: monthSchema,
    version: versionSchema,
  })
  .meta({ id: 'CommissionTerms' });

export const newCommissionTermsSchema = z.object({
  percent: amountInputSchema.refine(percent => Number(percent) <= 100, {
    error: 'must be at most 100',
    params: { code: 'too_big' satisfies FieldErrorCode },
    when: ({ issues }) => issues.length === 0,
  }),
  labCostDeduction: labCostDeductionSchema,
  startMonth: monthSchema,
  version: seenVersionSchema,
});

export type CommissionTerms = z.output<typeof commissionTermsSchema>;
export type NewCommissionTerms = z.output<typeof newCommissionTermsSchema>;
