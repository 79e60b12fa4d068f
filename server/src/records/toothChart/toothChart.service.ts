import type { Context } from '../../context.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { listPatientPlanItems } from '../plans/plans.service.js';
import { buildToothChart } from './buildToothChart.js';
import type { ToothChart } from './toothChart.schemas.js';
import { listFindingsOfPatients } from './toothFindings.service.js';

/** The caller checks that the user may read the patient's plan. */
export async function getToothChart(
  context: Context,
  patient: PatientKey,
  timeZone: string,
): Promise<ToothChart> {
  return buildToothChart(
    await listFindingsOfPatients(context, [patient.id]),
    await listPatientPlanItems(context, patient),
    timeZone,
  );
}
