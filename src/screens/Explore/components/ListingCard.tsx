import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, DenseRow, Icon } from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import type { Listing } from '../../../services/api/generated';
import { colors, radii, spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';

interface ListingCardProps {
  listing: Listing;
  /** Shows the address alone, without the type and the city. */
  isOnMap?: boolean;
}

function formatKilometres(distanceKm: number): string {
  return Math.max(distanceKm, 0.1).toFixed(distanceKm < 10 ? 1 : 0);
}

function CoverPhoto({ listing }: { listing: Listing }) {
  const [path] = listing.photoFileIds.map(getOrganisationPhotoPath);
  return path ? (
    <ApiImage path={path} variant="thumbnail" style={styles.photo} />
  ) : (
    <View aria-hidden style={[styles.photo, styles.placeholder]}>
      <Icon name={ORGANISATION_ICONS[listing.type]} size={24} />
    </View>
  );
}

export function ListingCard({ listing, isOnMap }: ListingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, type, city, address, distanceKm, isOpen } = listing;
  const details = joinDetails(
    t(`organisations.types.${type}`),
    city,
    listing.acceptsNewPatients && t('explore.acceptsNewPatients'),
    address,
  );
  const openLabel = isOpen ? t('explore.open') : t('explore.closed');

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Listing', { id })}
    >
      <DenseRow
        leading={<CoverPhoto listing={listing} />}
        title={name}
        subtitle={isOnMap ? address : details}
        value={
          distanceKm === null
            ? undefined
            : t('explore.distance', {
                kilometres: formatKilometres(distanceKm),
              })
        }
        caption={isOpen === null ? undefined : openLabel}
        captionColor={isOpen ? 'success' : 'textSecondary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    paddingVertical: 0,
  },
  photo: { width: 60, height: 52, borderRadius: radii.control },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
  },
});
