import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import {
  useDeleteInvoiceMutation,
  useVoidInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';

export function InvoiceMenu({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [voidInvoice] = useVoidInvoiceMutation();
  const {
    id,
    clinicId: organisationId,
    number,
    status,
    patientName: name,
  } = invoice;
  const isDraft = status === 'draft';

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

  function handleVoid() {
    return runAction({
      confirmation: {
        title: t('money.void'),
        message: t('money.voidMessage', { number, name }),
        confirmLabel: t('money.void'),
        isDestructive: true,
      },
      run: () => voidInvoice({ organisationId, id }).unwrap(),
      successMessage: t('money.voided'),
    });
  }

  return (
    <MenuButton
      title={t('money.invoice')}
      items={[
        isDraft && {
          icon: 'create-outline',
          title: t('money.editInvoice'),
          onPress: () => navigation.navigate('InvoiceForm', { invoice }),
        },
        isDraft && {
          icon: 'trash-outline',
          title: t('money.deleteDraft'),
          isDestructive: true,
          onPress: handleDelete,
        },
        !isDraft &&
          status !== 'void' && {
            icon: 'ban-outline',
            title: t('money.void'),
            isDestructive: true,
            onPress: handleVoid,
          },
      ]}
    />
  );
}
