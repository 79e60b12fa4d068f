import { z } from 'zod';
import { revisionSchema, versionInputSchema } from '../../records/index.js';
import { createTextSchema } from '../../shared/schemas.js';
import { appointmentSchema } from '../appointments/appointments.schemas.js';

const noteTextSchema = z
  .string()
  .meta({ description: "The dentist's note; empty when there is none." });

export const visitSchema = appointmentSchema
  .extend({ note: noteTextSchema })
  .meta({ id: 'Visit' });

export const visitNoteSchema = revisionSchema
  .extend({ text: noteTextSchema })
  .meta({ id: 'VisitNote' });

export const visitNoteInputSchema = z.object({
  text: createTextSchema(5000),
  version: versionInputSchema,
});

export type Visit = z.output<typeof visitSchema>;
export type VisitNote = z.output<typeof visitNoteSchema>;
export type VisitNoteInput = z.output<typeof visitNoteInputSchema>;
