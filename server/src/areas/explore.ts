import { dentistProfileRoutes } from '../directory/dentistProfiles/dentistProfiles.routes.js';
import { exploreRoutes } from '../directory/explore/explore.routes.js';
import { publicPageRoutes } from '../directory/publicPages/publicPages.routes.js';
import type { Area } from './area.js';

export const exploreArea: Area = {
  routes: [...exploreRoutes, ...dentistProfileRoutes, ...publicPageRoutes],
  jobs: [],
};
