import { z } from 'zod';
import {
  invoiceDetailSchema,
  patientAccountSchema,
} from '../../billing/index.js';
import { labCaseSchema } from '../../partners/index.js';
import { patientDetailSchema, planItemSchema } from '../../records/index.js';
import {
  appointmentDetailSchema,
  visitNoteSchema,
} from '../../scheduling/index.js';
import { idSchema, instantSchema } from '../../shared/schemas.js';

const previousNoteSchema = z.object({
  appointmentId: idSchema,
  start: instantSchema,
  dentistName: z.string().nullable(),
  text: z.string(),
});

const nextVisitSchema = z.object({ id: idSchema, start: instantSchema });

const visitLabCaseSchema = labCaseSchema
  .pick({
    id: true,
    kind: true,
    status: true,
    workType: true,
    material: true,
    studyType: true,
    teeth: true,
    dueDate: true,
  })
  .extend({ planItemId: idSchema.nullable() })
  .meta({ id: 'VisitLabCase' });

export const appointmentOverviewSchema = z
  .object({
    appointment: appointmentDetailSchema,
    patient: patientDetailSchema,
    note: visitNoteSchema,
    previousNote: previousNoteSchema.nullable().meta({
      description: 'The note of the latest earlier visit that has one.',
    }),
    nextVisit: nextVisitSchema.nullable().meta({
      description: "The patient's first future booking after this visit.",
    }),
    planItems: z.array(planItemSchema),
    labCases: z.array(visitLabCaseSchema).optional().meta({
      description:
        'Latest first: open cases, those of planned items, and those delivered from 30 days before the visit. Only an offline copy omits it.',
    }),
    invoice: invoiceDetailSchema.nullable(),
    account: patientAccountSchema.nullable(),
  })
  .meta({
    id: 'AppointmentOverview',
    description:
      '`invoice` and `account` are null without the permission money.manage.',
  });

export type PreviousNote = z.output<typeof previousNoteSchema>;
export type NextVisit = z.output<typeof nextVisitSchema>;
export type VisitLabCase = z.output<typeof visitLabCaseSchema>;
export type AppointmentOverview = z.output<typeof appointmentOverviewSchema>;
