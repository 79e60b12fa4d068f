import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPartnerQuery } from '../../services/api/generated';
import { CartBar } from './components/CartBar';
import { CatalogueList } from './components/CatalogueList';

export function CatalogueScreen({ route }: RootScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const storeQuery = useGetPartnerQuery({
    organisationId: useOrganisation().id,
    id: route.params.storeId,
  });

  return (
    <Screen
      title={t('products.catalogue')}
      subtitle={storeQuery.currentData?.name}
    >
      <QueryView query={storeQuery}>
        {store => (
          <>
            <CatalogueList store={store} />
            <CartBar store={store} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
