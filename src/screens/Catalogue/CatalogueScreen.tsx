import { useTranslation } from 'react-i18next';
import { IconButton, QueryView, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPartnerQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { CartBar } from './components/CartBar';
import { CatalogueList } from './components/CatalogueList';
import { useCatalogue } from './components/useCatalogue';

export function CatalogueScreen({
  route,
  navigation,
}: RootScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useGetPartnerQuery({
    organisationId: useOrganisation().id,
    id: storeId,
  });
  const catalogue = useCatalogue(storeId);

  return (
    <Screen
      title={t('products.catalogue')}
      subtitle={storeQuery.currentData?.name}
      actions={
        getAccessibleData(storeQuery) && (
          <IconButton
            icon="pricetag-outline"
            label={t('priceRequests.ask')}
            onPress={() =>
              navigation.navigate('PriceRequestForm', { toOrgId: storeId })
            }
          />
        )
      }
    >
      <QueryView query={storeQuery} notFoundMessage={t('partners.unlisted')}>
        {store => (
          <>
            <CatalogueList store={store} catalogue={catalogue} />
            <CartBar store={store} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
