import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { useAccount } from '../../../contexts/SessionContext';
import { useListExploreListingsPages } from '../../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import { getCountryName } from '../../../utils/regions';
import { ListingCard } from './ListingCard';
import type { ListingSearch } from './listingSearch';

interface ListingListProps extends ListingSearch {
  onSelectCountry(country: string): void;
}

export function ListingList({
  filters,
  position,
  onSelectCountry,
}: ListingListProps) {
  const { t } = useTranslation();
  const { country: profileCountry } = useAccount();
  const args = { ...filters, ...position };
  const listings = useListExploreListingsPages(args);
  useRefetchOnFocus(listings.refetch);
  const country = getCountryName(filters.country);
  return (
    <PagedList
      // Each search starts at the top of the list.
      key={JSON.stringify(args)}
      query={listings}
      renderItem={listing => <ListingCard listing={listing} />}
      emptyState={{
        icon: 'compass-outline',
        message:
          filters.query || filters.type
            ? t('explore.noMatches', { country })
            : t('explore.empty', { country }),
        action: filters.country !== profileCountry && {
          label: t('explore.showCountry', {
            country: getCountryName(profileCountry),
          }),
          onPress: () => onSelectCountry(profileCountry),
        },
      }}
    />
  );
}
