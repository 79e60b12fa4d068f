import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Row,
  StatusBadge,
} from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import type { Listing } from '../../../services/api/generated';
import { layout, radii, spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';

interface ListingCardProps {
  listing: Listing;
  /** Shows the photo beside the name instead of above it. */
  isCompact?: boolean;
}

function formatKilometres(distanceKm: number): string {
  return Math.max(distanceKm, 0.1).toFixed(distanceKm < 10 ? 1 : 0);
}

export function ListingCard({ listing, isCompact }: ListingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, type, city, address, distanceKm } = listing;
  const [coverPath] = listing.photoFileIds.map(getOrganisationPhotoPath);
  return (
    <Card onPress={() => navigation.navigate('Listing', { id })}>
      {coverPath && !isCompact ? (
        <ApiImage path={coverPath} variant="thumbnail" style={styles.cover} />
      ) : null}
      <Row style={styles.summary}>
        {coverPath && isCompact ? (
          <ApiImage
            path={coverPath}
            variant="thumbnail"
            style={styles.thumbnail}
          />
        ) : (
          <Avatar icon={ORGANISATION_ICONS[type]} />
        )}
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="badge" color="primary" numberOfLines={1}>
            {joinDetails(t(`organisations.types.${type}`), city)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {address}
          </AppText>
        </View>
        {distanceKm !== null && (
          <StatusBadge
            tone="info"
            label={t('explore.distance', {
              kilometres: formatKilometres(distanceKm),
            })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends over the card's padding.
  cover: {
    height: 144,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
  summary: { gap: spacing.md },
});
