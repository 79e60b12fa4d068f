import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '../../../components/common';
import type { Patient } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';

export function PatientFacts({
  patient: { name, phone, birthDate, fileNumber },
}: {
  patient: Patient;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <InfoRow icon="person-outline" label={t('common.name')} value={name} />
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
