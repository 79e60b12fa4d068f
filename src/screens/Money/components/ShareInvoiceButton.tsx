import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet } from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import type { Invoice, Locale } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { LANGUAGE_NAMES } from '../../../utils/language/i18n';

const LOCALES: Locale[] = ['en', 'ar'];

/** Asks for the language, since the patient's can differ from the app's. */
export function ShareInvoiceButton({
  invoice: { id, clinicId, number },
}: {
  invoice: Invoice;
}) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const sheet = useDisclosure();

  function sharePdf(locale: Locale) {
    return shareDownload({
      path: `/organisations/${clinicId}/invoices/${id}/pdf?locale=${locale}`,
      fileName: `invoice-${number ?? 'draft'}.pdf`,
    });
  }

  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('money.sharePdf')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('money.pdfLanguage')}
          options={LOCALES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={undefined}
          onChange={sharePdf}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
