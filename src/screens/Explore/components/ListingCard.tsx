import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  Row,
  StatusBadge,
} from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import type { Listing } from '../../../services/api/generated';
import { colors, layout, radii, spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';
import { OpenBadge } from './OpenBadge';

interface ListingCardProps {
  listing: Listing;
  /** Leaves out the type and the city, so that the card covers little of a map. */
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
  const photoStyle = isCompact ? styles.compactPhoto : styles.photo;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Listing', { id })}
    >
      {coverPath ? (
        <ApiImage path={coverPath} variant="thumbnail" style={photoStyle} />
      ) : (
        <View aria-hidden style={[photoStyle, styles.placeholder]}>
          <Icon name={ORGANISATION_ICONS[type]} size={32} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={isCompact ? 1 : 2}>
          {name}
        </AppText>
        {!isCompact && (
          <AppText variant="badge" color="primary" numberOfLines={1}>
            {joinDetails(
              t(`organisations.types.${type}`),
              city,
              listing.acceptsNewPatients && t('explore.acceptsNewPatients'),
            )}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {address}
        </AppText>
        <Row style={styles.badges}>
          <OpenBadge isOpen={listing.isOpen} />
          {distanceKm !== null && (
            <StatusBadge
              tone="info"
              label={t('explore.distance', {
                kilometres: formatKilometres(distanceKm),
              })}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  photo: { width: 96, height: 96, borderRadius: radii.control },
  compactPhoto: { width: 64, height: 64, borderRadius: radii.control },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
  },
  badges: { flexWrap: 'wrap', paddingTop: 2 },
});
