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
  amountSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  localeSchema,
  nameSchema,
  phoneInputSchema,
} from '../../shared/schemas.js';
import { courseSchema, type Course } from './courses.schemas.js';

const enrolmentStatusSchema = z
  .enum(['enrolled', 'waitlisted', 'cancelled'])
  .meta({ id: 'EnrolmentStatus' });

const enrolmentSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    userId: idSchema,
    status: enrolmentStatusSchema,
    waitlistPosition: z.int().nullable().meta({
      description:
        'Starts at 1; null unless waitlisted in a course that has not ended.',
    }),
    fee: amountSchema.meta({
      description: "The course's fee at the time of enrolment.",
    }),
    paid: z.boolean(),
    requestedAt: instantSchema,
    version: versionSchema,
    allowedActions: createActionsSchema('EnrolmentAction', [
      'cancel',
      'delete',
    ]),
  })
  .meta({ id: 'Enrolment' });

/** An enrolment as its academy sees it. */
export const participantSchema = z
  .object({
    ...enrolmentSchema.shape,
    userId: idSchema
      .nullable()
      .meta({ description: 'Null for a participant whom the academy added.' }),
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'CourseParticipant' });

/** An enrolment as its user sees it. */
export const myEnrolmentSchema = z
  .object({ ...enrolmentSchema.shape, course: courseSchema })
  .meta({ id: 'MyEnrolment' });

/** A course with the signed-in user's enrolment. */
export const courseListingSchema = z
  .object({
    ...courseSchema.shape,
    enrolment: enrolmentSchema.nullable(),
    allowedActions: createActionsSchema('CourseListingAction', ['enrol']),
  })
  .meta({ id: 'CourseListing' });

export const newEnrolmentSchema = z.object({
  courseId: idSchema,
  version: seenVersionSchema.meta({
    description: 'The version of the course that the user saw.',
  }),
});

export const newParticipantSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.min(1),
});

export const participantWorkbookQuerySchema = z.object({
  locale: localeSchema.default('en'),
});

export const participantParamsSchema = idParamsSchema.extend({
  enrolmentId: idSchema,
});

export const participantQuerySchema = pageQuerySchema.extend({
  status: enrolmentStatusSchema.optional(),
});

export const participantChangesSchema = createChangesSchema(
  z.object({ paid: z.boolean(), status: z.literal('cancelled') }),
);

export type Enrolment = WithoutActions<typeof enrolmentSchema>;
export type Participant = WithoutActions<typeof participantSchema>;
export type MyEnrolment = Enrolment & { course: Course };
export type CourseListing = Course & { enrolment: Enrolment | null };
export type NewEnrolment = z.output<typeof newEnrolmentSchema>;
export type NewParticipant = z.output<typeof newParticipantSchema>;
export type ParticipantParams = z.output<typeof participantParamsSchema>;
export type ParticipantQuery = z.output<typeof participantQuerySchema>;
export type ParticipantChanges = z.output<typeof participantChangesSchema>;
