import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomSheet, Touchable } from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { ZoomableImage } from '../../../components/File/ZoomableImage';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import type { ListingDetail } from '../../../services/api/generated';
import { radii, spacing } from '../../../styles';
import { useSlideWidth } from './useSlideWidth';

export function ListingGallery({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const photoCount = listing.photoFileIds.length;
  const width = useSlideWidth(photoCount);
  const photos = listing.photoFileIds.map((fileId, index) => ({
    index,
    path: getOrganisationPhotoPath(fileId),
    label: t('explore.photoLabel', { photoNumber: index + 1, photoCount }),
  }));
  const [viewedPhoto, setViewedPhoto] = useState<(typeof photos)[number]>();
  if (photoCount === 0) {
    return null;
  }

  return (
    <>
      <ScrollView
        horizontal
        snapToInterval={width + spacing.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.gallery}
        contentContainerStyle={styles.photos}
      >
        {photos.map(photo => (
          <Touchable
            key={photo.path}
            aria-label={photo.label}
            onPress={() => setViewedPhoto(photo)}
          >
            <ApiImage
              path={photo.path}
              variant="thumbnail"
              style={[styles.photo, { width }]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {viewedPhoto && (
        <BottomSheet
          title={viewedPhoto.label}
          hasList
          onClose={() => setViewedPhoto(undefined)}
        >
          <ZoomableImage
            key={viewedPhoto.path}
            path={viewedPhoto.path}
            label={listing.name}
            onSwipe={offset =>
              setViewedPhoto(photos[viewedPhoto.index + offset] ?? viewedPhoto)
            }
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, marginHorizontal: -spacing.lg },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: { height: 200, borderRadius: radii.card },
});
