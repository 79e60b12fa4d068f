import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { Banner } from '../common';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('common.errors.unreachable')}
    />
  ) : null;
}
