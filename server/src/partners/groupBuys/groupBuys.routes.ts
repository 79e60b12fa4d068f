import { subscribeToRecord } from '../../changes/subscribeToRecord.js';
import {
  createPageSchema,
  mapPage,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addGroupBuyActions } from './groupBuyRules.js';
import { listGroupBuys } from './groupBuys.repository.js';
import {
  groupBuyChangesSchema,
  groupBuyJoinSchema,
  groupBuyQuerySchema,
  groupBuySchema,
  newGroupBuyJoinSchema,
  newGroupBuySchema,
} from './groupBuys.schemas.js';
import {
  closeGroupBuy,
  createGroupBuy,
  deleteGroupBuy,
  getGroupBuy,
  updateGroupBuy,
} from './groupBuys.service.js';
import {
  joinGroupBuy,
  listJoins,
  withdrawFromGroupBuy,
} from './joins.service.js';

export const groupBuyRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/group-buys',
    operationId: 'listGroupBuys',
    summary:
      "List a store's group buys, or those that a clinic has joined or can join, latest first",
    reads: ['groupBuys', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    query: groupBuyQuerySchema,
    response: createPageSchema(groupBuySchema),
    async handle(context, { query }) {
      const page = await listGroupBuys(context.db, context.organisation, query);
      return mapPage(page, groupBuy => addGroupBuyActions(context, groupBuy));
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/group-buys',
    operationId: 'createGroupBuy',
    summary: 'Start a group buy',
    changes: ['groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    body: newGroupBuySchema,
    response: groupBuySchema,
    status: 201,
    handle: async (context, { body }) =>
      addGroupBuyActions(context, await createGroupBuy(context, body)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/group-buys/{id}',
    operationId: 'getGroupBuy',
    summary: 'Get a group buy with its totals',
    reads: ['groupBuys', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    params: idParamsSchema,
    response: groupBuySchema,
    async handle(context, { params }) {
      const groupBuy = await getGroupBuy(context, params.id);
      // A clinic watches the progress before it decides to join.
      await subscribeToRecord(context, groupBuy.id);
      return addGroupBuyActions(context, groupBuy);
    },
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/group-buys/{id}',
    operationId: 'updateGroupBuy',
    summary: 'Change the terms of a group buy that no clinic has joined',
    changes: ['groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    body: groupBuyChangesSchema,
    response: groupBuySchema,
    handle: async (context, { params, body }) =>
      addGroupBuyActions(
        context,
        await updateGroupBuy(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/group-buys/{id}',
    operationId: 'deleteGroupBuy',
    summary: 'Delete a group buy that no clinic has joined',
    changes: ['groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteGroupBuy(context, params.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/group-buys/{id}/close',
    operationId: 'closeGroupBuy',
    summary:
      'End a group buy now: a reached one creates its orders, and an open one fails',
    changes: ['groupBuys', 'orders'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    body: decisionSchema,
    response: groupBuySchema,
    handle: async (context, { params, body }) =>
      addGroupBuyActions(
        context,
        await closeGroupBuy(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/group-buys/{id}/joins',
    operationId: 'listGroupBuyJoins',
    summary: 'List the clinics that joined, earliest first',
    reads: ['groupBuys', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(groupBuyJoinSchema),
    handle: (context, { params, query }) =>
      listJoins(context, params.id, query),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/group-buys/{id}/joins',
    operationId: 'joinGroupBuy',
    summary:
      "Join a group buy, or change the clinic's quantity while it is open",
    changes: ['groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newGroupBuyJoinSchema,
    response: groupBuySchema,
    status: 201,
    handle: async (context, { params, body }) =>
      addGroupBuyActions(context, await joinGroupBuy(context, params.id, body)),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/group-buys/{id}/joins',
    operationId: 'withdrawFromGroupBuy',
    summary: 'Withdraw the clinic from an open group buy',
    changes: ['groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => withdrawFromGroupBuy(context, params.id),
  }),
];
