import { useTranslation } from 'react-i18next';
import type {
  PriceRequest,
  PriceRequestOutcome,
  PriceRequestStatus,
} from '../../services/api/generated';
import type { Tone } from '../../styles';
import { StatusBadge } from '../common';

export const PRICE_REQUEST_TONES: Record<
  PriceRequestStatus | PriceRequestOutcome,
  Tone
> = {
  open: 'warning',
  quoted: 'info',
  closed: 'neutral',
  accepted: 'success',
  declined: 'neutral',
};

/** Shows the outcome of a closed request, and the status of any other. */
export function PriceRequestBadge({ request }: { request: PriceRequest }) {
  const { t } = useTranslation();
  const state = request.outcome ?? request.status;
  return (
    <StatusBadge
      label={t(`priceRequests.states.${state}`)}
      tone={PRICE_REQUEST_TONES[state]}
    />
  );
}
