import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { exportSummarySchema } from './exports.schemas.js';
import {
  ARCHIVE_CONTENT_TYPE,
  exportOrganisation,
  exportUserData,
  getOrganisationExportSummary,
  getUserExportSummary,
} from './exports.service.js';

export const exportRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/export/summary',
    operationId: 'getOrganisationExportSummary',
    summary: "Count the records and files of the organisation's export",
    reads: [],
    permission: 'organisation.administer',
    response: exportSummarySchema,
    queue: 'reports',
    handle: getOrganisationExportSummary,
  }),
  defineMemberRoute({
    method: 'get',
    path: '/export',
    operationId: 'downloadOrganisationExport',
    summary:
      "Download a ZIP archive with one CSV file per record type and the organisation's files",
    reads: [],
    permission: 'organisation.administer',
    response: binaryResponseSchema,
    responseType: ARCHIVE_CONTENT_TYPE,
    handle: exportOrganisation,
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/export/summary',
    operationId: 'getMyExportSummary',
    summary: "Count the records and files of the signed-in user's export",
    reads: [],
    response: exportSummarySchema,
    queue: 'reports',
    handle: getUserExportSummary,
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'downloadMyExport',
    summary:
      "Download a ZIP archive with the signed-in user's data and linked records",
    reads: [],
    response: binaryResponseSchema,
    responseType: ARCHIVE_CONTENT_TYPE,
    handle: exportUserData,
  }),
];
