import { z } from 'zod';
import {
  changeBatchSchema,
  changeCursorSchema,
} from '../../changes/changes.schemas.js';
import { idSchema, instantSchema } from '../../shared/schemas.js';
import { notificationCodeSchema } from './notificationCodes.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    code: notificationCodeSchema,
    recordId: idSchema,
    organisationId: idSchema.nullable().meta({
      description: 'The organisation as whose member the user received it.',
    }),
    params: z.record(z.string(), z.union([z.string(), z.number()])).meta({
      description: 'The values that the message of the code interpolates.',
    }),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'UserNotification' });

export const pollQuerySchema = z.object({
  cursor: z
    .string()
    .max(9)
    .regex(/^\d*$/, 'must be the nextCursor of the previous poll')
    .optional()
    .meta({
      description: 'Without it, the poll starts at the oldest notification.',
    }),
  changeCursor: changeCursorSchema.optional().meta({
    description:
      'With it, the poll also ends when data that the user may read changes.',
  }),
  waitSeconds: z.coerce.number().int().min(0).max(60).default(0),
  unreadCount: z.coerce.number().int().min(0).max(1_000_000).optional().meta({
    description:
      'The count that the client shows. The poll ends when the true count differs.',
  }),
});

export const notificationBatchSchema = z
  .object({
    items: z.array(notificationSchema).meta({ description: 'Oldest first.' }),
    nextCursor: z.string(),
    unreadCount: z.int(),
    ...changeBatchSchema.shape,
  })
  .meta({ id: 'NotificationBatch' });

export type PollQuery = z.output<typeof pollQuerySchema>;
export type NotificationBatch = z.output<typeof notificationBatchSchema>;
export type Notification = z.output<typeof notificationSchema>;

export interface NewNotification extends Pick<
  Notification,
  'code' | 'recordId' | 'params'
> {
  /** The patient whom the notification concerns. Deleting the patient deletes the notification. */
  patientId?: string | null;
  /** The organisation that `params` names, by default that of the acting member. Deleting it deletes the notification. */
  namedOrganisationId?: string | null;
}
