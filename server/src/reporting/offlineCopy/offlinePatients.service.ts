import type { MemberContext } from '../../context.js';
import {
  addPlanItemActions,
  buildToothChart,
  listFindingsOfPatients,
  listHealthFiles,
  listPatientDetails,
  listPlanItemsOfPatients,
} from '../../records/index.js';
import {
  addAppointmentActions,
  listAppointmentDetails,
  listVisitNotes,
} from '../../scheduling/index.js';
import { groupByKey, indexByKey } from '../../shared/collections.js';
import { listVisitHistories } from './offlineCopy.repository.js';
import type { OfflinePatient } from './offlineCopy.schemas.js';

// The size of a page of listVisits.
const EARLIER_VISIT_COUNT = 30;

type OfflineVisit = OfflinePatient['visits'][number];

async function loadVisitsById(
  context: MemberContext,
  appointmentIds: string[],
): Promise<Map<string, OfflineVisit>> {
  const appointments = await listAppointmentDetails(context, appointmentIds);
  const appointmentsById = indexByKey(appointments, ({ id }) => id);
  const notes = await listVisitNotes(context, appointmentIds);
  const visits = notes.flatMap(({ appointmentId, ...note }) => {
    const appointment = appointmentsById.get(appointmentId);
    return appointment
      ? { appointment: addAppointmentActions(context, appointment), note }
      : [];
  });
  return indexByKey(visits, visit => visit.appointment.id);
}

/** Returns the records of the clinic's patients among `ids`, by id, with the same number of queries for any count. */
export async function listOfflinePatients(
  context: MemberContext,
  ids: string[],
  start: Date,
): Promise<OfflinePatient[]> {
  const patients = await listPatientDetails(context, ids);
  const patientIds = patients.map(patient => patient.id);
  const healthFiles = await listHealthFiles(context, patientIds);
  const planItems = await listPlanItemsOfPatients(context, patientIds);
  const findings = await listFindingsOfPatients(context, patientIds);
  const histories = await listVisitHistories(
    context.db,
    patientIds,
    start,
    EARLIER_VISIT_COUNT,
  );
  const visitsById = await loadVisitsById(
    context,
    histories.flatMap(history => history.appointmentIds),
  );

  const healthFilesByPatient = indexByKey(healthFiles, row => row.patientId);
  const planItemsByPatient = groupByKey(
    planItems.map(item => addPlanItemActions(context, item)),
    row => row.patientId,
  );
  const findingsByPatient = groupByKey(findings, row => row.patientId);
  const historiesByPatient = indexByKey(histories, row => row.patientId);
  return patients.flatMap(patient => {
    const healthFile = healthFilesByPatient.get(patient.id);
    const history = historiesByPatient.get(patient.id);
    // Only a patient who was deleted between the queries has no health file.
    if (!healthFile) {
      return [];
    }
    const patientItems = planItemsByPatient.get(patient.id) ?? [];
    const toothFindings = findingsByPatient.get(patient.id) ?? [];
    return {
      patient,
      healthFile,
      planItems: patientItems,
      toothFindings,
      toothChart: buildToothChart(
        toothFindings,
        patientItems,
        context.organisation.timeZone,
      ),
      visits:
        history?.appointmentIds.flatMap(id => visitsById.get(id) ?? []) ?? [],
      hasEarlierVisits: history?.hasEarlierVisits ?? false,
    };
  });
}
