import { appointmentRoutes } from '../scheduling/appointments/appointments.routes.js';
import { sendAppointmentRemindersJob } from '../scheduling/appointments/reminders.job.js';
import { availabilityRoutes } from '../scheduling/availability/availability.routes.js';
import { followUpRoutes } from '../scheduling/followUps/followUps.routes.js';
import { scheduleRoutes } from '../scheduling/schedule/schedule.routes.js';
import { todayRoutes } from '../reporting/today/today.routes.js';
import { workingHoursRoutes } from '../scheduling/workingHours/workingHours.routes.js';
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
