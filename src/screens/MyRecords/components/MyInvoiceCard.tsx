import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card, Divider, InfoRow, ListRow } from '../../../components/common';
import { InvoiceBadge } from '../../../components/Invoice/InvoiceBadge';
import type { MyInvoice, MyRecord } from '../../../services/api/generated';
import { formatInstantDate } from '../../../utils/dates';
import { formatAmount, formatMoney } from '../../../utils/money';
import { isolateLtr, joinDetails } from '../../../utils/text';

interface MyInvoiceCardProps {
  record: MyRecord;
  invoice: MyInvoice;
}

export function MyInvoiceCard({ record, invoice }: MyInvoiceCardProps) {
  const { t } = useTranslation();
  const { clinic } = record;
  const { number, discount, amountDue } = invoice;
  return (
    <Card>
      <ListRow
        title={t('money.invoiceNumber', { number })}
        subtitle={formatInstantDate(invoice.issuedAt, clinic.timeZone)}
        trailing={<InvoiceBadge status={invoice.status} />}
      />
      <Divider />
      {invoice.lines.map(({ description, qty, unitPrice }, index) => (
        <InfoRow
          key={index}
          label={joinDetails(description, qty > 1 && isolateLtr(`× ${qty}`))}
          value={formatAmount(new Big(unitPrice).times(qty), clinic)}
        />
      ))}
      {new Big(discount).gt(0) && (
        <InfoRow
          label={t('money.discount')}
          value={formatAmount(new Big(discount).neg(), clinic)}
        />
      )}
      <Divider />
      <InfoRow
        label={t('money.total')}
        value={formatMoney(invoice.total, clinic)}
      />
      <InfoRow
        label={t('money.paidTotal')}
        value={formatMoney(invoice.paidTotal, clinic)}
      />
      {new Big(amountDue).gt(0) && (
        <InfoRow
          label={t('money.due')}
          value={formatMoney(amountDue, clinic)}
          valueColor="warning"
        />
      )}
    </Card>
  );
}
