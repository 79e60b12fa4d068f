import { getOrganisation } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { createPdfFormat, createPdfResponse } from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { PlanItem } from '../plans/plans.schemas.js';
import { listPatientPlanItems } from '../plans/plans.service.js';
import {
  buildToothChart,
  type ChartedItem,
} from '../toothChart/buildToothChart.js';
import { listFindingsOfPatients } from '../toothChart/toothFindings.service.js';
import { buildEstimatePdfContent } from './estimatePdf.js';
import type { Estimate } from './estimates.schemas.js';
import { getEstimate } from './estimates.service.js';

/** Returns the done work, and as planned work only the estimate's own lines. */
function listChartedItems(
  { lines }: Estimate,
  planItems: PlanItem[],
): ChartedItem[] {
  const doneItems = planItems.filter(item => item.status === 'done');
  const plannedLines = lines
    .filter(line => !doneItems.some(item => item.id === line.planItemId))
    .map((line): ChartedItem => ({ ...line, status: 'planned', doneAt: null }));
  return [...doneItems, ...plannedLines];
}

/** The caller checks that the user may read the patient's plan. */
export async function createEstimatePdfResponse(
  context: Context,
  patient: PatientKey & { name: string },
  id: string,
  locale: Locale,
): Promise<BinaryResponse> {
  const estimate = await getEstimate(context, patient, id);
  const clinic = await getOrganisation(context, patient.clinicId);
  const chart = buildToothChart(
    await listFindingsOfPatients(context, [patient.id]),
    listChartedItems(estimate, await listPatientPlanItems(context, patient)),
    clinic.timeZone,
  );
  return createPdfResponse(
    context,
    `estimate-${getLocalDate(estimate.createdAt, clinic.timeZone)}.pdf`,
    buildEstimatePdfContent({
      clinic,
      patientName: patient.name,
      estimate,
      chart,
      locale,
      format: createPdfFormat(clinic, locale),
    }),
  );
}
