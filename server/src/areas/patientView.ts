import { bookingRequestRoutes } from '../scheduling/bookingRequests/bookingRequests.routes.js';
import { myBookingRequestRoutes } from '../scheduling/bookingRequests/myBookingRequests.routes.js';
import { expireBookingRequestsJob } from '../scheduling/bookingRequests/requestExpiry.js';
import { dependantRoutes } from '../records/dependants/dependants.routes.js';
import { myAppointmentRoutes } from '../scheduling/myAppointments/myAppointments.routes.js';
import { myRecordRoutes } from '../reporting/myRecords/myRecords.routes.js';
import { deleteExpiredLinkCodesJob } from '../records/patientLinks/patientLinks.jobs.js';
import { patientLinkRoutes } from '../records/patientLinks/patientLinks.routes.js';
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
