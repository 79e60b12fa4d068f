import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetGroupBuyQuery } from '../../services/api/generated';
import { useListGroupBuyJoinsPages } from '../../services/api/generatedPages';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { ClinicGroupBuy } from './components/ClinicGroupBuy';
import { GroupBuyMenu } from './components/GroupBuyMenu';
import { StoreGroupBuy } from './components/StoreGroupBuy';

export function GroupBuyDetailScreen({
  route,
}: RootScreenProps<'GroupBuyDetail'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const isStore = organisation.type === 'store';
  const args = { organisationId: organisation.id, id: route.params.groupBuyId };
  const groupBuyQuery = useGetGroupBuyQuery(args);
  const joins = useListGroupBuyJoinsPages(isStore ? args : skipToken);
  const loadedGroupBuy = getAccessibleData(groupBuyQuery);

  return (
    <Screen
      title={t('groupBuys.title')}
      actions={loadedGroupBuy && <GroupBuyMenu groupBuy={loadedGroupBuy} />}
    >
      <QueryView query={groupBuyQuery}>
        {groupBuy =>
          isStore ? (
            <StoreGroupBuy
              groupBuy={groupBuy}
              joins={joins}
              onRefresh={groupBuyQuery.refetch}
            />
          ) : (
            <ClinicGroupBuy
              groupBuy={groupBuy}
              onRefresh={groupBuyQuery.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
