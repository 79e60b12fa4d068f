import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DenseRow, IconButton } from '../../../components/common';
import {
  formatOverdue,
  formatUpcomingDueDate,
} from '../../../components/Invoice/invoiceText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Debtor } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatDate } from '../../../utils/dates';
import {
  formatAmount,
  formatMoney,
  isPositiveAmount,
} from '../../../utils/money';

export function DebtorRow({ debtor }: { debtor: Debtor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { openWhatsApp } = useLinks();
  const {
    patientId,
    patientName: name,
    amountDue,
    overdueAmount,
    earliestDueDate,
  } = debtor;
  const isOverdue = isPositiveAmount(overdueAmount);

  function openReminder() {
    const message = t(
      isOverdue
        ? 'patientAccount.debtors.overdueReminder'
        : 'patientAccount.debtors.dueReminder',
      {
        name,
        clinic: organisation.name,
        amount: formatMoney(
          isOverdue ? overdueAmount : amountDue,
          organisation,
        ),
        date: formatDate(earliestDueDate),
      },
    );
    // Without a number, WhatsApp asks which chat the message is for.
    return openWhatsApp(debtor.patientPhone ?? '', message);
  }

  return (
    <DenseRow
      title={name}
      subtitle={formatUpcomingDueDate(earliestDueDate, organisation.timeZone)}
      alert={formatOverdue(earliestDueDate, organisation.timeZone)}
      value={formatAmount(amountDue, organisation)}
      caption={
        isOverdue && new Big(overdueAmount).lt(amountDue)
          ? t('patientAccount.debtors.overduePart', {
              amount: formatAmount(overdueAmount, organisation),
            })
          : undefined
      }
      action={
        <IconButton
          icon="logo-whatsapp"
          label={t('instalments.remind', { name })}
          onPress={openReminder}
        />
      }
      onPress={() =>
        navigation.navigate('PatientDetail', { patientId, tab: 'invoices' })
      }
    />
  );
}
