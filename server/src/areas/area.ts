import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';

/** The routes and jobs of one part of the product. */
export interface Area {
  routes: Route[];
  jobs: Job[];
}
