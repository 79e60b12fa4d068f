import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { DueInstalment } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { InstalmentBadge } from './InstalmentBadge';

export function DueInstalmentCard({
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
    patientName,
    patientPhone,
    dueDate,
  } = instalment;
  const amount = formatMoney(instalment.amountDue, organisation);
  const date = formatDate(dueDate);

  function openReminder() {
    const isOverdue = dueDate < getToday(organisation.timeZone);
    const message = t(
      isOverdue ? 'instalments.overdueReminder' : 'instalments.dueReminder',
      {
        name: patientName,
        clinic: organisation.name,
        amount,
        date,
      },
    );
    // Without a number, WhatsApp asks which chat the message is for.
    return openWhatsApp(patientPhone ?? '', message);
  }

  return (
    <Card>
      <ListRow
        title={patientName}
        subtitle={joinDetails(
          t('money.invoiceNumber', { number: instalment.invoiceNumber }),
          t('instalments.position', { number, instalmentCount }),
        )}
        maxLineCount={2}
        trailing={<InstalmentBadge instalment={instalment} />}
      />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t('instalments.dueDate')}
        value={date}
      />
      <InfoRow icon="cash-outline" label={t('money.due')} value={amount} />
      <Columns>
        <Button
          variant="outline"
          icon="logo-whatsapp"
          label={t('instalments.remind')}
          onPress={openReminder}
        />
        <Button
          variant="outline"
          icon="receipt-outline"
          label={t('money.invoice')}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        />
      </Columns>
    </Card>
  );
}
