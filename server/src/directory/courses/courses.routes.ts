import { requireFound } from '../../http/errors.js';
import { createPageSchema, mapPage } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listCourses } from './courses.repository.js';
import {
  courseChangesSchema,
  courseSchema,
  newCourseSchema,
  openCourseQuerySchema,
  periodQuerySchema,
} from './courses.schemas.js';
import {
  createCourse,
  deleteCourse,
  getCourse,
  updateCourse,
} from './courses.service.js';
import { addListingActions } from './enrolmentRules.js';
import { courseListingSchema } from './enrolments.schemas.js';
import { findCourseListing, listOpenCourses } from './listings.repository.js';

export const courseRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/courses',
    operationId: 'listCourses',
    summary: "List the academy's upcoming or past courses",
    reads: ['courses', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['academy'],
    query: periodQuerySchema,
    response: createPageSchema(courseSchema),
    handle: ({ db, now, organisation }, { query }) =>
      listCourses(db, organisation.id, query, now),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/courses',
    operationId: 'createCourse',
    summary: 'Create a course',
    changes: ['courses'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    body: newCourseSchema,
    response: courseSchema,
    status: 201,
    handle: (context, { body }) => createCourse(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/courses/{id}',
    operationId: 'getCourse',
    summary: 'Get a course of the academy',
    reads: ['courses', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    response: courseSchema,
    handle: (context, { params }) => getCourse(context, params.id),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/courses/{id}',
    operationId: 'updateCourse',
    summary:
      'Update a course; a start without an end keeps the length, and added seats go to the waitlist',
    changes: ['courses', 'enrolments'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    body: courseChangesSchema,
    response: courseSchema,
    handle: (context, { params, body }) =>
      updateCourse(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/courses/{id}',
    operationId: 'deleteCourse',
    summary: 'Delete a course with its enrolments, and notify their users',
    changes: ['courses', 'enrolments'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    handle: (context, { params }) =>
      deleteCourse(context, context.organisation.id, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/explore/courses',
    operationId: 'listOpenCourses',
    summary: 'List the courses that are open for enrolment, soonest first',
    reads: ['courses', 'enrolments', 'organisations'],
    query: openCourseQuerySchema,
    response: createPageSchema(courseListingSchema),
    handle: async ({ db, now, userId }, { query }) =>
      mapPage(await listOpenCourses(db, userId, query, now), listing =>
        addListingActions(listing, now),
      ),
  }),
  defineUserRoute({
    method: 'get',
    path: '/explore/courses/{id}',
    operationId: 'getCourseListing',
    summary: "Get a course with the signed-in user's enrolment",
    reads: ['courses', 'enrolments', 'organisations'],
    params: idParamsSchema,
    response: courseListingSchema,
    async handle({ db, now, userId }, { params }) {
      const listing = await findCourseListing(db, userId, params.id);
      return addListingActions(requireFound(listing, 'course'), now);
    },
  }),
];
