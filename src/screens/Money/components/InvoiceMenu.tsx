import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { useConfirmation } from '../../../contexts/DialogContext';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  useDeleteInvoiceMutation,
  useReplaceInstalmentsMutation,
  useVoidInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney } from '../../../utils/money';
import { RefundSheet } from './RefundSheet';

export function InvoiceMenu({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const requestConfirmation = useConfirmation();
  const organisation = useOrganisation();
  const isOwner = usePermission('organisation.administer');
  const [invoiceToRefund, setInvoiceToRefund] = useState<InvoiceDetail>();
  const [replaceInstalments] = useReplaceInstalmentsMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [voidInvoice] = useVoidInvoiceMutation();
  const {
    id,
    clinicId: organisationId,
    number,
    status,
    version,
    patientName: name,
  } = invoice;
  const isDraft = status === 'draft';
  const isIssued = !isDraft && status !== 'void';

  function canRefund({ paidTotal }: InvoiceDetail): boolean {
    return isOwner && new Big(paidTotal).gt(0);
  }

  function handleDelete() {
    return runAction({
      confirmation: {
        title: t('money.deleteDraft'),
        message: t('money.deleteDraftMessage', { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () =>
        deleteInvoice({ organisationId, id }).unwrap().then(navigation.goBack),
      successMessage: t('money.draftDeleted'),
    });
  }

  function handleRemoveInstalments() {
    return runAction({
      confirmation: {
        title: t('instalments.remove'),
        message: t('instalments.removeMessage', { name }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      run: () =>
        replaceInstalments({
          organisationId,
          id,
          body: { version, instalments: [] },
        }).unwrap(),
      successMessage: t('instalments.removed'),
    });
  }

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
      setInvoiceToRefund(voidedInvoice);
    }
  }

  function handleVoid() {
    return runAction({
      confirmation: {
        title: t('money.void'),
        message: t('money.voidMessage', { number, name }),
        confirmLabel: t('money.void'),
        isDestructive: true,
      },
      async run() {
        const voidedInvoice = await voidInvoice({
          organisationId,
          id,
        }).unwrap();
        if (canRefund(voidedInvoice)) {
          offerRefund(voidedInvoice);
        }
      },
      successMessage: t('money.voided'),
    });
  }

  return (
    <>
      <MenuButton
        title={t('money.invoice')}
        items={[
          isIssued && {
            icon: 'create-outline',
            title: t('money.correctInvoice'),
            onPress: () => navigation.navigate('InvoiceForm', { invoice }),
          },
          canRefund(invoice) && {
            icon: 'arrow-undo-outline',
            title: t('money.recordRefund'),
            onPress: () => setInvoiceToRefund(invoice),
          },
          invoice.instalments.length > 0 && {
            icon: 'calendar-clear-outline',
            title: t('instalments.remove'),
            isDestructive: true,
            onPress: handleRemoveInstalments,
          },
          isDraft && {
            icon: 'trash-outline',
            title: t('money.deleteDraft'),
            isDestructive: true,
            onPress: handleDelete,
          },
          isIssued && {
            icon: 'ban-outline',
            title: t('money.void'),
            isDestructive: true,
            onPress: handleVoid,
          },
        ]}
      />
      {invoiceToRefund && (
        <RefundSheet
          invoice={invoiceToRefund}
          onClose={() => setInvoiceToRefund(undefined)}
        />
      )}
    </>
  );
}
