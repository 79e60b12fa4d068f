import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import { idSchema, instantSchema } from '../../shared/schemas.js';

const kindSchema = z
  .enum(['confirmation', 'missed', 'planned_work', 'recall'])
  .meta({
    id: 'FollowUpKind',
    description:
      "Tomorrow's unconfirmed visit or, with nothing booked, a missed visit, planned work or a last visit of over six months ago.",
  });

const statusSchema = z
  .enum(['pending', 'contacted'])
  .meta({ id: 'FollowUpStatus' });

export const followUpQuerySchema = pageQuerySchema.extend({
  kind: kindSchema,
  status: statusSchema.default('pending'),
});

export const followUpChangeSchema = z.object({
  kind: kindSchema,
  status: statusSchema,
  version: seenVersionSchema,
});

export const followUpSchema = z
  .object({
    id: idSchema.meta({
      description:
        'The id of the appointment or, for planned work, of the latest planned item.',
    }),
    patientId: idSchema,
    patientName: z.string(),
    patientPhone: z.string().nullable(),
    dentistName: z.string().nullable(),
    start: instantSchema.meta({
      description: 'For planned work, when the latest item was planned.',
    }),
    reason: z
      .string()
      .meta({ description: 'For planned work, its procedures.' }),
    contactedAt: instantSchema.nullable(),
    version: versionSchema.meta({
      description: 'The version of the record that `id` names.',
    }),
  })
  .meta({ id: 'FollowUp' });

export type FollowUpKind = z.output<typeof kindSchema>;
export type FollowUpQuery = z.output<typeof followUpQuerySchema>;
export type FollowUpChange = z.output<typeof followUpChangeSchema>;
export type FollowUp = z.output<typeof followUpSchema>;
