import { labCaseCommentRoutes } from '../partners/labCases/labCaseComments.routes.js';
import { labCaseFileRoutes } from '../partners/labCases/labCaseFiles.routes.js';
import { labCaseRoutes } from '../partners/labCases/labCases.routes.js';
import { partnerRoutes } from '../partners/partners/partners.routes.js';
import { priceComparisonRoutes } from '../partners/priceRequests/priceComparisons.routes.js';
import { priceRequestRoutes } from '../partners/priceRequests/priceRequests.routes.js';
import type { Area } from './area.js';

export const casesArea: Area = {
  routes: [
    ...partnerRoutes,
    ...labCaseRoutes,
    ...labCaseCommentRoutes,
    ...labCaseFileRoutes,
    ...priceRequestRoutes,
    ...priceComparisonRoutes,
  ],
  jobs: [],
};
