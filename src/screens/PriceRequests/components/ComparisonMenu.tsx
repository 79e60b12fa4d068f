import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeletePriceComparisonMutation,
  type PriceComparison,
} from '../../../services/api/generated';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';
import { DescriptionSheet } from './DescriptionSheet';

export function ComparisonMenu({
  comparison,
}: {
  comparison: PriceComparison;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useDeletion();
  const editSheet = useDisclosure();
  const { id: organisationId } = useOrganisation();
  const [deleteComparison] = useDeletePriceComparisonMutation();
  const { id, requests, allowedActions } = comparison;

  function handleDelete() {
    const names = joinDetails(...requests.map(request => request.partnerName));
    return confirmDeletion({
      title: t('priceRequests.delete'),
      message: t('priceRequests.deleteMessage', { names }),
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
          allowedActions.includes('edit') && {
            icon: 'create-outline',
            title: t('priceRequests.edit'),
            onPress: editSheet.open,
          },
          allowedActions.includes('delete') && {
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
