import type { Area } from './area.js';

export const transferArea: Area = {
  routes: [],
  jobs: [],
};
