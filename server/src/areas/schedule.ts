import { appointmentRoutes } from '../modules/appointments/appointments.routes.js';
import { scheduleRoutes } from '../modules/schedule/schedule.routes.js';
import { todayRoutes } from '../modules/today/today.routes.js';
import type { Area } from './area.js';

export const scheduleArea: Area = {
  routes: [...todayRoutes, ...scheduleRoutes, ...appointmentRoutes],
  jobs: [],
};
