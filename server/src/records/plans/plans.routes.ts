import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addPlanItemActions } from './planItemRules.js';
import {
  newPlanItemSchema,
  newPlanItemsSchema,
  planItemChangesSchema,
  planItemParamsSchema,
  planItemSchema,
} from './plans.schemas.js';
import {
  createPlanItem,
  createPlanItems,
  deletePlanItem,
  listPlanItems,
  updatePlanItem,
} from './plans.service.js';

export const planRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/plan-items',
    operationId: 'listPlanItems',
    summary: "List a patient's whole treatment plan",
    reads: ['planItems', 'labCases', 'members'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(planItemSchema),
    async handle(context, { params }) {
      const items = await listPlanItems(context, params.id);
      return buildWholePage(
        items.map(item => addPlanItemActions(context, item)),
      );
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/plan-items',
    operationId: 'createPlanItem',
    summary: "Add an item to a patient's treatment plan",
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newPlanItemSchema,
    response: planItemSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      addPlanItemActions(
        context,
        await createPlanItem(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/plan-items/batch',
    operationId: 'createPlanItems',
    summary: "Add several items to a patient's treatment plan, all or none",
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newPlanItemsSchema,
    response: createPageSchema(planItemSchema),
    status: 201,
    async handle(context, { params, body }) {
      const items = await createPlanItems(context, params.id, body.items);
      return buildWholePage(
        items.map(item => addPlanItemActions(context, item)),
      );
    },
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/plan-items/{itemId}',
    operationId: 'updatePlanItem',
    summary:
      'Update a plan item; one on an invoice cannot be repriced or cancelled',
    changes: ['planItems', 'invoices'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: planItemParamsSchema,
    body: planItemChangesSchema,
    response: planItemSchema,
    handle: async (context, { params, body }) =>
      addPlanItemActions(
        context,
        await updatePlanItem(context, params.id, params.itemId, body),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/plan-items/{itemId}',
    operationId: 'deletePlanItem',
    summary: 'Delete a plan item that is on no invoice',
    changes: ['planItems', 'invoices', 'labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: planItemParamsSchema,
    handle: (context, { params }) =>
      deletePlanItem(context, params.id, params.itemId),
  }),
];
