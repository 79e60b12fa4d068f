import type { LabCase } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';

/** In the order in which a case passes through them. */
export const CASE_STATUSES = enumValues.LabCaseStep;

const STEPS = [
  { action: 'startWork', status: 'in_work' },
  { action: 'markReady', status: 'ready' },
  { action: 'deliver', status: 'delivered' },
] as const;

/** Returns the status to which the user may move the case. */
export function findNextCaseStatus({ allowedActions }: LabCase) {
  return STEPS.find(step => allowedActions.includes(step.action))?.status;
}
