import { z } from 'zod';
import { appointmentSchema } from '../../scheduling/index.js';
import { amountSchema, dateSchema } from '../../shared/schemas.js';

const incomeSchema = amountSchema
  .nullable()
  .meta({ description: 'Null without the money.manage permission.' });

export const todaySchema = z
  .object({
    date: dateSchema,
    nextAppointment: appointmentSchema.nullable(),
    laterAppointments: z.array(appointmentSchema),
    pendingRequestCount: z.int(),
    todayIncome: incomeSchema,
    monthIncome: incomeSchema,
    firstSteps: z.object({
      hasDentist: z.boolean(),
      hasPatient: z.boolean(),
      hasAppointment: z.boolean(),
    }),
  })
  .meta({ id: 'Today' });

export type Today = z.output<typeof todaySchema>;
