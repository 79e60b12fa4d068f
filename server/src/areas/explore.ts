import { exploreRoutes } from '../modules/explore/explore.routes.js';
import type { Area } from './area.js';

export const exploreArea: Area = {
  routes: [...exploreRoutes],
  jobs: [],
};
