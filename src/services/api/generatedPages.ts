// Generated from server/openapi.json by "npm run generate". Do not edit.

import type { SkipToken } from '@reduxjs/toolkit/query';
import type * as Api from './generated';
import { api } from './generated';
import { infiniteQueryOptions, usePagedQuery } from './usePagedQuery';

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    listInboxPages: build.infiniteQuery<
      Api.ListInboxApiResponse,
      Omit<Api.ListInboxApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listInbox',
        url: `/me/notifications`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['notifications'],
    }),
    listDevicesPages: build.infiniteQuery<
      Api.ListDevicesApiResponse,
      Omit<Api.ListDevicesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listDevices',
        url: `/me/devices`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['devices'],
    }),
    listAuditEntriesPages: build.infiniteQuery<
      Api.ListAuditEntriesApiResponse,
      Omit<Api.ListAuditEntriesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listAuditEntries',
        url: `/organisations/${queryArg.organisationId}/audit-log`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          category: queryArg.category,
        },
      }),
      providesTags: [
        'members',
        'invitations',
        'patients',
        'healthFiles',
        'patientLinks',
        'invoices',
        'expenses',
        'imports',
      ],
    }),
    listPatientsPages: build.infiniteQuery<
      Api.ListPatientsApiResponse,
      Omit<Api.ListPatientsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listPatients',
        url: `/organisations/${queryArg.organisationId}/patients`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
          status: queryArg.status,
        },
      }),
      providesTags: ['patients', 'invoices'],
    }),
    listUnassignedAppointmentsPages: build.infiniteQuery<
      Api.ListUnassignedAppointmentsApiResponse,
      Omit<Api.ListUnassignedAppointmentsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listUnassignedAppointments',
        url: `/organisations/${queryArg.organisationId}/unassigned-appointments`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['appointments', 'patients', 'members'],
    }),
    listMyBookingsPages: build.infiniteQuery<
      Api.ListMyBookingsApiResponse,
      Omit<Api.ListMyBookingsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listMyBookings',
        url: `/me/bookings`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: [
        'appointments',
        'patients',
        'healthFiles',
        'organisations',
        'account',
      ],
    }),
    listVisitsPages: build.infiniteQuery<
      Api.ListVisitsApiResponse,
      Omit<Api.ListVisitsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listVisits',
        url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/visits`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['appointments', 'visitNotes', 'members', 'patients'],
    }),
    listFollowUpsPages: build.infiniteQuery<
      Api.ListFollowUpsApiResponse,
      Omit<Api.ListFollowUpsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listFollowUps',
        url: `/organisations/${queryArg.organisationId}/follow-ups`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          kind: queryArg.kind,
          status: queryArg.status,
        },
      }),
      providesTags: [
        'followUps',
        'appointments',
        'patients',
        'members',
        'workingHours',
        'planItems',
      ],
    }),
    listMyAppointmentsPages: build.infiniteQuery<
      Api.ListMyAppointmentsApiResponse,
      Omit<Api.ListMyAppointmentsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listMyAppointments',
        url: `/me/appointments`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: [
        'appointments',
        'bookingRequests',
        'organisations',
        'account',
      ],
    }),
    listMyBookingRequestsPages: build.infiniteQuery<
      Api.ListMyBookingRequestsApiResponse,
      Omit<Api.ListMyBookingRequestsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listMyBookingRequests',
        url: `/me/booking-requests`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
      providesTags: [
        'bookingRequests',
        'appointments',
        'organisations',
        'account',
      ],
    }),
    listBookingRequestsPages: build.infiniteQuery<
      Api.ListBookingRequestsApiResponse,
      Omit<Api.ListBookingRequestsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listBookingRequests',
        url: `/organisations/${queryArg.organisationId}/booking-requests`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          state: queryArg.state,
        },
      }),
      providesTags: [
        'bookingRequests',
        'patients',
        'appointments',
        'availability',
        'workingHours',
        'members',
      ],
    }),
    listInvoicesPages: build.infiniteQuery<
      Api.ListInvoicesApiResponse,
      Omit<Api.ListInvoicesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listInvoices',
        url: `/organisations/${queryArg.organisationId}/invoices`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
          status: queryArg.status,
          patientId: queryArg.patientId,
        },
      }),
      providesTags: ['invoices', 'patients'],
    }),
    listDebtorsPages: build.infiniteQuery<
      Api.ListDebtorsApiResponse,
      Omit<Api.ListDebtorsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listDebtors',
        url: `/organisations/${queryArg.organisationId}/debtors`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          sort: queryArg.sort,
        },
      }),
      providesTags: ['patientAccounts', 'invoices', 'patients'],
    }),
    listDueInstalmentsPages: build.infiniteQuery<
      Api.ListDueInstalmentsApiResponse,
      Omit<Api.ListDueInstalmentsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listDueInstalments',
        url: `/organisations/${queryArg.organisationId}/instalments`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
      providesTags: ['invoices', 'patients'],
    }),
    listExpensesPages: build.infiniteQuery<
      Api.ListExpensesApiResponse,
      Omit<Api.ListExpensesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listExpenses',
        url: `/organisations/${queryArg.organisationId}/expenses`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          category: queryArg.category,
        },
      }),
      providesTags: ['expenses', 'organisations', 'members'],
    }),
    listPartnersPages: build.infiniteQuery<
      Api.ListPartnersApiResponse,
      Omit<Api.ListPartnersApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listPartners',
        url: `/organisations/${queryArg.organisationId}/partners`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          type: queryArg.type,
          query: queryArg.query,
        },
      }),
      providesTags: ['organisations'],
    }),
    listCustomersPages: build.infiniteQuery<
      Api.ListCustomersApiResponse,
      Omit<Api.ListCustomersApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCustomers',
        url: `/organisations/${queryArg.organisationId}/customers`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
        },
      }),
      providesTags: ['customers'],
    }),
    listCaseSendersPages: build.infiniteQuery<
      Api.ListCaseSendersApiResponse,
      Omit<Api.ListCaseSendersApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCaseSenders',
        url: `/organisations/${queryArg.organisationId}/case-senders`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
        },
      }),
      providesTags: ['labCases', 'priceRequests', 'customers', 'organisations'],
    }),
    listCasePricesPages: build.infiniteQuery<
      Api.ListCasePricesApiResponse,
      Omit<Api.ListCasePricesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCasePrices',
        url: `/organisations/${queryArg.organisationId}/case-prices`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['casePrices', 'customers', 'organisations'],
    }),
    listLabCasesPages: build.infiniteQuery<
      Api.ListLabCasesApiResponse,
      Omit<Api.ListLabCasesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listLabCases',
        url: `/organisations/${queryArg.organisationId}/lab-cases`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          partnerId: queryArg.partnerId,
          dueBy: queryArg.dueBy,
          technicianUserId: queryArg.technicianUserId,
          status: queryArg.status,
          kind: queryArg.kind,
          patientId: queryArg.patientId,
          externalProviderName: queryArg.externalProviderName,
          deliveredMonth: queryArg.deliveredMonth,
          query: queryArg.query,
        },
      }),
      providesTags: ['labCases', 'organisations', 'members', 'customers'],
    }),
    listPriceRequestsPages: build.infiniteQuery<
      Api.ListPriceRequestsApiResponse,
      Omit<Api.ListPriceRequestsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listPriceRequests',
        url: `/organisations/${queryArg.organisationId}/price-requests`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
      providesTags: ['priceRequests', 'organisations'],
    }),
    listPriceComparisonsPages: build.infiniteQuery<
      Api.ListPriceComparisonsApiResponse,
      Omit<Api.ListPriceComparisonsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listPriceComparisons',
        url: `/organisations/${queryArg.organisationId}/price-comparisons`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['priceComparisons', 'organisations'],
    }),
    listProductsPages: build.infiniteQuery<
      Api.ListProductsApiResponse,
      Omit<Api.ListProductsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listProducts',
        url: `/organisations/${queryArg.organisationId}/products`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
          category: queryArg.category,
          stockLevel: queryArg.stockLevel,
        },
      }),
      providesTags: ['products'],
    }),
    listCatalogueProductsPages: build.infiniteQuery<
      Api.ListCatalogueProductsApiResponse,
      Omit<Api.ListCatalogueProductsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCatalogueProducts',
        url: `/organisations/${queryArg.organisationId}/partners/${queryArg.id}/products`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          query: queryArg.query,
          category: queryArg.category,
          ids: queryArg.ids,
        },
      }),
      providesTags: ['orders', 'organisations'],
    }),
    listOrdersPages: build.infiniteQuery<
      Api.ListOrdersApiResponse,
      Omit<Api.ListOrdersApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listOrders',
        url: `/organisations/${queryArg.organisationId}/orders`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          status: queryArg.status,
          cartKey: queryArg.cartKey,
        },
      }),
      providesTags: ['orders', 'organisations', 'customers'],
    }),
    listGroupBuysPages: build.infiniteQuery<
      Api.ListGroupBuysApiResponse,
      Omit<Api.ListGroupBuysApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listGroupBuys',
        url: `/organisations/${queryArg.organisationId}/group-buys`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          phase: queryArg.phase,
        },
      }),
      providesTags: ['groupBuys', 'organisations'],
    }),
    listGroupBuyJoinsPages: build.infiniteQuery<
      Api.ListGroupBuyJoinsApiResponse,
      Omit<Api.ListGroupBuyJoinsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listGroupBuyJoins',
        url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}/joins`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['groupBuys', 'organisations'],
    }),
    listExploreListingsPages: build.infiniteQuery<
      Api.ListExploreListingsApiResponse,
      Omit<Api.ListExploreListingsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listExploreListings',
        url: `/explore/organisations`,
        params: {
          country: queryArg.country,
          type: queryArg.type,
          query: queryArg.query,
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          south: queryArg.south,
          north: queryArg.north,
          west: queryArg.west,
          east: queryArg.east,
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
      providesTags: ['organisations', 'workingHours'],
    }),
    listCoursesPages: build.infiniteQuery<
      Api.ListCoursesApiResponse,
      Omit<Api.ListCoursesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCourses',
        url: `/organisations/${queryArg.organisationId}/courses`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          period: queryArg.period,
        },
      }),
      providesTags: ['courses', 'organisations'],
    }),
    listOpenCoursesPages: build.infiniteQuery<
      Api.ListOpenCoursesApiResponse,
      Omit<Api.ListOpenCoursesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listOpenCourses',
        url: `/explore/courses`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          academyId: queryArg.academyId,
          country: queryArg.country,
        },
      }),
      providesTags: ['courses', 'enrolments', 'organisations'],
    }),
    listCourseParticipantsPages: build.infiniteQuery<
      Api.ListCourseParticipantsApiResponse,
      Omit<Api.ListCourseParticipantsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listCourseParticipants',
        url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
      providesTags: ['enrolments'],
    }),
    listMyEnrolmentsPages: build.infiniteQuery<
      Api.ListMyEnrolmentsApiResponse,
      Omit<Api.ListMyEnrolmentsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listMyEnrolments',
        url: `/me/enrolments`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          period: queryArg.period,
        },
      }),
      providesTags: ['courses', 'enrolments', 'organisations'],
    }),
    listDayPaymentsPages: build.infiniteQuery<
      Api.ListDayPaymentsApiResponse,
      Omit<Api.ListDayPaymentsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listDayPayments',
        url: `/organisations/${queryArg.organisationId}/payments`,
        params: {
          cursor: pageParam || undefined,
          limit: queryArg.limit,
          date: queryArg.date,
        },
      }),
      providesTags: ['invoices', 'patients', 'members'],
    }),
    listMyInvoicesPages: build.infiniteQuery<
      Api.ListMyInvoicesApiResponse,
      Omit<Api.ListMyInvoicesApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listMyInvoices',
        url: `/me/patient-links/${queryArg.id}/invoices`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['patientLinks', 'invoices'],
    }),
    listImportsPages: build.infiniteQuery<
      Api.ListImportsApiResponse,
      Omit<Api.ListImportsApiArg, 'cursor'>,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        operationId: 'listImports',
        url: `/organisations/${queryArg.organisationId}/imports`,
        params: { cursor: pageParam || undefined, limit: queryArg.limit },
      }),
      providesTags: ['imports'],
    }),
  }),
});

export function useListInboxPages(
  args: Omit<Api.ListInboxApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listInboxPages.useInfiniteQuery(args));
}

export function useListDevicesPages(
  args: Omit<Api.ListDevicesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listDevicesPages.useInfiniteQuery(args));
}

export function useListAuditEntriesPages(
  args: Omit<Api.ListAuditEntriesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listAuditEntriesPages.useInfiniteQuery(args));
}

export function useListPatientsPages(
  args: Omit<Api.ListPatientsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listPatientsPages.useInfiniteQuery(args));
}

export function useListUnassignedAppointmentsPages(
  args: Omit<Api.ListUnassignedAppointmentsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listUnassignedAppointmentsPages.useInfiniteQuery(args),
  );
}

export function useListMyBookingsPages(
  args: Omit<Api.ListMyBookingsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listMyBookingsPages.useInfiniteQuery(args));
}

export function useListVisitsPages(
  args: Omit<Api.ListVisitsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listVisitsPages.useInfiniteQuery(args));
}

export function useListFollowUpsPages(
  args: Omit<Api.ListFollowUpsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listFollowUpsPages.useInfiniteQuery(args));
}

export function useListMyAppointmentsPages(
  args: Omit<Api.ListMyAppointmentsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listMyAppointmentsPages.useInfiniteQuery(args),
  );
}

export function useListMyBookingRequestsPages(
  args: Omit<Api.ListMyBookingRequestsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listMyBookingRequestsPages.useInfiniteQuery(args),
  );
}

export function useListBookingRequestsPages(
  args: Omit<Api.ListBookingRequestsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listBookingRequestsPages.useInfiniteQuery(args),
  );
}

export function useListInvoicesPages(
  args: Omit<Api.ListInvoicesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listInvoicesPages.useInfiniteQuery(args));
}

export function useListDebtorsPages(
  args: Omit<Api.ListDebtorsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listDebtorsPages.useInfiniteQuery(args));
}

export function useListDueInstalmentsPages(
  args: Omit<Api.ListDueInstalmentsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listDueInstalmentsPages.useInfiniteQuery(args),
  );
}

export function useListExpensesPages(
  args: Omit<Api.ListExpensesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listExpensesPages.useInfiniteQuery(args));
}

export function useListPartnersPages(
  args: Omit<Api.ListPartnersApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listPartnersPages.useInfiniteQuery(args));
}

export function useListCustomersPages(
  args: Omit<Api.ListCustomersApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listCustomersPages.useInfiniteQuery(args));
}

export function useListCaseSendersPages(
  args: Omit<Api.ListCaseSendersApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listCaseSendersPages.useInfiniteQuery(args));
}

export function useListCasePricesPages(
  args: Omit<Api.ListCasePricesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listCasePricesPages.useInfiniteQuery(args));
}

export function useListLabCasesPages(
  args: Omit<Api.ListLabCasesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listLabCasesPages.useInfiniteQuery(args));
}

export function useListPriceRequestsPages(
  args: Omit<Api.ListPriceRequestsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listPriceRequestsPages.useInfiniteQuery(args));
}

export function useListPriceComparisonsPages(
  args: Omit<Api.ListPriceComparisonsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listPriceComparisonsPages.useInfiniteQuery(args),
  );
}

export function useListProductsPages(
  args: Omit<Api.ListProductsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listProductsPages.useInfiniteQuery(args));
}

export function useListCatalogueProductsPages(
  args: Omit<Api.ListCatalogueProductsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listCatalogueProductsPages.useInfiniteQuery(args),
  );
}

export function useListOrdersPages(
  args: Omit<Api.ListOrdersApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listOrdersPages.useInfiniteQuery(args));
}

export function useListGroupBuysPages(
  args: Omit<Api.ListGroupBuysApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listGroupBuysPages.useInfiniteQuery(args));
}

export function useListGroupBuyJoinsPages(
  args: Omit<Api.ListGroupBuyJoinsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listGroupBuyJoinsPages.useInfiniteQuery(args));
}

export function useListExploreListingsPages(
  args: Omit<Api.ListExploreListingsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listExploreListingsPages.useInfiniteQuery(args),
  );
}

export function useListCoursesPages(
  args: Omit<Api.ListCoursesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listCoursesPages.useInfiniteQuery(args));
}

export function useListOpenCoursesPages(
  args: Omit<Api.ListOpenCoursesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listOpenCoursesPages.useInfiniteQuery(args));
}

export function useListCourseParticipantsPages(
  args: Omit<Api.ListCourseParticipantsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(
    endpoints.listCourseParticipantsPages.useInfiniteQuery(args),
  );
}

export function useListMyEnrolmentsPages(
  args: Omit<Api.ListMyEnrolmentsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listMyEnrolmentsPages.useInfiniteQuery(args));
}

export function useListDayPaymentsPages(
  args: Omit<Api.ListDayPaymentsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listDayPaymentsPages.useInfiniteQuery(args));
}

export function useListMyInvoicesPages(
  args: Omit<Api.ListMyInvoicesApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listMyInvoicesPages.useInfiniteQuery(args));
}

export function useListImportsPages(
  args: Omit<Api.ListImportsApiArg, 'cursor'> | SkipToken,
) {
  return usePagedQuery(endpoints.listImportsPages.useInfiniteQuery(args));
}
