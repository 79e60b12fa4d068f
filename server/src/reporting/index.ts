import { sql } from '../db/query.js';
import type { DomainManifest } from '../domain.js';
import { appointmentOverviewRoutes } from './appointmentOverview/appointmentOverview.routes.js';
import { storeCommissionMonthsJob } from './commissions/commissions.jobs.js';
import { commissionRoutes } from './commissions/commissions.routes.js';
import { payoutRoutes } from './commissions/payouts.routes.js';
import { eraseOrganisation } from './erasure.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { myAccountRoutes } from './myRecords/myAccount.routes.js';
import { myRecordRoutes } from './myRecords/myRecords.routes.js';
import { offlineCopyRoutes } from './offlineCopy/offlineCopy.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { todayRoutes } from './today/today.routes.js';

export const reportingManifest: DomainManifest = {
  routes: [
    ...todayRoutes,
    ...appointmentOverviewRoutes,
    ...reportRoutes,
    ...commissionRoutes,
    ...payoutRoutes,
    ...myRecordRoutes,
    ...offlineCopyRoutes,
    ...myAccountRoutes,
  ],
  jobs: [storeCommissionMonthsJob],
  buildOrganisationExport,
  buildUserExport,
  exportExemptions: {
    commission_months: 'It holds totals of the allocations and lab cases.',
  },
  buildAmountCondition: id =>
    sql`EXISTS (SELECT FROM case_costs WHERE clinic_id = ${id})`,
  eraseOrganisation,
};
