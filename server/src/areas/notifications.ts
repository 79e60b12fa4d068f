import type { Area } from './area.js';

export const notificationsArea: Area = {
  routes: [],
  jobs: [],
};
