import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { useAccount } from '../../../contexts/SessionContext';
import { formatPhoneNumber } from '../../../utils/phone';

export type DestinationKind = 'phone' | 'email';

export function DestinationRow({ kind }: { kind: DestinationKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destination = useAccount()[kind];

  return (
    <ListRow
      icon={kind === 'phone' ? 'call-outline' : 'mail-outline'}
      title={kind === 'phone' ? t('common.mobileNumber') : t('common.email')}
      subtitle={
        destination
          ? formatPhoneNumber(destination)
          : t('settings.destination.missing')
      }
      hasChevron
      onPress={() => navigation.navigate('ChangeDestination', { kind })}
    />
  );
}
