import { getInvoice, getPatientAccount } from '../../billing/index.js';
import type { MemberContext } from '../../context.js';
import { hasPermission } from '../../http/permissions.js';
import {
  addPlanItemActions,
  getPatientDetail,
  listPlanItemsOfPatients,
} from '../../records/index.js';
import {
  addAppointmentActions,
  getAppointment,
  getVisitNote,
  type AppointmentDetail,
} from '../../scheduling/index.js';
import {
  findNextVisit,
  findPreviousNote,
  listVisitLabCases,
} from './appointmentOverview.repository.js';
import type { AppointmentOverview } from './appointmentOverview.schemas.js';

async function getVisitBilling(
  context: MemberContext,
  { patientId, invoiceId }: AppointmentDetail,
): Promise<Pick<AppointmentOverview, 'invoice' | 'account'>> {
  const { role, organisation } = context;
  if (!hasPermission(role, organisation.type, 'money.manage')) {
    return { invoice: null, account: null };
  }
  return {
    invoice: invoiceId === null ? null : await getInvoice(context, invoiceId),
    account: await getPatientAccount(context, organisation, patientId),
  };
}

export async function getAppointmentOverview(
  context: MemberContext,
  id: string,
): Promise<AppointmentOverview> {
  const { db, now } = context;
  const appointment = await getAppointment(context, id);
  const patient = await getPatientDetail(context, appointment.patientId);
  const planItems = await listPlanItemsOfPatients(context, [patient.id]);
  return {
    appointment: addAppointmentActions(context, appointment),
    patient,
    note: await getVisitNote(context, id),
    previousNote: (await findPreviousNote(db, appointment)) ?? null,
    nextVisit: (await findNextVisit(db, appointment, now)) ?? null,
    planItems: planItems.map(item => addPlanItemActions(context, item)),
    labCases: await listVisitLabCases(db, appointment),
    ...(await getVisitBilling(context, appointment)),
  };
}
