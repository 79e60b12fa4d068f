import type { DomainManifest } from '../domain.js';
import { myRecordRoutes } from './myRecords/myRecords.routes.js';
import { offlineCopyRoutes } from './offlineCopy/offlineCopy.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { todayRoutes } from './today/today.routes.js';

export const reportingManifest: DomainManifest = {
  routes: [
    ...todayRoutes,
    ...reportRoutes,
    ...myRecordRoutes,
    ...offlineCopyRoutes,
  ],
  jobs: [],
};
