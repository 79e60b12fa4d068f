import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Invoice } from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card, Divider, InfoRow, ListRow } from '../common';
import { AmountDueRow } from './AmountDueRow';
import { InvoiceBadge } from './InvoiceBadge';

interface InvoiceCardProps {
  invoice: Invoice;
  /** For a screen that already names the patient. */
  isPatientHidden?: boolean;
}

export function InvoiceCard({ invoice, isPatientHidden }: InvoiceCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { number, status } = invoice;
  const numberText = number ? t('money.invoiceNumber', { number }) : undefined;
  const date = formatInstantDate(
    invoice.issuedAt ?? invoice.createdAt,
    organisation.timeZone,
  );
  return (
    <Card
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
      }
    >
      <ListRow
        title={
          isPatientHidden
            ? (numberText ?? t('money.invoice'))
            : (invoice.patientName ?? t('money.deletedPatient'))
        }
        subtitle={joinDetails(!isPatientHidden && numberText, date)}
        maxLineCount={2}
        trailing={<InvoiceBadge status={status} />}
      />
      <Divider />
      <InfoRow
        label={t('money.total')}
        value={formatMoney(invoice.total, organisation)}
      />
      {status !== 'issued' && (
        <AmountDueRow invoice={invoice} currencyFormat={organisation} />
      )}
    </Card>
  );
}
