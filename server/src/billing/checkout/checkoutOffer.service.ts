import type { MemberContext } from '../../context.js';
import { getPatient, listPatientPlanItems } from '../../records/index.js';
import {
  addAppointmentActions,
  getAppointment,
  type AppointmentDetail,
} from '../../scheduling/index.js';
import { getDayRange, getLocalDate } from '../../shared/time.js';
import { getPatientAccount } from '../patientAccounts/patientAccounts.service.js';
import {
  findLatestDraftId,
  findListedPrice,
  listFamilyDebtorIds,
  listUnpaidDues,
} from './checkout.repository.js';
import type { Checkout, SuggestedLine, UnpaidDue } from './checkout.schemas.js';
import { suggestDues, suggestLines } from './suggestions.js';

async function listSuggestedLines(
  context: MemberContext,
  appointment: AppointmentDetail,
  dues: UnpaidDue[],
): Promise<SuggestedLine[]> {
  const { clinicId, patientId, reason, start } = appointment;
  const { fractionDigits, timeZone } = context.organisation;
  return suggestLines({
    reason,
    fractionDigits,
    listedPrice: await findListedPrice(context.db, clinicId, reason),
    dayStart: getDayRange(
      getLocalDate(start, timeZone),
      timeZone,
    ).start.toISOString(),
    planItems: await listPatientPlanItems(context, { id: patientId, clinicId }),
    dues: dues.filter(due => due.patientId === patientId),
  });
}

export async function getPatientCheckout(
  context: MemberContext,
  patientId: string,
  appointment: AppointmentDetail | null = null,
): Promise<Checkout> {
  const { db, now, organisation } = context;
  const patient = await getPatient(context, patientId);
  // Read before the dues, so that a write between the two makes the version stale.
  const account = await getPatientAccount(context, organisation, patientId);
  const dues = await listUnpaidDues(db, [
    patientId,
    ...(await listFamilyDebtorIds(db, patient)),
  ]);
  const lines =
    appointment && !appointment.invoiceId
      ? await listSuggestedLines(context, appointment, dues)
      : [];
  const today = getLocalDate(now, organisation.timeZone);
  return {
    patientName: patient.name,
    account,
    appointment: appointment && addAppointmentActions(context, appointment),
    suggestedLines: lines,
    dues: suggestDues(dues, { patientId, today, lines }),
    draftInvoiceId: await findLatestDraftId(db, patientId),
  };
}

export async function getAppointmentCheckout(
  context: MemberContext,
  appointmentId: string,
): Promise<Checkout> {
  const appointment = await getAppointment(context, appointmentId);
  return getPatientCheckout(context, appointment.patientId, appointment);
}
