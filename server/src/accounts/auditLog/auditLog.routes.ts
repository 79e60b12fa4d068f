import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { listAuditEntries } from './auditLog.repository.js';
import { auditEntrySchema, auditQuerySchema } from './auditLog.schemas.js';

export const auditLogRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/audit-log',
    operationId: 'listAuditEntries',
    summary: 'List the audit log, newest first',
    reads: [
      'members',
      'invitations',
      'patients',
      'healthFiles',
      'patientLinks',
      'invoices',
      'expenses',
      'imports',
    ],
    permission: 'organisation.administer',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handle: ({ db, organisation }, { query }) =>
      listAuditEntries(db, organisation.id, query),
  }),
];
