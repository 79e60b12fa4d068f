import type { DomainManifest } from '../domain.js';
import { appointmentOverviewRoutes } from './appointmentOverview/appointmentOverview.routes.js';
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
    ...myRecordRoutes,
    ...offlineCopyRoutes,
    ...myAccountRoutes,
  ],
  jobs: [],
};
