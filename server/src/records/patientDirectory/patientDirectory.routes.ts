import { defineMemberRoute } from '../../http/route.js';
import {
  directoryPageSchema,
  directoryQuerySchema,
} from './patientDirectory.schemas.js';
import { getDirectoryPage } from './patientDirectory.service.js';

export const patientDirectoryRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patient-directory',
    operationId: 'getPatientDirectory',
    summary:
      'Download every patient once, and then the changed and deleted ones',
    reads: ['patients', 'invoices'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: directoryQuerySchema,
    response: directoryPageSchema,
    isCompressed: true,
    handle: (context, { query }) => getDirectoryPage(context, query),
  }),
];
