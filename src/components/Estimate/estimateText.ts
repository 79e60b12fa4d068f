import type {
  Estimate,
  EstimateLine,
  EstimateStatus,
  PlanItem,
} from '../../services/api/generated';
import type { Tone } from '../../styles';
import { getLocalDate } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import { formatTeeth } from '../Tooth/teeth';

export const ESTIMATE_STATUS_TONES: Record<EstimateStatus, Tone> = {
  open: 'info',
  outdated: 'warning',
  accepted: 'success',
  superseded: 'neutral',
};

export function getEstimateFileName(
  { createdAt }: Estimate,
  timeZone: string,
): string {
  return `estimate-${getLocalDate(createdAt, timeZone)}.pdf`;
}

/** Example: `Tooth 24 · MO · Phase 2`. The phase is omitted when all of `allLines` are in the first. */
export function describeEstimateLine(
  { tooth, surfaces, phase }: EstimateLine | PlanItem,
  allLines: { phase: number }[],
): string {
  return joinDetails(
    tooth !== null && formatTeeth([tooth]),
    surfaces.join(''),
    allLines.some(line => line.phase > 1) &&
      i18n.t('plans.phaseNumber', { phase }),
  );
}
