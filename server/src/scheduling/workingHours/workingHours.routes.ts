import { memberParamsSchema } from '../../accounts/index.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  createDaysOff,
  deleteDaysOff,
  updateDaysOff,
} from './daysOff.service.js';
import {
  daysOffChangesSchema,
  daysOffInputSchema,
  daysOffSchema,
  weeklyHoursInputSchema,
  workingHoursSchema,
} from './workingHours.schemas.js';
import {
  deleteDentistHours,
  getWorkingHours,
  setDentistHours,
  setOrganisationHours,
} from './workingHours.service.js';

export const workingHoursRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/working-hours',
    operationId: 'getWorkingHours',
    summary:
      "Get the weekly hours, and a clinic's hours per dentist and days off",
    reads: ['workingHours', 'members', 'appointments'],
    permission: 'records.read',
    response: workingHoursSchema,
    handle: getWorkingHours,
  }),
  defineMemberRoute({
    method: 'put',
    path: '/working-hours',
    operationId: 'setOrganisationHours',
    summary: "Replace the organisation's weekly hours",
    changes: ['workingHours'],
    permission: 'operations.manage',
    body: weeklyHoursInputSchema,
    handle: (context, { body }) => setOrganisationHours(context, body),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/members/{userId}/working-hours',
    operationId: 'setDentistHours',
    summary: "Give a dentist weekly hours that replace the clinic's",
    changes: ['workingHours'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    body: weeklyHoursInputSchema,
    handle: (context, { params, body }) =>
      setDentistHours(context, params.userId, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/members/{userId}/working-hours',
    operationId: 'deleteDentistHours',
    summary: "Return a dentist to the clinic's hours",
    changes: ['workingHours'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    handle: (context, { params }) => deleteDentistHours(context, params.userId),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/days-off',
    operationId: 'createDaysOff',
    summary:
      'Add days off for the clinic or a dentist; booked appointments are kept',
    changes: ['workingHours'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: daysOffInputSchema,
    response: daysOffSchema,
    status: 201,
    handle: (context, { body }) => createDaysOff(context, body),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/days-off/{id}',
    operationId: 'updateDaysOff',
    summary: 'Change days off',
    changes: ['workingHours'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: daysOffChangesSchema,
    response: daysOffSchema,
    handle: (context, { params, body }) =>
      updateDaysOff(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/days-off/{id}',
    operationId: 'deleteDaysOff',
    summary: 'Delete days off',
    changes: ['workingHours'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteDaysOff(context, params.id),
  }),
];
