import type { Area } from './area.js';

export const academyArea: Area = {
  routes: [],
  jobs: [],
};
