import { bookingRequestRoutes } from '../modules/bookingRequests/bookingRequests.routes.js';
import { myBookingRequestRoutes } from '../modules/bookingRequests/myBookingRequests.routes.js';
import { expireBookingRequestsJob } from '../modules/bookingRequests/requestExpiry.js';
import { dependantRoutes } from '../modules/dependants/dependants.routes.js';
import { myAppointmentRoutes } from '../modules/myAppointments/myAppointments.routes.js';
import { myRecordRoutes } from '../modules/myRecords/myRecords.routes.js';
import { deleteExpiredLinkCodesJob } from '../modules/patientLinks/patientLinks.jobs.js';
import { patientLinkRoutes } from '../modules/patientLinks/patientLinks.routes.js';
import type { Area } from './area.js';

export const patientViewArea: Area = {
  routes: [
    ...dependantRoutes,
    ...patientLinkRoutes,
    ...myAppointmentRoutes,
    ...myRecordRoutes,
    ...myBookingRequestRoutes,
    ...bookingRequestRoutes,
  ],
  jobs: [expireBookingRequestsJob, deleteExpiredLinkCodesJob],
};
