import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, InlineQueryView } from '../../../components/common';
import type { MapBounds } from '../../../services/api/generated';
import { useListExploreListingsPages } from '../../../services/api/generatedPages';
import { colors, radii, shadows, spacing } from '../../../styles';
import { ListingCard } from './ListingCard';
import type { ListingSearch } from './listingSearch';
import { useSlideWidth } from './useSlideWidth';

/** The organisations of one marker, side by side. */
export function ClusterCards({
  filters,
  position,
  bounds,
  onClose,
}: ListingSearch & { bounds: MapBounds; onClose(): void }) {
  const { t } = useTranslation();
  const listings = useListExploreListingsPages({
    ...filters,
    ...position,
    ...bounds,
  });
  const width = useSlideWidth(listings.items?.length ?? 0);
  if (listings.items?.length === 0) {
    return null;
  }

  return (
    <>
      <View style={styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <InlineQueryView
        query={{ ...listings, currentData: listings.items }}
        errorMessage={t('explore.placeNotLoaded')}
      >
        {items => (
          <FlatList
            horizontal
            data={items}
            renderItem={({ item }) => (
              <View style={{ width }}>
                <ListingCard listing={item} isOnMap />
              </View>
            )}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
            onEndReached={listings.fetchNextPage}
          />
        )}
      </InlineQueryView>
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: 'flex-end',
    marginEnd: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  cards: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
