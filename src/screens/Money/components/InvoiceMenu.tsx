import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import {
  useDeleteInvoiceMutation,
  useReplaceInstalmentsMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { RefundSheet } from './RefundSheet';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';
import { WriteOffSheet } from './WriteOffSheet';

export function InvoiceMenu({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirmDeletion = useDeletion();
  const refundSheet = useDisclosure();
  const writeOffSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const [replaceInstalments] = useReplaceInstalmentsMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const {
    id,
    clinicId: organisationId,
    allowedActions,
    version,
    patientName: name,
  } = invoice;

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
          allowedActions.includes('edit') && {
            icon: 'create-outline',
            title: t('money.correctInvoice'),
            onPress: () =>
              navigation.navigate('InvoiceForm', { invoiceId: id }),
          },
          allowedActions.includes('refund') && {
            icon: 'arrow-undo-outline',
            title: t('money.recordRefund'),
            onPress: refundSheet.open,
          },
          allowedActions.includes('writeOff') && {
            icon: 'remove-circle-outline',
            title: t('money.writeOff.title'),
            onPress: writeOffSheet.open,
          },
          invoice.instalments.length > 0 && {
            icon: 'calendar-clear-outline',
            title: t('instalments.remove'),
            isDestructive: true,
            onPress: handleRemoveInstalments,
          },
          allowedActions.includes('delete') && {
            icon: 'trash-outline',
            title: t('money.deleteDraft'),
            isDestructive: true,
            onPress: handleDelete,
          },
          allowedActions.includes('void') && {
            icon: 'ban-outline',
            title: t('money.void'),
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      {refundSheet.isOpen && (
        <RefundSheet invoice={invoice} onClose={refundSheet.close} />
      )}
      {writeOffSheet.isOpen && (
        <WriteOffSheet invoice={invoice} onClose={writeOffSheet.close} />
      )}
      {voidSheet.isOpen && (
        <VoidInvoiceSheet invoice={invoice} onClose={voidSheet.close} />
      )}
    </>
  );
}
