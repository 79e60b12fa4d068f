import type { DomainManifest } from '../domain.js';
import { appointmentRoutes } from './appointments/appointments.routes.js';
import { sendAppointmentRemindersJob } from './appointments/reminders.job.js';
import { availabilityRoutes } from './availability/availability.routes.js';
import { bookingRequestRoutes } from './bookingRequests/bookingRequests.routes.js';
import { linkEndingRoutes } from './bookingRequests/linkEnding.routes.js';
import { myBookingRequestRoutes } from './bookingRequests/myBookingRequests.routes.js';
import { withdrawUserRequests } from './bookingRequests/myBookingRequests.service.js';
import { expireBookingRequestsJob } from './bookingRequests/requestExpiry.js';
import {
  cancelOpenRecords,
  selectNotifiedRecordIds,
  selectOpenRecords,
} from './cancellation.js';
import { eraseOrganisation, erasePatient, eraseUser } from './erasure.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { mergePatients } from './merge.js';
import { followUpRoutes } from './followUps/followUps.routes.js';
import { myAppointmentRoutes } from './myAppointments/myAppointments.routes.js';
import { scheduleRoutes } from './schedule/schedule.routes.js';
import { seriesRoutes } from './series/series.routes.js';
import { visitRoutes } from './visits/visits.routes.js';
import { workingHoursRoutes } from './workingHours/workingHours.routes.js';

export {
  checkOutAppointment,
  markAppointmentCheckedOut,
} from './appointments/appointmentCheckout.service.js';
export { addAppointmentActions } from './appointments/appointmentRules.js';
export {
  appointmentDetailSchema,
  appointmentSchema,
  type Appointment,
  type AppointmentDetail,
} from './appointments/appointments.schemas.js';
export {
  getAppointment,
  listAppointmentDetails,
  lockAppointment,
  unassignFutureAppointments,
} from './appointments/appointments.service.js';
export { buildOverlapCondition } from './availability/overlapCondition.js';
export {
  endAccountLink,
  notifyPatientDeletion,
} from './bookingRequests/linkEnding.service.js';
export { buildPendingCondition } from './bookingRequests/requestStatus.js';
export {
  dayScheduleSchema,
  hasHealthAlertSchema,
  type DaySchedule,
} from './schedule/schedule.schemas.js';
export { getDaySchedule } from './schedule/schedule.service.js';
export {
  HAS_HEALTH_ALERT,
  selectAppointmentRows,
} from './schedule/schedule.sql.js';
export { visitNoteSchema } from './visits/visits.schemas.js';
export { getVisitNote, listVisitNotes } from './visits/visits.service.js';
export { loadOpeningHours } from './workingHours/openingHours.service.js';
export { addDays } from './workingHours/shifts.js';
export { shiftSchema } from './workingHours/workingHours.schemas.js';

export const schedulingManifest: DomainManifest = {
  routes: [
    ...scheduleRoutes,
    ...appointmentRoutes,
    ...seriesRoutes,
    ...availabilityRoutes,
    ...visitRoutes,
    ...workingHoursRoutes,
    ...followUpRoutes,
    ...myAppointmentRoutes,
    ...myBookingRequestRoutes,
    ...bookingRequestRoutes,
    ...linkEndingRoutes,
  ],
  jobs: [sendAppointmentRemindersJob, expireBookingRequestsJob],
  buildOrganisationExport,
  buildUserExport,
  selectNotifiedRecordIds,
  selectOpenRecords,
  cancelOpenRecords,
  mergePatients,
  suspendUser: withdrawUserRequests,
  erasePatient,
  eraseOrganisation,
  eraseUser,
};
