import { useTranslation } from 'react-i18next';
import { BottomSheet, DenseRow, IconButton } from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { InvoiceBreakdown } from '../../../components/Invoice/InvoiceBreakdown';
import {
  formatInvoiceStatus,
  getInvoiceTone,
} from '../../../components/Invoice/invoiceText';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { MyInvoice, MyRecord } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { tones } from '../../../styles';
import { formatInstantDate } from '../../../utils/dates';
import { getLanguage } from '../../../utils/language/i18n';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface MyInvoiceRowProps {
  record: MyRecord;
  invoice: MyInvoice;
}

export function MyInvoiceRow({ record, invoice }: MyInvoiceRowProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const breakdownSheet = useDisclosure();
  const { clinic } = record;
  const { number, lines } = invoice;
  const invoiceName = t('money.invoiceNumber', { number });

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
    <>
      <DenseRow
        title={joinDetails(...lines.map(line => line.description))}
        subtitle={joinDetails(
          invoiceName,
          formatInstantDate(invoice.issuedAt, clinic.timeZone),
        )}
        value={formatAmount(invoice.total, clinic)}
        caption={formatInvoiceStatus(invoice)}
        captionColor={tones[getInvoiceTone(invoice)].text}
        action={
          <IconButton
            icon="share-social-outline"
            label={t('patientView.shareInvoice', { number })}
            onPress={sharePdf}
          />
        }
        onPress={breakdownSheet.open}
      />
      {breakdownSheet.isOpen && (
        <BottomSheet title={invoiceName} onClose={breakdownSheet.close}>
          <InvoiceBreakdown invoice={invoice} currencyFormat={clinic} />
        </BottomSheet>
      )}
    </>
  );
}
