import { courseRoutes } from '../modules/courses/courses.routes.js';
import { enrolmentRoutes } from '../modules/courses/enrolments.routes.js';
import type { Area } from './area.js';

export const academyArea: Area = {
  routes: [...courseRoutes, ...enrolmentRoutes],
  jobs: [],
};
