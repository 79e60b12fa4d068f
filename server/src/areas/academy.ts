import { courseRoutes } from '../directory/courses/courses.routes.js';
import { enrolmentRoutes } from '../directory/courses/enrolments.routes.js';
import type { Area } from './area.js';

export const academyArea: Area = {
  routes: [...courseRoutes, ...enrolmentRoutes],
  jobs: [],
};
