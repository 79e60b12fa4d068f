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
  const amountDue = new Big(invoice.amountDue);
  const isPayable = status !== 'draft' && status !== 'void';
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
      <Divider />
      {invoice.lines.map(({ description, qty, unitPrice }, index) => (
        <ListRow
          key={index}
          title={description}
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
      {isPayable && amountDue.gt(0) && (
        <InfoRow
          label={t('money.due')}
          value={formatMoney(amountDue, organisation)}
          valueColor="warning"
        />
      )}
      {isPayable && amountDue.lt(0) && (
        <InfoRow
          label={t('money.credit')}
          value={formatMoney(amountDue.abs(), organisation)}
          valueColor="success"
        />
      )}
    </Card>
  );
}
