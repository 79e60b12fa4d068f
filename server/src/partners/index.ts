import { sql } from '../db/query.js';
import type { DomainManifest } from '../domain.js';
import {
  cancelOpenRecords,
  selectNotifiedRecordIds,
  selectOpenRecords,
} from './cancellation.js';
import { casePriceRoutes } from './casePrices/casePrices.routes.js';
import { caseSenderRoutes } from './caseSenders/caseSenders.routes.js';
import { customerRoutes } from './customers/customers.routes.js';
import { eraseOrganisation, erasePatient } from './erasure.js';
import { buildOrganisationExport } from './export.js';
import { mergePatients } from './merge.js';
import { endExpiredGroupBuysJob } from './groupBuys/groupBuys.jobs.js';
import { groupBuyRoutes } from './groupBuys/groupBuys.routes.js';
import { labCaseCommentRoutes } from './labCases/labCaseComments.routes.js';
import { labCaseFileRoutes } from './labCases/labCaseFiles.routes.js';
import { labCaseFormRoutes } from './labCases/labCaseForm.routes.js';
import { labCaseRoutes } from './labCases/labCases.routes.js';
import { orderRoutes } from './orders/orders.routes.js';
import { buildAccountAmountCondition } from './partnerAccounts/accountLifecycle.js';
import { adjustmentRoutes } from './partnerAccounts/adjustments.routes.js';
import { partnerAccountRoutes } from './partnerAccounts/partnerAccounts.routes.js';
import { partnerPaymentRoutes } from './partnerAccounts/partnerPayments.routes.js';
import { partnerRoutes } from './partners/partners.routes.js';
import { priceComparisonRoutes } from './priceRequests/priceComparisons.routes.js';
import { priceRequestRoutes } from './priceRequests/priceRequests.routes.js';
import { productRoutes } from './products/products.routes.js';

export { updateUnpricedWorkCurrency } from './charges/charges.service.js';
export { labCaseSchema } from './labCases/labCases.schemas.js';
export { chargedCaseSchema } from './partnerAccounts/partnerStatements.schemas.js';
export { CHARGED_CASE_JSON } from './partnerAccounts/partnerStatements.sql.js';
export { saveImportedProducts } from './products/productImport.service.js';
export { DEFAULT_LOW_STOCK_THRESHOLD } from './products/products.service.js';

export const partnersManifest: DomainManifest = {
  routes: [
    ...partnerRoutes,
    ...customerRoutes,
    ...caseSenderRoutes,
    ...casePriceRoutes,
    ...labCaseRoutes,
    ...labCaseFormRoutes,
    ...labCaseCommentRoutes,
    ...labCaseFileRoutes,
    ...priceRequestRoutes,
    ...priceComparisonRoutes,
    ...productRoutes,
    ...orderRoutes,
    ...groupBuyRoutes,
    ...partnerAccountRoutes,
    ...partnerPaymentRoutes,
    ...adjustmentRoutes,
  ],
  jobs: [endExpiredGroupBuysJob],
  buildOrganisationExport,
  exportExemptions: {
    lab_case_counters: 'Each case has its number.',
    order_counters: 'Each order has its number.',
  },
  buildAmountCondition: id => sql`
    EXISTS (SELECT FROM lab_cases WHERE coalesce(provider_org_id, clinic_id) = ${id} AND price IS NOT NULL)
    OR EXISTS (SELECT FROM case_prices WHERE provider_org_id = ${id})
    OR EXISTS (SELECT FROM price_requests WHERE to_org_id = ${id} AND quote_price IS NOT NULL)
    OR EXISTS (SELECT FROM products WHERE store_id = ${id})
    OR EXISTS (SELECT FROM orders WHERE store_id = ${id})
    OR EXISTS (SELECT FROM group_buys WHERE store_id = ${id})
    OR ${buildAccountAmountCondition(id)}`,
  selectNotifiedRecordIds,
  selectOpenRecords,
  cancelOpenRecords,
  mergePatients,
  erasePatient,
  eraseOrganisation,
  erasureExemptions: {
    group_buys:
      'The clinics that joined keep it, and it holds no personal data.',
    group_buy_joins: 'The store keeps it, and it holds no personal data.',
  },
};
