import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { PriceList } from '../../components/PriceList/PriceList';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import {
  useListPriceListItemsQuery,
  type PriceListItem,
} from '../../services/api/generated';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { PriceListItemSheet } from './components/PriceListItemSheet';

export function PriceListScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const canEdit = usePermission('operations.manage');
  const { currentData: priceList } = useListPriceListItemsQuery({
    organisationId,
  });
  const [editedItem, setEditedItem] = useSelectedItem<Partial<PriceListItem>>(
    priceList?.items,
    'id',
  );

  return (
    <Screen title={t('plans.priceList.title')} subtitle={name}>
      <PriceList
        emptyMessage={t('plans.priceList.empty')}
        addAction={
          canEdit && {
            label: t('plans.priceList.add'),
            onPress: () => setEditedItem({}),
          }
        }
        onPressItem={canEdit ? setEditedItem : undefined}
      />
      {editedItem && (
        <PriceListItemSheet
          item={editedItem}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Screen>
  );
}
