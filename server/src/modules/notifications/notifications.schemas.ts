import { z } from 'zod';
import { idSchema, instantSchema } from '../../shared/schemas.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    recordId: idSchema,
    organisationId: idSchema.nullable().meta({
      description: 'The organisation as whose member the user received it.',
    }),
    params: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .meta({ description: 'Values that a client needs to word the code.' }),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'UserNotification' });

export type Notification = z.output<typeof notificationSchema>;

export interface NewNotification extends Pick<
  Notification,
  'code' | 'recordId' | 'params'
> {
  /** The patient whom it concerns. Deleting the patient deletes the notification. */
  patientId?: string | null;
}
