import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import {
  availableSlotSchema,
  bookingQuerySchema,
  bookingWarningSchema,
  clinicSlotsQuerySchema,
} from './availability.schemas.js';
import { listDaySlots } from './availability.service.js';
import { checkBookingStarts } from './bookingCheck.service.js';

export const availabilityRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/available-slots',
    operationId: 'listAvailableSlots',
    summary: "List one day's free slots within working hours",
    reads: ['availability', 'members', 'workingHours', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: clinicSlotsQuerySchema,
    response: createPageSchema(availableSlotSchema),
    handle: async (context, { query }) =>
      buildWholePage(await listDaySlots(context, context.organisation, query)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/booking-warnings',
    operationId: 'listBookingWarnings',
    summary: 'List the reasons to ask before booking a time; none forbids it',
    reads: ['appointments', 'members', 'workingHours', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: bookingQuerySchema,
    response: createPageSchema(bookingWarningSchema),
    async handle(context, { query }) {
      const checks = await checkBookingStarts(context, query, [query.start]);
      return buildWholePage(checks.flatMap(check => check.warnings));
    },
  }),
];
