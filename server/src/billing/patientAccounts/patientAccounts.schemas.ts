import { z } from 'zod';
import { versionSchema } from '../../http/versions.js';
import { amountSchema, idSchema } from '../../shared/schemas.js';

export const patientAccountSchema = z
  .object({
    patientId: idSchema,
    amountDue: amountSchema,
    overdueAmount: amountSchema,
    credit: amountSchema,
    deposit: amountSchema,
    version: versionSchema,
  })
  .meta({ id: 'PatientAccount' });

export type PatientAccount = z.output<typeof patientAccountSchema>;
