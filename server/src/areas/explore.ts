import type { Area } from './area.js';

export const exploreArea: Area = {
  routes: [],
  jobs: [],
};
