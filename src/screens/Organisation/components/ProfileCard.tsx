import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Divider,
  ExpandableText,
  InfoRow,
  Row,
} from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import type { OrganisationProfile } from '../../../services/api/generated';
import { layout, radii, spacing } from '../../../styles';
import { formatPhoneNumber } from '../../../utils/phone';
import { getCountryName } from '../../../utils/regions';
import { joinDetails } from '../../../utils/text';

interface ProfileCardProps {
  profile: OrganisationProfile;
  onEdit?(): void;
}

export function ProfileCard({ profile, onEdit }: ProfileCardProps) {
  const { t } = useTranslation();
  const [coverPhoto] = profile.photos;
  return (
    <Card>
      {coverPhoto && (
        <ApiImage
          path={getOrganisationPhotoPath(coverPhoto.id)}
          variant="photo"
          style={styles.cover}
        />
      )}
      <Row style={styles.heading}>
        <Avatar icon={ORGANISATION_ICONS[profile.type]} />
        <View style={layout.fill}>
          <AppText variant="heading">{profile.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              t(`organisations.types.${profile.type}`),
              profile.city,
              getCountryName(profile.country),
            )}
          </AppText>
        </View>
      </Row>
      {profile.description ? (
        <ExpandableText text={profile.description} collapsedLineCount={4} />
      ) : null}
      <Divider />
      <InfoRow
        icon="location-outline"
        label={t('organisations.address')}
        value={profile.address}
      />
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={profile.phone && formatPhoneNumber(profile.phone)}
      />
      <InfoRow
        icon="cash-outline"
        label={t('organisations.currency')}
        value={profile.currency}
      />
      {onEdit && (
        <Button
          label={t('profile.edit')}
          icon="create-outline"
          variant="outline"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends over the card's padding.
  cover: {
    height: 160,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  heading: { gap: spacing.md },
});
