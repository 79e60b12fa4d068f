import type { LabCaseStatus, LabCaseStep } from '../../services/api/generated';

/** In the order in which a case passes through them. */
export const CASE_STATUSES: LabCaseStep[] = [
  'received',
  'in_work',
  'ready',
  'delivered',
];

export function isCaseOpen(status: LabCaseStatus) {
  return status !== 'delivered' && status !== 'cancelled';
}
