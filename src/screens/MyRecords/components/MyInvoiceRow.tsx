import { useTranslation } from 'react-i18next';
import { Card, Divider, IconButton, ListRow } from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { InvoiceBadge } from '../../../components/Invoice/InvoiceBadge';
import { InvoiceBreakdown } from '../../../components/Invoice/InvoiceBreakdown';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { MyInvoice, MyRecord } from '../../../services/api/generated';
import { formatInstantDate } from '../../../utils/dates';
import { getLanguage } from '../../../utils/language/i18n';

interface MyInvoiceRowProps {
  record: MyRecord;
  invoice: MyInvoice;
}

export function MyInvoiceRow({ record, invoice }: MyInvoiceRowProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const { clinic } = record;
  const { number } = invoice;

  function sharePdf() {
    return shareDownload({
      path: buildApiPath('downloadMyInvoicePdf', {
        id: record.id,
        invoiceId: invoice.id,
        locale: getLanguage(),
      }),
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
            <InvoiceBadge invoice={invoice} />
            <IconButton
              icon="share-social-outline"
              label={t('patientView.shareInvoice', { number })}
              onPress={sharePdf}
            />
          </>
        }
      />
      <Divider />
      <InvoiceBreakdown invoice={invoice} currencyFormat={clinic} />
    </Card>
  );
}
