import { useTranslation } from 'react-i18next';
import { AppText, PagedList, Screen } from '../../components/common';
import { useListDevicesPages } from '../../services/api/generatedPages';
import { DeviceCard } from './components/DeviceCard';

export function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useListDevicesPages({});

  return (
    <Screen title={t('settings.devices.title')}>
      <PagedList
        query={devicesQuery}
        header={
          <AppText color="textSecondary">{t('settings.devices.hint')}</AppText>
        }
        renderItem={device => <DeviceCard device={device} />}
        emptyState={{
          icon: 'phone-portrait-outline',
          message: t('settings.devices.empty'),
        }}
      />
    </Screen>
  );
}
