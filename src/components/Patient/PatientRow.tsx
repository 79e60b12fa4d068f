import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { ListedPatient } from '../../services/api/generated';
import { formatAmount } from '../../utils/money';
import { formatPhoneNumber } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow } from '../common';

interface PatientRowProps {
  patient: ListedPatient;
  onPress(): void;
}

export function PatientRow({
  patient: { name, phone, fileNumber, archived, amountDue },
  onPress,
}: PatientRowProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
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
      value={
        amountDue
          ? t('patients.balance.owed', {
              amount: formatAmount(amountDue, organisation),
            })
          : undefined
      }
      valueColor="warning"
      maxLineCount={2}
      hasChevron
      onPress={onPress}
    />
  );
}
