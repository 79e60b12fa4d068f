import type { PlanItemStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';

export const PLAN_STATUS_TONES: Record<PlanItemStatus, Tone> = {
  planned: 'warning',
  done: 'success',
  cancelled: 'neutral',
};
