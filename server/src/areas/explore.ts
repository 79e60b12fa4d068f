import { dentistProfileRoutes } from '../modules/dentistProfiles/dentistProfiles.routes.js';
import { exploreRoutes } from '../modules/explore/explore.routes.js';
import { publicPageRoutes } from '../modules/publicPages/publicPages.routes.js';
import type { Area } from './area.js';

export const exploreArea: Area = {
  routes: [...exploreRoutes, ...dentistProfileRoutes, ...publicPageRoutes],
  jobs: [],
};
