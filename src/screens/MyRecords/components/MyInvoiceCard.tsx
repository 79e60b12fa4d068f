import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  IconButton,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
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
  const { t, i18n } = useTranslation();
  const shareDownload = useShareDownload();
  const { clinic } = record;
  const { number, discount, amountDue } = invoice;

  function sharePdf() {
    return shareDownload({
      path: `/me/patient-links/${record.id}/invoices/${invoice.id}/pdf?locale=${i18n.language}`,
      fileName: `invoice-${number}.pdf`,
    });
  }

  return (
    <Card>
      <ListRow
        title={t('money.invoiceNumber', { number })}
        subtitle={formatInstantDate(invoice.issuedAt, clinic.timeZone)}
        trailing={
          <>
            <InvoiceBadge status={invoice.status} />
            <IconButton
              icon="share-social-outline"
              label={t('patientView.shareInvoice', { number })}
              onPress={sharePdf}
            />
          </>
        }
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
