import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { getLocalDate } from '../../shared/time.js';
import { listDueInstalments } from './instalments.repository.js';
import {
  dueInstalmentQuerySchema,
  dueInstalmentSchema,
} from './instalments.schemas.js';

export const instalmentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/instalments',
    operationId: 'listDueInstalments',
    summary: 'List the unpaid instalments of issued invoices, earliest first',
    reads: ['invoices', 'patients'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: dueInstalmentQuerySchema,
    response: createPageSchema(dueInstalmentSchema),
    handle: ({ db, now, organisation }, { query }) =>
      listDueInstalments(
        db,
        organisation.id,
        getLocalDate(now, organisation.timeZone),
        query,
      ),
  }),
];
