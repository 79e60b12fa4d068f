import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import {
  availableSlotSchema,
  availableSlotsQuerySchema,
} from './availability.schemas.js';
import { listDaySlots } from './availability.service.js';

export const availabilityRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/available-slots',
    operationId: 'listAvailableSlots',
    summary: "List one day's free slots within working hours",
    reads: ['availability', 'members', 'workingHours', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: availableSlotsQuerySchema,
    response: createPageSchema(availableSlotSchema),
    handle: async (context, { query }) =>
      buildWholePage(await listDaySlots(context, context.organisation, query)),
  }),
];
