import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { ApiForm } from '../../shared/hooks/useApiForm';
import {
  formatDate,
  formatTime,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Banner } from '../common';
import type { AppointmentFormValues } from './appointmentForm';

interface ConflictBannerProps {
  form: ApiForm<AppointmentFormValues>;
  nextFreeStart: string;
}

export function ConflictBanner({ form, nextFreeStart }: ConflictBannerProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const date = getLocalDate(nextFreeStart, timeZone);
  const time = getLocalTime(nextFreeStart, timeZone);
  const startText = joinDetails(
    date !== form.getValues('date') && formatDate(date, 'day'),
    formatTime(time),
  );

  function applyNextFreeStart() {
    form.setValue('date', date, { shouldDirty: true });
    form.setValue('time', time, { shouldDirty: true });
    form.clearSubmitError();
  }

  return (
    <Banner
      tone="danger"
      message={t('schedule.errors.appointment_conflict')}
      action={{
        label: t('schedule.useStart', { start: startText }),
        onPress: applyNextFreeStart,
      }}
    />
  );
}
