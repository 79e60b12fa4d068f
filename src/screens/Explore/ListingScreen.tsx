import { useTranslation } from 'react-i18next';
import {
  Card,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { WeeklyHours } from '../../components/WorkingHours/WeeklyHours';
import type { RootScreenProps } from '../../routes/types';
import { useGetExploreListingQuery } from '../../services/api/generated';
import { ListingActions } from './components/ListingActions';
import { ListingDentists } from './components/ListingDentists';
import { ListingGallery } from './components/ListingGallery';
import { ListingSummary } from './components/ListingSummary';

export function ListingScreen({ route }: RootScreenProps<'Listing'>) {
  const { t } = useTranslation();
  const listingQuery = useGetExploreListingQuery({ id: route.params.id });
  const type = listingQuery.currentData?.type;
  return (
    <Screen
      title={
        type ? t(`organisations.types.${type}`) : t('navigation.tabs.Explore')
      }
    >
      <QueryView query={listingQuery} notFoundMessage={t('partners.unlisted')}>
        {listing => (
          <>
            <ScrollContent onRefresh={listingQuery.refetch}>
              <ListingGallery listing={listing} />
              <ListingSummary listing={listing} />
              <ListingDentists dentists={listing.dentists} />
              {listing.shifts.length > 0 && (
                <>
                  <SectionTitle title={t('explore.hours')} />
                  <Card>
                    <WeeklyHours
                      shifts={listing.shifts}
                      country={listing.country}
                    />
                  </Card>
                </>
              )}
            </ScrollContent>
            <ListingActions listing={listing} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
