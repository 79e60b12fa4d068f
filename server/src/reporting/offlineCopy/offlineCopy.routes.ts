import { defineMemberRoute } from '../../http/route.js';
import {
  offlineDaysQuerySchema,
  offlineDaysSchema,
  offlinePatientsQuerySchema,
  offlinePatientsSchema,
} from './offlineCopy.schemas.js';
import {
  compareOfflineDays,
  compareOfflinePatients,
} from './offlineCopy.service.js';

export const offlineCopyRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/offline-days',
    operationId: 'getOfflineDays',
    summary: "Get the schedules of 8 days, where they differ from the client's",
    reads: [
      'appointments',
      'patients',
      'members',
      'availability',
      'workingHours',
      'organisations',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: offlineDaysQuerySchema,
    response: offlineDaysSchema,
    isCompressed: true,
    handle: (context, { query }) => compareOfflineDays(context, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/offline-patients',
    operationId: 'getOfflinePatients',
    summary:
      "Get the records of the patients booked in 8 days, where they differ from the client's; no read is audited",
    reads: [
      'patients',
      'healthFiles',
      'planItems',
      'labCases',
      'appointments',
      'visitNotes',
      'invoices',
      'patientAccounts',
      'members',
      'organisations',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: offlinePatientsQuerySchema,
    response: offlinePatientsSchema,
    isCompressed: true,
    handle: (context, { query }) => compareOfflinePatients(context, query),
  }),
];
