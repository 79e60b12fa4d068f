import { listAllowedActions } from '../../http/allowedActions.js';
import { canViewerChange } from '../appointments/appointmentRules.js';
import type { MyAppointment } from './myAppointments.schemas.js';

/** Drops `arrivedAt`, which the rule needs and the response does not have. */
export function addMyAppointmentActions(
  { arrivedAt, ...appointment }: MyAppointment,
  now: Date,
) {
  const canChange = canViewerChange({ ...appointment, arrivedAt }, now);
  const allowedActions = listAllowedActions({
    confirm: canChange && !appointment.patientConfirmed,
    cancel: canChange,
    requestMove: canChange && !appointment.isMoveRequested,
  });
  return { ...appointment, allowedActions };
}
