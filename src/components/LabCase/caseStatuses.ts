import type { LabCaseStatus } from '../../services/api/generated';

/** In the order in which a case passes through them. */
export const CASE_STATUSES: LabCaseStatus[] = [
  'received',
  'in_work',
  'ready',
  'delivered',
];
