import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { WORKBOOK_CONTENT_TYPE } from '../../platform/index.js';
import {
  dailyReportSchema,
  dayPaymentQuerySchema,
  dayQuerySchema,
  monthlyReportSchema,
  monthQuerySchema,
  reportPaymentSchema,
  workbookQuerySchema,
} from './reports.schemas.js';
import {
  getDailyReport,
  getMonthlyReport,
  getReportWorkbook,
  listDayPayments,
} from './reports.service.js';

export const reportRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/reports/monthly',
    operationId: 'getMonthlyReport',
    summary: 'Get the income, expenses and outstanding amount of a month',
    reads: ['invoices', 'expenses', 'members', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: monthQuerySchema,
    response: monthlyReportSchema,
    handle: (context, { query }) => getMonthlyReport(context, query.month),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/reports/monthly/xlsx',
    operationId: 'downloadMonthlyReport',
    summary:
      'Download the report of a month, with its payments and expenses, as a workbook',
    reads: [],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: workbookQuerySchema,
    response: binaryResponseSchema,
    responseType: WORKBOOK_CONTENT_TYPE,
    queue: 'reports',
    handle: (context, { query }) => getReportWorkbook(context, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/reports/daily',
    operationId: 'getDailyReport',
    summary: 'Get the income of a day by payment method',
    reads: ['invoices', 'expenses', 'members'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: dayQuerySchema,
    response: dailyReportSchema,
    handle: (context, { query }) => getDailyReport(context, query.date),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/payments',
    operationId: 'listDayPayments',
    summary: 'List the payments and refunds of a day, latest first',
    reads: ['invoices', 'patients', 'members'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: dayPaymentQuerySchema,
    response: createPageSchema(reportPaymentSchema),
    handle: (context, { query }) => listDayPayments(context, query),
  }),
];
