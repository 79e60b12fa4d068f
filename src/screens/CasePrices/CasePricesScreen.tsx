import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListCasePricesPages } from '../../services/api/generatedPages';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { CasePriceRow } from './components/CasePriceRow';
import { CasePriceSheet } from './components/CasePriceSheet';

/** The price list of a lab or an imaging centre. */
export function CasePricesScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const newPriceSheet = useDisclosure();
  const prices = useListCasePricesPages({ organisationId: organisation.id });
  const [editedPrice, setEditedPrice] = useSelectedItem(prices.items, 'id');
  return (
    <Screen title={t('casePrices.title')} subtitle={t('casePrices.subtitle')}>
      <PagedList
        isDense
        query={prices}
        getSectionTitle={({ partnerName }) =>
          partnerName ?? t('cases.board.allClinics')
        }
        renderItem={casePrice => (
          <CasePriceRow
            casePrice={casePrice}
            onPress={() => setEditedPrice(casePrice)}
          />
        )}
        mainAction={{ label: t('casePrices.new'), onPress: newPriceSheet.open }}
        emptyState={{
          icon: 'pricetags-outline',
          message: t('casePrices.empty'),
        }}
      />
      {newPriceSheet.isOpen && <CasePriceSheet onClose={newPriceSheet.close} />}
      {editedPrice && (
        <CasePriceSheet
          casePrice={editedPrice}
          onClose={() => setEditedPrice(undefined)}
        />
      )}
    </Screen>
  );
}
