import type { LabCaseStatus, LabCaseStep } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';

/** In the order in which a case passes through them. */
export const CASE_STATUSES = enumValues.LabCaseStep;

export function isCaseOpen(status: LabCaseStatus) {
  return status !== 'delivered' && status !== 'cancelled';
}
