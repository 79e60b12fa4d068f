import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listPartners } from './partners.repository.js';
import {
  listedPartnerSchema,
  partnerQuerySchema,
  partnerSchema,
} from './partners.schemas.js';
import { getPartner } from './partners.service.js';

export const partnerRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/partners',
    operationId: 'listPartners',
    summary:
      "List the published partners in the clinic's country, recent ones first",
    reads: ['organisations'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: partnerQuerySchema,
    response: createPageSchema(listedPartnerSchema),
    handle: ({ db, organisation }, { query }) =>
      listPartners(db, organisation, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/partners/{id}',
    operationId: 'getPartner',
    summary: "Get a published partner in the clinic's country",
    reads: ['organisations'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: partnerSchema,
    handle: (context, { params }) => getPartner(context, params.id),
  }),
];
