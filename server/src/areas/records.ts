import { healthFileRoutes } from '../records/healthFiles/healthFiles.routes.js';
import { patientDeletionRoutes } from '../lifecycle/patientDeletion/patientDeletion.routes.js';
import { patientRoutes } from '../records/patients/patients.routes.js';
import { planRoutes } from '../records/plans/plans.routes.js';
import { priceListRoutes } from '../records/priceList/priceList.routes.js';
import { visitRoutes } from '../scheduling/visits/visits.routes.js';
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
