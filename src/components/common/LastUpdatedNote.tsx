import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { formatInstantDate, formatInstantTime } from '../../utils/dates';
import { AppText } from './AppText';

export function LastUpdatedNote({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { timeZone } = useDevice().region;
  return (
    <AppText variant="badge" color="warning" isCentered>
      {t('offline.lastUpdated', {
        date: formatInstantDate(updatedAt, timeZone, 'day'),
        time: formatInstantTime(updatedAt, timeZone),
      })}
    </AppText>
  );
}
