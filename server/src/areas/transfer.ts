import { exportRoutes } from '../lifecycle/exports/exports.routes.js';
import {
  cleanUpImportsJob,
  runImportJob,
} from '../lifecycle/imports/imports.jobs.js';
import { importRoutes } from '../lifecycle/imports/imports.routes.js';
import type { Area } from './area.js';

export const transferArea: Area = {
  routes: [...importRoutes, ...exportRoutes],
  jobs: [runImportJob, cleanUpImportsJob],
};
