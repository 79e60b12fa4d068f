import type { MemberContext } from '../../context.js';
import { addDays } from '../../scheduling/index.js';
import { getLocalDate } from '../../shared/time.js';
import {
  findLastUsedLab,
  findPlannedWork,
} from './labCaseDefaults.repository.js';
import type { LabCaseDefaults } from './labCaseQueries.schemas.js';

const DEFAULT_LEAD_DAYS = 7;
const MAX_LEAD_DAYS = 30;

/** Proposes the lab that the clinic used last, with as many days as that case had. */
export async function getLabCaseDefaults(
  { db, organisation, now }: MemberContext,
  planItemId: string | undefined,
): Promise<LabCaseDefaults> {
  const lab = await findLastUsedLab(db, organisation);
  const hasUsualLeadTime =
    lab && lab.leadDays >= 1 && lab.leadDays <= MAX_LEAD_DAYS;
  const planItem = planItemId
    ? await findPlannedWork(db, organisation.id, planItemId)
    : undefined;
  return {
    providerOrgId: lab?.providerOrgId ?? null,
    providerName: lab?.providerName ?? null,
    dueDate: addDays(
      getLocalDate(now, organisation.timeZone),
      hasUsualLeadTime ? lab.leadDays : DEFAULT_LEAD_DAYS,
    ),
    planItem: planItem ?? null,
  };
}
