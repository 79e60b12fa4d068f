import { appointmentRoutes } from '../modules/appointments/appointments.routes.js';
import { sendAppointmentRemindersJob } from '../modules/appointments/reminders.job.js';
import { availabilityRoutes } from '../modules/availability/availability.routes.js';
import { followUpRoutes } from '../modules/followUps/followUps.routes.js';
import { scheduleRoutes } from '../modules/schedule/schedule.routes.js';
import { todayRoutes } from '../modules/today/today.routes.js';
import { workingHoursRoutes } from '../modules/workingHours/workingHours.routes.js';
import type { Area } from './area.js';

export const scheduleArea: Area = {
  routes: [
    ...todayRoutes,
    ...scheduleRoutes,
    ...appointmentRoutes,
    ...availabilityRoutes,
    ...workingHoursRoutes,
    ...followUpRoutes,
  ],
  jobs: [sendAppointmentRemindersJob],
};
