import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { createPageSchema, mapPage } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { WORKBOOK_CONTENT_TYPE } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { periodQuerySchema } from './courses.schemas.js';
import { addMyEnrolmentActions } from './enrolmentRules.js';
import {
  myEnrolmentSchema,
  newEnrolmentSchema,
  newParticipantSchema,
  participantChangesSchema,
  participantParamsSchema,
  participantQuerySchema,
  participantSchema,
  participantWorkbookQuerySchema,
} from './enrolments.schemas.js';
import {
  addParticipant,
  cancelMyEnrolment,
  createEnrolment,
  deleteParticipant,
  getMyEnrolment,
  listParticipants,
  updateParticipant,
} from './enrolments.service.js';
import { listMyEnrolments } from './listings.repository.js';
import { createParticipantWorkbook } from './participantWorkbook.js';

export const enrolmentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/courses/{id}/enrolments',
    operationId: 'listCourseParticipants',
    summary: "List a course's enrolments in the order of their requests",
    reads: ['enrolments'],
    permission: 'records.read',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    query: participantQuerySchema,
    response: createPageSchema(participantSchema),
    handle: (context, { params, query }) =>
      listParticipants(context, params.id, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/courses/{id}/enrolments/xlsx',
    operationId: 'downloadCourseParticipants',
    summary: "Download a course's participants as a workbook",
    reads: [],
    permission: 'records.read',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    query: participantWorkbookQuerySchema,
    response: binaryResponseSchema,
    responseType: WORKBOOK_CONTENT_TYPE,
    queue: 'reports',
    handle: (context, { params, query }) =>
      createParticipantWorkbook(context, params.id, query.locale),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/courses/{id}/enrolments',
    operationId: 'addCourseParticipant',
    summary:
      'Add a participant by name and phone, to the waitlist when the course is full',
    changes: ['courses', 'enrolments'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    params: idParamsSchema,
    body: newParticipantSchema,
    response: participantSchema,
    status: 201,
    handle: (context, { params, body }) =>
      addParticipant(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/courses/{id}/enrolments/{enrolmentId}',
    operationId: 'updateCourseParticipant',
    summary: "Set an enrolment's paid mark, or cancel it",
    changes: ['courses', 'enrolments'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    params: participantParamsSchema,
    body: participantChangesSchema,
    response: participantSchema,
    handle: (context, { params, body }) =>
      updateParticipant(context, params, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/courses/{id}/enrolments/{enrolmentId}',
    operationId: 'deleteCourseParticipant',
    summary: 'Delete a cancelled enrolment',
    changes: ['courses', 'enrolments'],
    permission: 'records.write',
    organisationTypes: ['academy'],
    params: participantParamsSchema,
    handle: (context, { params }) => deleteParticipant(context, params),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/enrolments',
    operationId: 'listMyEnrolments',
    summary: "List the signed-in user's enrolments in upcoming or past courses",
    reads: ['courses', 'enrolments', 'organisations'],
    query: periodQuerySchema,
    response: createPageSchema(myEnrolmentSchema),
    handle: async ({ db, now, userId }, { query }) =>
      mapPage(await listMyEnrolments(db, userId, query, now), enrolment =>
        addMyEnrolmentActions(enrolment, now),
      ),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/enrolments',
    operationId: 'createEnrolment',
    summary: 'Enrol in a course, or join its waitlist when it is full',
    changes: ['enrolments', 'courses'],
    body: newEnrolmentSchema,
    response: myEnrolmentSchema,
    status: 201,
    handle: async (context, { body }) =>
      addMyEnrolmentActions(await createEnrolment(context, body), context.now),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/enrolments/{id}',
    operationId: 'getMyEnrolment',
    summary: "Get one of the signed-in user's enrolments",
    reads: ['courses', 'enrolments', 'organisations'],
    params: idParamsSchema,
    response: myEnrolmentSchema,
    handle: async (context, { params }) =>
      addMyEnrolmentActions(
        await getMyEnrolment(context, params.id),
        context.now,
      ),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/enrolments/{id}/cancel',
    operationId: 'cancelMyEnrolment',
    summary:
      'Cancel an enrolment; its seat goes to the earliest waitlisted user',
    changes: ['enrolments', 'courses'],
    params: idParamsSchema,
    body: decisionSchema,
    response: myEnrolmentSchema,
    handle: async (context, { params, body }) =>
      addMyEnrolmentActions(
        await cancelMyEnrolment(context, params.id, body),
        context.now,
      ),
  }),
];
