import { sql } from '../db/query.js';
import type { DomainManifest } from '../domain.js';
import { checkoutRoutes } from './checkout/checkout.routes.js';
import { eraseOrganisation, erasePatient } from './erasure.js';
import { expenseRoutes } from './expenses/expenses.routes.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { mergePatients } from './merge.js';
import { instalmentRoutes } from './instalments/instalments.routes.js';
import { invoicePdfRoutes } from './invoicePdf/invoicePdf.routes.js';
import { invoiceRoutes } from './invoices/invoices.routes.js';
import { patientAccountRoutes } from './patientAccounts/patientAccounts.routes.js';
import { patientPaymentRoutes } from './payments/patientPayments.routes.js';
import { paymentRoutes } from './payments/payments.routes.js';
import { receiptRoutes } from './receipts/receipts.routes.js';
import { statementRoutes } from './statements/statements.routes.js';
import { writeOffRoutes } from './writeOffs/writeOffs.routes.js';

export {
  STANDARD_CATEGORIES,
  type Expense,
  type StandardCategory,
} from './expenses/expenses.schemas.js';
export { EXPENSE_COLUMNS } from './expenses/expenses.sql.js';
export {
  deleteSourcedExpense,
  saveSourcedExpense,
} from './expenses/sourcedExpenses.service.js';
export { createInvoicePdfResponse } from './invoicePdf/invoicePdf.service.js';
export {
  invoiceDetailSchema,
  invoiceSchema,
  paymentSchema,
} from './invoices/invoices.schemas.js';
export { findClinicInvoice, getInvoice } from './invoices/invoices.service.js';
export {
  IS_INVOICE_REFUNDED,
  PAYMENT_COLUMNS,
} from './invoices/invoices.sql.js';
export {
  issueFirstInvoices,
  issueOpeningInvoices,
} from './invoices/openingInvoices.service.js';
export { paymentMethodSchema } from './ledger/paymentMethod.schemas.js';
export {
  patientAccountSchema,
  patientInstalmentSchema,
} from './patientAccounts/patientAccounts.schemas.js';
export {
  getPatientAccount,
  listPatientInstalments,
} from './patientAccounts/patientAccounts.service.js';
export { PAYMENT_METHOD_LABELS } from './payments/paymentMethodLabels.js';
export { paymentParamsSchema } from './payments/payments.schemas.js';
export { createReceiptPdfResponse } from './receipts/receipts.service.js';
export { statementEntrySchema } from './statements/statements.schemas.js';
export {
  createStatementPdfResponse,
  listStatementEntries,
} from './statements/statements.service.js';

export const billingManifest: DomainManifest = {
  routes: [
    ...invoiceRoutes,
    ...invoicePdfRoutes,
    ...writeOffRoutes,
    ...paymentRoutes,
    ...patientPaymentRoutes,
    ...patientAccountRoutes,
    ...statementRoutes,
    ...receiptRoutes,
    ...checkoutRoutes,
    ...instalmentRoutes,
    ...expenseRoutes,
  ],
  jobs: [],
  buildOrganisationExport,
  buildUserExport,
  exportExemptions: {
    invoice_counters: 'Each invoice has its number.',
    patient_accounts: 'It holds totals of the invoices and payments.',
    receipt_counters: 'Each payment has its receipt number.',
  },
  buildAmountCondition: id => sql`
    EXISTS (SELECT FROM invoices WHERE clinic_id = ${id})
    OR EXISTS (SELECT FROM payments WHERE clinic_id = ${id})
    OR EXISTS (SELECT FROM expenses WHERE clinic_id = ${id})`,
  mergePatients,
  erasePatient,
  eraseOrganisation,
};
