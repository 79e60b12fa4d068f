import { z } from 'zod';
import { versionSchema } from '../../http/versions.js';
import {
  appointmentSchema,
  hasHealthAlertSchema,
} from '../../scheduling/index.js';
import { amountSchema, dateSchema } from '../../shared/schemas.js';

const restrictedAmountSchema = amountSchema
  .nullable()
  .meta({ description: 'Null without the money.manage permission.' });

const todayVisitSchema = appointmentSchema
  .extend({
    hasHealthAlert: hasHealthAlertSchema,
    version: versionSchema,
  })
  .meta({ id: 'TodayVisit' });

export const todaySchema = z
  .object({
    date: dateSchema,
    nextAppointment: todayVisitSchema.nullable(),
    laterAppointments: z.array(todayVisitSchema).meta({
      description:
        "With nextAppointment, the day's booked visits that have not ended, whether or not the patient has arrived.",
    }),
    waitingAppointments: z
      .array(todayVisitSchema)
      .meta({ description: 'In order of arrival.' }),
    seatedAppointments: z.array(todayVisitSchema),
    checkoutAppointments: z
      .array(todayVisitSchema.extend({ overdueAmount: restrictedAmountSchema }))
      .meta({
        description:
          'The latest 100 finished visits without a checkout, earliest first.',
      }),
    pendingRequestCount: z.int(),
    todayIncome: restrictedAmountSchema,
    monthIncome: restrictedAmountSchema,
    firstSteps: z.object({
      hasDentist: z.boolean(),
      hasPatient: z.boolean(),
      hasAppointment: z.boolean(),
    }),
  })
  .meta({ id: 'Today' });

export type TodayVisit = z.output<typeof todayVisitSchema>;
export type Today = z.output<typeof todaySchema>;
