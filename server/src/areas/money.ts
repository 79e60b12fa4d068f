import { expenseRoutes } from '../modules/expenses/expenses.routes.js';
import { instalmentRoutes } from '../modules/instalments/instalments.routes.js';
import { invoicePdfRoutes } from '../modules/invoicePdf/invoicePdf.routes.js';
import { invoiceRoutes } from '../modules/invoices/invoices.routes.js';
import { paymentRoutes } from '../modules/payments/payments.routes.js';
import { reportRoutes } from '../modules/reports/reports.routes.js';
import type { Area } from './area.js';

export const moneyArea: Area = {
  routes: [
    ...invoiceRoutes,
    ...invoicePdfRoutes,
    ...paymentRoutes,
    ...instalmentRoutes,
    ...expenseRoutes,
    ...reportRoutes,
  ],
  jobs: [],
};
