import type { Area } from './area.js';

export const patientViewArea: Area = {
  routes: [],
  jobs: [],
};
