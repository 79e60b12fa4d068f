import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common';
import { SharePdfSheet } from '../../../components/File/SharePdfSheet';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { Invoice } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

export function ShareInvoiceButton({
  invoice: { id, clinicId, number },
}: {
  invoice: Invoice;
}) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('money.sharePdf')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SharePdfSheet
          fileName={`invoice-${number ?? 'draft'}.pdf`}
          getPath={locale =>
            buildApiPath('downloadInvoicePdf', {
              organisationId: clinicId,
              id,
              locale,
            })
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
