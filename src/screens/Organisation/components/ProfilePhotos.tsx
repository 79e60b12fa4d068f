import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  StatusBadge,
  TitledCard,
  Touchable,
} from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { gridStyles } from '../../../components/File/gridStyles';
import { UploadButton } from '../../../components/File/UploadButton';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import {
  useAddOrganisationPhotoMutation,
  type OrganisationProfile,
} from '../../../services/api/generated';
import { spacing } from '../../../styles';
import { PhotoSheet } from './PhotoSheet';

const MAX_PHOTO_COUNT = 9;

interface ProfilePhotosProps {
  profile: OrganisationProfile;
  canEdit: boolean;
}

export function ProfilePhotos({
  profile: { id: organisationId, photos },
  canEdit,
}: ProfilePhotosProps) {
  const { t } = useTranslation();
  const [addPhoto] = useAddOrganisationPhotoMutation();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const openPhoto = photos.find(photo => photo.id === openPhotoId);

  return (
    <TitledCard title={t('profile.photos')}>
      {photos.length === 0 ? (
        <AppText color="textSecondary">
          {t('profile.noPhotos', { limit: MAX_PHOTO_COUNT })}
        </AppText>
      ) : (
        <View style={gridStyles.grid}>
          {photos.map(({ id }, index) => (
            <Touchable
              key={id}
              aria-label={t('profile.photoNumber', { number: index + 1 })}
              style={gridStyles.cell}
              onPress={() => setOpenPhotoId(id)}
            >
              <ApiImage
                path={getOrganisationPhotoPath(id)}
                variant="thumbnail"
                style={gridStyles.tile}
              />
              {index === 0 && (
                <View style={styles.coverBadge}>
                  <StatusBadge tone="info" label={t('profile.cover')} />
                </View>
              )}
            </Touchable>
          ))}
        </View>
      )}
      {canEdit && (
        <UploadButton
          label={t('files.addPhotos')}
          imagesOnly
          maxCount={MAX_PHOTO_COUNT - photos.length}
          onUploaded={({ id }) =>
            addPhoto({ organisationId, body: { fileId: id } }).unwrap()
          }
        />
      )}
      {openPhoto && (
        <PhotoSheet
          photo={openPhoto}
          photoIndex={photos.indexOf(openPhoto)}
          canEdit={canEdit}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  coverBadge: { position: 'absolute', start: spacing.sm, bottom: spacing.sm },
});
