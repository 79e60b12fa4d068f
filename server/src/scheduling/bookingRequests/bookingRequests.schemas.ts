import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createChangesSchema,
  seenVersionSchema,
  versionSchema,
} from '../../http/versions.js';
import {
  familyMemberSchema,
  patientClinicSchema,
} from '../../records/index.js';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import { availableSlotSchema } from '../availability/availability.schemas.js';
import { slotSchema } from '../availability/slot.schemas.js';

const bookingRequestStatusSchema = z
  .enum(['requested', 'confirmed', 'declined', 'cancelled', 'expired'])
  .meta({ id: 'BookingRequestStatus' });

const commonFieldsSchema = familyMemberSchema.extend({
  id: idSchema,
  clinicId: idSchema,
  reason: z.string(),
  preferredDate: dateSchema,
  preferredStart: instantSchema.nullable(),
  status: bookingRequestStatusSchema,
  appointmentId: idSchema.nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  version: versionSchema,
});

/** A request as its sender sees it, with nothing from the clinic's records. */
export const myBookingRequestSchema = commonFieldsSchema
  .extend({
    clinic: patientClinicSchema,
    allowedActions: createActionsSchema('MyBookingRequestAction', [
      'edit',
      'cancel',
    ]),
  })
  .meta({ id: 'MyBookingRequest' });

/** A request as the clinic sees it. */
export const bookingRequestSchema = commonFieldsSchema
  .extend({
    requesterUserId: idSchema,
    requesterName: z.string(),
    requesterPhone: z.string().nullable(),
    dependantBirthDate: dateSchema.nullable(),
    isLinked: z.boolean(),
    patientId: idSchema.nullable().meta({
      description:
        "The linked record, or else the one picked for this person's previous request.",
    }),
    patientName: z.string().meta({
      description: 'The name on the record, or else the name for a new one.',
    }),
    hasNamesake: z.boolean().meta({
      description:
        'Whether patientId is null although a patient has this name.',
    }),
    lastDentistUserId: idSchema.nullable(),
    proposedSlot: availableSlotSchema.nullable().meta({
      description:
        'Null when no dentist has a free time, or the request is closed.',
    }),
    allowedActions: createActionsSchema('BookingRequestAction', [
      'accept',
      'decline',
    ]),
  })
  .meta({ id: 'BookingRequest' });

const preferenceSchema = z.object({
  reason: createRequiredTextSchema(200),
  preferredDate: dateSchema,
  preferredStart: instantSchema
    .nullish()
    .meta({ description: 'One of the free times of preferredDate.' }),
});

export const newBookingRequestSchema = preferenceSchema.extend({
  clinicId: idSchema,
  dependantId: idSchema.nullish(),
});

export const bookingRequestChangesSchema =
  createChangesSchema(preferenceSchema);

export const myBookingRequestQuerySchema = pageQuerySchema.extend({
  status: bookingRequestStatusSchema.optional(),
});

export const acceptanceSchema = slotSchema.extend({
  patientId: idSchema.nullish().meta({
    description:
      "For a request without a link: the record to book, or null for a new one. The request's patientId by default.",
  }),
  version: seenVersionSchema,
});

export const freeTimeQuerySchema = z.object({ date: dateSchema });

export const freeTimeSchema = z
  .object({ start: instantSchema })
  .meta({ id: 'ClinicFreeTime' });

export type BookingRequestStatus = z.output<typeof bookingRequestStatusSchema>;
export type MyBookingRequest = WithoutActions<typeof myBookingRequestSchema>;
export type BookingRequest = WithoutActions<typeof bookingRequestSchema>;
export type StoredBookingRequest = Omit<BookingRequest, 'proposedSlot'>;
export type Preference = z.output<typeof preferenceSchema>;
export type NewBookingRequest = z.output<typeof newBookingRequestSchema>;
export type BookingRequestChanges = z.output<
  typeof bookingRequestChangesSchema
>;
export type MyBookingRequestQuery = z.output<
  typeof myBookingRequestQuerySchema
>;
export type Acceptance = z.output<typeof acceptanceSchema>;
export type FreeTime = z.output<typeof freeTimeSchema>;
