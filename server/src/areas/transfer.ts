import { exportRoutes } from '../modules/exports/exports.routes.js';
import {
  cleanUpImportsJob,
  runImportJob,
} from '../modules/imports/imports.jobs.js';
import { importRoutes } from '../modules/imports/imports.routes.js';
import type { Area } from './area.js';

export const transferArea: Area = {
  routes: [...importRoutes, ...exportRoutes],
  jobs: [runImportJob, cleanUpImportsJob],
};
