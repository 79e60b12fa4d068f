import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DenseRow, IconButton } from '../../../components/common';
import {
  formatOverdue,
  formatUpcomingDueDate,
} from '../../../components/Invoice/invoiceText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { DueInstalment } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatDate } from '../../../utils/dates';
import { formatAmount, formatMoney } from '../../../utils/money';

export function DueInstalmentRow({
  instalment,
}: {
  instalment: DueInstalment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { openWhatsApp } = useLinks();
  const {
    invoiceId,
    number,
    instalmentCount,
    patientName: name,
    dueDate,
    amountDue,
  } = instalment;
  const overdueText = formatOverdue(dueDate, organisation.timeZone);

  function openReminder() {
    const message = t(
      overdueText ? 'instalments.overdueReminder' : 'instalments.dueReminder',
      {
        name,
        clinic: organisation.name,
        amount: formatMoney(amountDue, organisation),
        date: formatDate(dueDate),
      },
    );
    // Without a number, WhatsApp asks which chat the message is for.
    return openWhatsApp(instalment.patientPhone ?? '', message);
  }

  return (
    <DenseRow
      title={name}
      subtitle={t('instalments.position', { number, instalmentCount })}
      value={formatAmount(amountDue, organisation)}
      caption={
        overdueText ?? formatUpcomingDueDate(dueDate, organisation.timeZone)
      }
      captionColor={overdueText ? 'danger' : 'textSecondary'}
      action={
        <IconButton
          icon="logo-whatsapp"
          label={t('instalments.remind', { name })}
          onPress={openReminder}
        />
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
    />
  );
}
