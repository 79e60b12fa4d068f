import { patientRoutes } from '../modules/patients/patients.routes.js';
import { priceListRoutes } from '../modules/priceList/priceList.routes.js';
import { visitRoutes } from '../modules/visits/visits.routes.js';
import type { Area } from './area.js';

export const recordsArea: Area = {
  routes: [...patientRoutes, ...visitRoutes, ...priceListRoutes],
  jobs: [],
};
