import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  countrySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../shared/schemas.js';

const MAX_SEAT_COUNT = 10_000;

export const courseSchema = z
  .object({
    id: idSchema,
    academyId: idSchema,
    academyName: z.string(),
    academyPhone: z.string().nullable(),
    academyAddress: z.string(),
    isAcademyPublished: z.boolean(),
    city: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    fractionDigits: z.int(),
    title: z.string(),
    description: z.string(),
    venue: z.string(),
    start: instantSchema,
    end: instantSchema,
    seats: z.int(),
    fee: amountSchema,
    enrolledCount: z.int(),
    waitlistedCount: z.int(),
    version: versionSchema,
  })
  .meta({ id: 'Course' });

export const newCourseSchema = z.object({
  title: nameSchema,
  description: createTextSchema(4000).optional(),
  venue: createTextSchema(300).optional(),
  start: instantSchema,
  end: instantSchema,
  seats: z.int().min(1).max(MAX_SEAT_COUNT),
  fee: amountInputSchema,
});

export const courseChangesSchema = createChangesSchema(newCourseSchema);

export const periodQuerySchema = pageQuerySchema.extend({
  period: z
    .enum(['upcoming', 'past'])
    .meta({
      id: 'CoursePeriod',
      description: 'A course is past once it has ended.',
    })
    .default('upcoming'),
});

export const openCourseQuerySchema = pageQuerySchema.extend({
  academyId: idSchema.optional(),
  country: countrySchema.optional().meta({
    description: "The user's country by default; ignored with academyId.",
  }),
});

export type Course = z.output<typeof courseSchema>;
export type NewCourse = z.output<typeof newCourseSchema>;
export type CourseChanges = z.output<typeof courseChangesSchema>;
export type CourseValues = Required<NewCourse>;
export type PeriodQuery = z.output<typeof periodQuerySchema>;
export type OpenCourseQuery = z.output<typeof openCourseQuerySchema>;
