import type { Area } from './area.js';

export const storeArea: Area = {
  routes: [],
  jobs: [],
};
