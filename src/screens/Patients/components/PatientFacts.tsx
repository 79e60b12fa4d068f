import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '../../../components/common';
import type { Patient } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';

export function PatientFacts({
  patient: { phone, birthDate, fileNumber },
}: {
  patient: Patient;
}) {
  const { t } = useTranslation();
  if (!phone && !birthDate && !fileNumber) {
    return null;
  }
  return (
    <Card>
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={phone && formatPhoneNumber(phone)}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('patients.birthDate')}
        value={birthDate && formatDate(birthDate)}
      />
      <InfoRow
        icon="folder-outline"
        label={t('patients.fileNumber')}
        value={fileNumber}
      />
    </Card>
  );
}
