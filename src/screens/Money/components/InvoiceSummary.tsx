import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { AmountDueRow } from '../../../components/Invoice/AmountDueRow';
import { InvoiceBadge } from '../../../components/Invoice/InvoiceBadge';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { InvoiceDetail } from '../../../services/api/generated';
import { formatInstantDate } from '../../../utils/dates';
import { formatAmount, formatMoney } from '../../../utils/money';

export function InvoiceSummary({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { patientId, status } = invoice;
  return (
    <Card>
      <ListRow
        title={invoice.patientName ?? t('money.deletedPatient')}
        subtitle={formatInstantDate(
          invoice.issuedAt ?? invoice.createdAt,
          organisation.timeZone,
        )}
        trailing={<InvoiceBadge status={status} />}
        onPress={
          patientId
            ? () => navigation.navigate('PatientDetail', { patientId })
            : undefined
        }
      />
      <InfoRow label={t('money.dentist')} value={invoice.dentistName} />
      <Divider />
      {invoice.lines.map(({ description, qty, unitPrice }, index) => (
        <ListRow
          key={index}
          title={description || t('money.erasedLine')}
          subtitle={`${qty} × ${formatAmount(unitPrice, organisation)}`}
          trailing={
            <AppText variant="value">
              {formatAmount(new Big(unitPrice).times(qty), organisation)}
            </AppText>
          }
        />
      ))}
      <Divider />
      {new Big(invoice.discount).gt(0) && (
        <InfoRow
          label={t('money.discount')}
          value={formatMoney(invoice.discount, organisation)}
        />
      )}
      <InfoRow
        label={t('money.total')}
        value={formatMoney(invoice.total, organisation)}
      />
      {status !== 'draft' && (
        <InfoRow
          label={t('money.paidTotal')}
          value={formatMoney(invoice.paidTotal, organisation)}
        />
      )}
      <AmountDueRow invoice={invoice} />
    </Card>
  );
}
