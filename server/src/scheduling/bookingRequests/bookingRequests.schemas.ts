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
import { bookedVisitSchema } from '../appointments/bookedVisits.schemas.js';
import { availableSlotSchema } from '../availability/availability.schemas.js';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  slotSchema,
} from '../availability/slot.schemas.js';
import { DEFAULT_DURATION_MIN } from './requestGroups.js';

const MAX_PERSON_COUNT = 6;

const bookingRequestStatusSchema = z
  .enum(['requested', 'confirmed', 'declined', 'cancelled', 'expired'])
  .meta({ id: 'BookingRequestStatus' });

/** The fields that all the people of a request share. */
const sharedFieldsSchema = z.object({
  clinicId: idSchema,
  reason: z.string(),
  preferredDate: dateSchema,
  preferredStart: instantSchema.nullable(),
  dentistUserId: idSchema.nullable().meta({
    description:
      'The dentist whom the requester named, or that of the appointment to move.',
  }),
  dentistName: z.string().nullable(),
  durationMin: z.int().meta({ description: 'The time for each person.' }),
  movedAppointmentId: idSchema.nullable().meta({
    description: 'The appointment that the request asks to move.',
  }),
  status: bookingRequestStatusSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
  version: versionSchema,
});

const myRequestPersonSchema = familyMemberSchema.extend({
  id: idSchema,
  appointmentId: idSchema.nullable(),
  bookedStart: instantSchema.nullable().meta({
    description:
      'The current start of appointmentId, or else of movedAppointmentId.',
  }),
});

const COMPANIONS_DESCRIPTION =
  'The further family members, who are booked in this order after the first.';

/** A request as its sender sees it, with nothing from the clinic's records. */
export const myBookingRequestSchema = z
  .object({
    ...myRequestPersonSchema.shape,
    ...sharedFieldsSchema.shape,
    companions: z
      .array(myRequestPersonSchema)
      .meta({ description: COMPANIONS_DESCRIPTION }),
    clinic: patientClinicSchema,
    allowedActions: createActionsSchema('MyBookingRequestAction', [
      'edit',
      'cancel',
    ]),
  })
  .meta({ id: 'MyBookingRequest' });

const candidatePatientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    birthDate: dateSchema.nullable(),
    age: z
      .int()
      .nullable()
      .meta({ description: 'Approximate when birthDate is null.' }),
    phone: z.string().nullable(),
    fileNumber: z.string().nullable(),
    archived: z.boolean(),
    bookedVisits: z.array(bookedVisitSchema),
  })
  .meta({ id: 'CandidatePatient' });

const requestPersonSchema = z
  .object({
    ...myRequestPersonSchema.shape,
    dependantBirthDate: dateSchema.nullable(),
    isLinked: z.boolean(),
    patientId: idSchema.nullable().meta({
      description:
        "The linked record, the one picked for this person's previous request, or the one candidate with their first name and birth date and the requester's phone.",
    }),
    patientName: z.string().meta({
      description: 'The name on the record, or else the name for a new one.',
    }),
    archived: z.boolean(),
    bookedVisits: z.array(bookedVisitSchema),
    candidatePatients: z.array(candidatePatientSchema).meta({
      description:
        "While pending and not linked: the records with this birth date and the requester's phone, or with a matching name.",
    }),
    hasNamesake: z.boolean().meta({
      description:
        'Whether patientId is null although there are candidates. The acceptance must then give patientId.',
    }),
    lastDentistUserId: idSchema.nullable(),
    proposedSlot: availableSlotSchema.nullable().meta({
      description:
        'Null when no dentist has a free time, or the request is closed.',
    }),
  })
  .meta({ id: 'BookingRequestPerson' });

/** A request as the clinic sees it. */
export const bookingRequestSchema = z
  .object({
    ...requestPersonSchema.shape,
    ...sharedFieldsSchema.shape,
    companions: z
      .array(requestPersonSchema)
      .meta({ description: COMPANIONS_DESCRIPTION }),
    requesterUserId: idSchema,
    requesterName: z.string(),
    requesterPhone: z.string().nullable(),
    isNewPatient: z.boolean().meta({
      description:
        'Whether the requester followed no past appointment at the clinic.',
    }),
    allowedActions: createActionsSchema('BookingRequestAction', [
      'accept',
      'decline',
    ]),
  })
  .meta({ id: 'BookingRequest' });

export const bookableClinicSchema = z
  .object({
    ...patientClinicSchema.shape,
    isFirstVisit: z.boolean(),
    dentists: z
      .array(z.object({ userId: idSchema, displayName: z.string() }))
      .meta({
        description:
          'The dentists whom the user can name: before a first visit, those with a public page. Empty when the clinic has only one.',
      }),
  })
  .meta({ id: 'BookableClinic' });

const preferredTimeSchema = z.object({
  preferredDate: dateSchema,
  preferredStart: instantSchema
    .nullish()
    .meta({ description: 'One of the free times of preferredDate.' }),
});

const preferenceSchema = preferredTimeSchema.extend({
  reason: createRequiredTextSchema(200),
  dentistUserId: idSchema.nullish(),
});

export const newBookingRequestSchema = preferenceSchema.extend({
  clinicId: idSchema,
  dependantId: idSchema
    .nullish()
    .meta({ description: 'The first person; the user by default.' }),
  companionDependantIds: z
    .array(idSchema)
    .max(MAX_PERSON_COUNT - 1)
    .optional()
    .meta({ description: COMPANIONS_DESCRIPTION }),
});

export const newMoveRequestSchema = preferredTimeSchema.extend({
  version: seenVersionSchema.meta({
    description: 'The version of the appointment that the user saw.',
  }),
});

export const bookingRequestChangesSchema =
  createChangesSchema(preferenceSchema);

export const myBookingRequestQuerySchema = pageQuerySchema.extend({
  status: bookingRequestStatusSchema.optional(),
});

export const bookingRequestQuerySchema = pageQuerySchema.extend({
  state: z
    .enum(['pending', 'closed'])
    .meta({ id: 'BookingRequestState' })
    .default('pending'),
});

const patientChoiceSchema = idSchema.nullish().meta({
  description:
    "For a person without a link: the record to book, or null for a new one. The person's patientId by default.",
});

export const acceptanceSchema = slotSchema.extend({
  patientId: patientChoiceSchema,
  companions: z
    .array(z.object({ id: idSchema, patientId: patientChoiceSchema }))
    .max(MAX_PERSON_COUNT - 1)
    .optional(),
  version: seenVersionSchema,
});

export const freeTimeQuerySchema = z.object({
  date: dateSchema,
  dentistUserId: idSchema.optional(),
  durationMin: z.coerce
    .number()
    .int()
    .min(MIN_DURATION_MIN)
    .max(MAX_DURATION_MIN)
    .default(DEFAULT_DURATION_MIN)
    .meta({ description: 'The time for each person.' }),
  personCount: z.coerce.number().int().min(1).max(MAX_PERSON_COUNT).default(1),
  movedAppointmentId: idSchema.optional().meta({
    description:
      'A visit that the user asks to move. Its time counts as free, but its current start is not listed. Ignored unless the user follows it.',
  }),
});

export const freeTimeSchema = z
  .object({ start: instantSchema })
  .meta({ id: 'ClinicFreeTime' });

export type BookingRequestStatus = z.output<typeof bookingRequestStatusSchema>;
export type SharedRequestFields = z.output<typeof sharedFieldsSchema>;
export type MyRequestPerson = z.output<typeof myRequestPersonSchema>;
export type MyBookingRequest = WithoutActions<typeof myBookingRequestSchema>;
export type CandidatePatient = z.output<typeof candidatePatientSchema>;
export type RequestPerson = z.output<typeof requestPersonSchema>;
export type BookingRequest = WithoutActions<typeof bookingRequestSchema>;
export type BookableClinic = z.output<typeof bookableClinicSchema>;
export type Preference = z.output<typeof preferenceSchema>;
export type NewBookingRequest = z.output<typeof newBookingRequestSchema>;
export type NewMoveRequest = z.output<typeof newMoveRequestSchema>;
export type BookingRequestChanges = z.output<
  typeof bookingRequestChangesSchema
>;
export type MyBookingRequestQuery = z.output<
  typeof myBookingRequestQuerySchema
>;
export type BookingRequestQuery = z.output<typeof bookingRequestQuerySchema>;
export type Acceptance = z.output<typeof acceptanceSchema>;
export type FreeTimeQuery = z.output<typeof freeTimeQuerySchema>;
export type FreeTime = z.output<typeof freeTimeSchema>;
