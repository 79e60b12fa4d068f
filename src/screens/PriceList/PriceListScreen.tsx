import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { PriceList } from '../../components/PriceList/PriceList';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { PriceListItem } from '../../services/api/generated';
import { PriceListItemSheet } from './components/PriceListItemSheet';

export function PriceListScreen() {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  const canEdit = usePermission('operations.manage');
  const [editedItem, setEditedItem] = useState<Partial<PriceListItem>>();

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
