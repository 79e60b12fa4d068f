import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import type { LabCase } from '../../../services/api/generated';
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
  if (!patientName) {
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
      trailing={<CallIcon phone={patientPhone} name={patientName} />}
    />
  );
}
