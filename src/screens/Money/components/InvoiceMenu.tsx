import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useDeleteInvoiceMutation,
  useReplaceInstalmentsMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { RefundSheet } from './RefundSheet';
import { useInvoiceVoiding } from './useInvoiceVoiding';

export function InvoiceMenu({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const isOwner = usePermission('organisation.administer');
  const [invoiceToRefund, setInvoiceToRefund] = useState<InvoiceDetail>();
  const [replaceInstalments] = useReplaceInstalmentsMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const voidInvoice = useInvoiceVoiding(invoice, setInvoiceToRefund);
  const {
    id,
    clinicId: organisationId,
    status,
    version,
    patientName: name,
  } = invoice;
  const isDraft = status === 'draft';
  const isIssued = !isDraft && status !== 'void';
  const canRefund = isOwner && new Big(invoice.paidTotal).gt(0);

  function handleDelete() {
    return confirmDeletion({
      title: t('money.deleteDraft'),
      message: t('money.deleteDraftMessage', { name }),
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
          canRefund && {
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
            onPress: voidInvoice,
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
