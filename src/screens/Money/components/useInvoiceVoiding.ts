import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../contexts/DialogContext';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  useVoidInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney } from '../../../utils/money';

/** Returns a function that voids `invoice`, then offers an owner to refund its payments. */
export function useInvoiceVoiding(
  { id, version, number, patientName: name }: InvoiceDetail,
  onRefund: (voidedInvoice: InvoiceDetail) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  const requestConfirmation = useConfirmation();
  const organisation = useOrganisation();
  const isOwner = usePermission('organisation.administer');
  const [voidInvoice] = useVoidInvoiceMutation();

  async function offerRefund(voidedInvoice: InvoiceDetail) {
    const isAccepted = await requestConfirmation({
      title: t('money.refundOffer.title'),
      message: t('money.refundOffer.message', {
        name,
        amount: formatMoney(voidedInvoice.paidTotal, organisation),
      }),
      confirmLabel: t('money.refundOffer.confirm'),
      cancelLabel: t('money.refundOffer.cancel'),
    });
    if (isAccepted) {
      onRefund(voidedInvoice);
    }
  }

  return () =>
    runAction({
      confirmation: {
        title: t('money.void'),
        message: t('money.voidMessage', { number, name }),
        confirmLabel: t('money.void'),
        isDestructive: true,
      },
      async run() {
        const voidedInvoice = await voidInvoice({
          organisationId: organisation.id,
          id,
          body: { version },
        }).unwrap();
        if (isOwner && new Big(voidedInvoice.paidTotal).gt(0)) {
          offerRefund(voidedInvoice);
        }
      },
      successMessage: t('money.voided'),
    });
}
