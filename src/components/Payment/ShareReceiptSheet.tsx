import { useOrganisation } from '../../contexts/SessionContext';
import { buildApiPath } from '../../services/api/buildApiPath';
import type { Payment } from '../../services/api/generated';
import { SharePdfSheet } from '../File/SharePdfSheet';

interface ShareReceiptSheetProps {
  payment: Payment;
  onClose(): void;
}

export function ShareReceiptSheet({
  payment: { id, receiptNumber },
  onClose,
}: ShareReceiptSheetProps) {
  const { id: organisationId } = useOrganisation();
  return (
    <SharePdfSheet
      fileName={`receipt-${receiptNumber}.pdf`}
      getPath={locale =>
        buildApiPath('downloadReceiptPdf', { organisationId, id, locale })
      }
      onClose={onClose}
    />
  );
}
