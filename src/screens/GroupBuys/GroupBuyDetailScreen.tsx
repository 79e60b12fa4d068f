import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetGroupBuyQuery } from '../../services/api/generated';
import { ClinicGroupBuy } from './components/ClinicGroupBuy';
import { StoreGroupBuy } from './components/StoreGroupBuy';

export function GroupBuyDetailScreen({
  route,
}: RootScreenProps<'GroupBuyDetail'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const groupBuyQuery = useGetGroupBuyQuery({
    organisationId: organisation.id,
    id: route.params.groupBuyId,
  });
  const Content =
    organisation.type === 'store' ? StoreGroupBuy : ClinicGroupBuy;

  return (
    <Screen title={t('groupBuys.title')}>
      <QueryView query={groupBuyQuery}>
        {groupBuy => (
          <Content groupBuy={groupBuy} onRefresh={groupBuyQuery.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
