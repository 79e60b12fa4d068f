import type { ChargedCase } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { formatCaseNumber, formatCaseTitle } from './caseText';

/** Example: `Zirconia crown × 6`. */
export function formatChargedWork(labCase: ChargedCase): string {
  const title = formatCaseTitle(labCase);
  const toothCount = labCase.teeth.length;
  return toothCount > 1 ? `${title} × ${toothCount}` : title;
}

/** Example: `#1131 · Rana Khalil`. */
export function formatCaseReference({
  number,
  patientName,
}: ChargedCase): string {
  return joinDetails(formatCaseNumber(number), patientName);
}
