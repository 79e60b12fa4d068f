import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import {
  useEndPatientLinkMutation,
  type MyRecord,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDirections } from '../../../shared/hooks/useDirections';
import { useLinks } from '../../../shared/hooks/useLinks';

export function RecordMenu({
  record: { id, patientName, clinic },
}: {
  record: MyRecord;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const openDirections = useDirections();
  const { callPhone } = useLinks();
  const [endLink] = useEndPatientLinkMutation();
  const { phone } = clinic;

  function handleEndLink() {
    return runAction({
      confirmation: {
        title: t('patientLinks.end'),
        message: t('patientLinks.endOwnMessage', {
          patientName,
          clinicName: clinic.name,
        }),
        confirmLabel: t('patientLinks.end'),
        isDestructive: true,
      },
      async run() {
        await endLink({ id }).unwrap();
        navigation.goBack();
      },
      successMessage: t('patientLinks.ended'),
    });
  }

  return (
    <MenuButton
      title={clinic.name}
      items={[
        phone !== null && {
          icon: 'call-outline',
          title: t('common.call'),
          onPress: () => callPhone(phone),
        },
        {
          icon: 'navigate-outline',
          title: t('common.directions'),
          onPress: () => openDirections(clinic),
        },
        {
          icon: 'unlink-outline',
          title: t('patientLinks.end'),
          isDestructive: true,
          onPress: handleEndLink,
        },
      ]}
    />
  );
}
