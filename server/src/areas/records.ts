import { healthFileRoutes } from '../modules/healthFiles/healthFiles.routes.js';
import { patientDeletionRoutes } from '../modules/patientDeletion/patientDeletion.routes.js';
import { patientRoutes } from '../modules/patients/patients.routes.js';
import { planRoutes } from '../modules/plans/plans.routes.js';
import { priceListRoutes } from '../modules/priceList/priceList.routes.js';
import { visitRoutes } from '../modules/visits/visits.routes.js';
import type { Area } from './area.js';

export const recordsArea: Area = {
  routes: [
    ...patientRoutes,
    ...patientDeletionRoutes,
    ...visitRoutes,
    ...planRoutes,
    ...healthFileRoutes,
    ...priceListRoutes,
  ],
  jobs: [],
};
