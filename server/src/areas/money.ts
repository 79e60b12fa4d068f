import { expenseRoutes } from '../billing/expenses/expenses.routes.js';
import { instalmentRoutes } from '../billing/instalments/instalments.routes.js';
import { invoicePdfRoutes } from '../billing/invoicePdf/invoicePdf.routes.js';
import { invoiceRoutes } from '../billing/invoices/invoices.routes.js';
import { paymentRoutes } from '../billing/payments/payments.routes.js';
import { reportRoutes } from '../reporting/reports/reports.routes.js';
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
