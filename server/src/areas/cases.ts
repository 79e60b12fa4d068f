import { partnerRoutes } from '../modules/partners/partners.routes.js';
import type { Area } from './area.js';

export const casesArea: Area = {
  routes: [...partnerRoutes],
  jobs: [],
};
