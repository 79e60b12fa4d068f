import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListRow } from '../../../components/common';
import type { LabCase } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';

/** Opens Patient Detail for the clinic, and lets an imaging centre call the patient. */
export function CasePatientRow({
  labCase: { patientId, patientName, patientAge, patientPhone },
}: {
  labCase: LabCase;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  if (patientName === null) {
    return null;
  }
  const rowProps = {
    leading: <Avatar name={patientName} />,
    title: patientName,
    subtitle: joinDetails(
      patientAge !== null && t('patients.age', { count: patientAge }),
      patientPhone && formatPhoneNumber(patientPhone),
    ),
  };
  if (patientId !== null) {
    return (
      <ListRow
        {...rowProps}
        hasChevron
        onPress={() => navigation.navigate('PatientDetail', { patientId })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        patientPhone !== null && (
          <IconButton
            icon="call-outline"
            label={t('partners.call', { name: patientName })}
            onPress={() => callPhone(patientPhone)}
          />
        )
      }
    />
  );
}
