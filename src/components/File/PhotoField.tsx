import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { colors, radii } from '../../styles';
import {
  AppText,
  ConflictNote,
  FieldFrame,
  Icon,
  Touchable,
  type FieldProps,
} from '../common';
import { ApiImage } from './ApiImage';
import type { Attachment } from './attachment';
import { RemoveFileButton } from './RemoveFileButton';
import { UploadSheet, type UploadSheetProps } from './UploadSheet';

export type PhotoValue = Pick<Attachment, 'id' | 'path'> | null;

function renderThumbnail({ path }: NonNullable<PhotoValue>) {
  return <ApiImage path={path} variant="thumbnail" style={styles.thumbnail} />;
}

/** The form value is a PhotoValue. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired,
  owner,
}: FieldProps<Values> & Pick<UploadSheetProps, 'owner'>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired && t('common.fieldErrors.required') },
  });
  const photo: PhotoValue = field.value;
  const actionLabel = t(photo ? 'files.changePhoto' : 'files.addPhoto');
  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <View style={styles.frame}>
        <Touchable
          aria-label={`${label}: ${actionLabel}`}
          style={[
            styles.tile,
            !photo && styles.emptyTile,
            fieldState.invalid && styles.invalidTile,
          ]}
          onPress={sheet.open}
        >
          {photo ? (
            <ApiImage
              path={photo.path}
              variant="thumbnail"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <>
              <Icon name="camera-outline" size={28} />
              <AppText variant="label" color="primary" isCentered>
                {actionLabel}
              </AppText>
            </>
          )}
        </Touchable>
        {photo && (
          <RemoveFileButton name={label} onPress={() => field.onChange(null)} />
        )}
      </View>
      <ConflictNote name={name} formatValue={renderThumbnail} />
      {sheet.isOpen && (
        <UploadSheet
          title={actionLabel}
          owner={owner}
          imagesOnly
          maxCount={1}
          onUploaded={({ id, path }) => field.onChange({ id, path })}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 176 },
  tile: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  thumbnail: { width: 80, height: 60, borderRadius: radii.control },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  invalidTile: { borderWidth: 1, borderColor: colors.danger },
});
