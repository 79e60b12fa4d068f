import { useTranslation } from 'react-i18next';
import type { Patient } from '../../services/api/generated';
import { formatPhoneNumber } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow } from '../common';

interface PatientRowProps {
  patient: Patient;
  onPress(): void;
}

export function PatientRow({
  patient: { name, phone, fileNumber, archived },
  onPress,
}: PatientRowProps) {
  const { t } = useTranslation();
  const details = joinDetails(
    phone && formatPhoneNumber(phone),
    fileNumber && t('patients.fileNumberValue', { fileNumber }),
    archived && t('patients.statuses.archived'),
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details}
      maxLineCount={2}
      hasChevron
      onPress={onPress}
    />
  );
}
