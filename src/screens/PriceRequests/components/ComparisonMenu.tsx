import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormSheet, MenuButton } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useDeletePriceComparisonMutation,
  useUpdatePriceComparisonMutation,
  type PriceComparison,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';
import { DescriptionField } from './DescriptionField';

interface DescriptionSheetProps {
  comparison: PriceComparison;
  onClose(): void;
}

function DescriptionSheet({
  comparison: { id, description },
  onClose,
}: DescriptionSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateComparison] = useUpdatePriceComparisonMutation();
  const form = useApiForm({
    defaultValues: { description },
    async onSubmit(body) {
      await updateComparison({ organisationId, id, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('priceRequests.edit')} form={form} onClose={onClose}>
      <DescriptionField control={form.control} name="description" />
    </FormSheet>
  );
}

export function ComparisonMenu({
  comparison,
}: {
  comparison: PriceComparison;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const editSheet = useDisclosure();
  const { id: organisationId } = useOrganisation();
  const [deleteComparison] = useDeletePriceComparisonMutation();
  const { id, requests } = comparison;

  function handleDelete() {
    const names = joinDetails(...requests.map(request => request.partnerName));
    return runAction({
      confirmation: {
        title: t('priceRequests.delete'),
        message: t('priceRequests.deleteMessage', { names }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () =>
        deleteComparison({ organisationId, id })
          .unwrap()
          .then(navigation.goBack),
      successMessage: t('priceRequests.deleted'),
    });
  }

  return (
    <>
      <MenuButton
        title={t('priceRequests.request')}
        items={[
          requests.every(request => request.status === 'open') && {
            icon: 'create-outline',
            title: t('priceRequests.edit'),
            onPress: editSheet.open,
          },
          requests.every(request => request.outcome !== 'accepted') && {
            icon: 'trash-outline',
            title: t('priceRequests.delete'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      {editSheet.isOpen && (
        <DescriptionSheet comparison={comparison} onClose={editSheet.close} />
      )}
    </>
  );
}
