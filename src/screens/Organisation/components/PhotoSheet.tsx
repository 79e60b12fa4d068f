import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, ListRow } from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { getRemoveFileConfirmation } from '../../../components/File/attachment';
import { getOrganisationPhotoPath } from '../../../components/Organisation/organisationPhotos';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useRemoveOrganisationPhotoMutation,
  useSetOrganisationCoverPhotoMutation,
  type FileSummary,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { radii } from '../../../styles';

interface PhotoSheetProps {
  photo: FileSummary;
  photoIndex: number;
  canEdit: boolean;
  onClose(): void;
}

export function PhotoSheet({
  photo,
  photoIndex,
  canEdit,
  onClose,
}: PhotoSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId } = useOrganisation();
  const [setCoverPhoto] = useSetOrganisationCoverPhotoMutation();
  const [removePhoto] = useRemoveOrganisationPhotoMutation();

  function handleSetCover() {
    return runAction({
      run: () =>
        setCoverPhoto({ organisationId, body: { fileId: photo.id } })
          .unwrap()
          .then(onClose),
      successMessage: t('common.saved'),
    });
  }

  function handleRemove() {
    return runAction({
      confirmation: getRemoveFileConfirmation(photo),
      run: () =>
        removePhoto({ organisationId, id: photo.id }).unwrap().then(onClose),
      successMessage: t('profile.photoRemoved'),
    });
  }

  return (
    <BottomSheet
      title={t('profile.photoNumber', { number: photoIndex + 1 })}
      onClose={onClose}
    >
      <ApiImage
        path={getOrganisationPhotoPath(photo.id)}
        variant="photo"
        label={photo.name}
        resizeMode="contain"
        style={styles.photo}
      />
      {canEdit && (
        <View>
          {photoIndex > 0 && (
            <ListRow
              icon="star-outline"
              title={t('profile.useAsCover')}
              onPress={handleSetCover}
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('profile.removePhoto')}
            isDestructive
            onPress={handleRemove}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.control },
});
