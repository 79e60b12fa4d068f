import { invoiceRoutes } from '../modules/invoices/invoices.routes.js';
import { paymentRoutes } from '../modules/payments/payments.routes.js';
import type { Area } from './area.js';

export const moneyArea: Area = {
  routes: [...invoiceRoutes, ...paymentRoutes],
  jobs: [],
};
