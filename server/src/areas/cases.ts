import { labCaseCommentRoutes } from '../modules/labCases/labCaseComments.routes.js';
import { labCaseFileRoutes } from '../modules/labCases/labCaseFiles.routes.js';
import { labCaseRoutes } from '../modules/labCases/labCases.routes.js';
import { partnerRoutes } from '../modules/partners/partners.routes.js';
import { priceComparisonRoutes } from '../modules/priceRequests/priceComparisons.routes.js';
import { priceRequestRoutes } from '../modules/priceRequests/priceRequests.routes.js';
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
