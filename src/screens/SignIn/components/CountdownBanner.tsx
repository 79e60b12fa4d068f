import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import type { ApiError } from '../../../services/axios/apiError';
import { useCountdown } from './useCountdown';

/** Counts down the wait of a 429, and disappears at zero. */
export function CountdownBanner({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const timeLeft = useCountdown(Number(error.params?.retryAfterSeconds ?? 60));
  return timeLeft ? (
    <Banner
      tone="danger"
      icon="time-outline"
      message={t('signIn.locked', { timeLeft })}
    />
  ) : null;
}
