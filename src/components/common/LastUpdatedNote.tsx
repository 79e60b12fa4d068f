import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { formatInstantDateTime } from '../../utils/dates';
import { AppText } from './AppText';

export function LastUpdatedNote({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { timeZone } = useDevice().region;
  return (
    <AppText variant="badge" color="warning" isCentered>
      {t('offline.lastUpdated', {
        dateTime: formatInstantDateTime(updatedAt, timeZone),
      })}
    </AppText>
  );
}
