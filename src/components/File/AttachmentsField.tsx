import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { FieldFrame, type FieldProps } from '../common';
import { MAX_ATTACHMENT_COUNT, type Attachment } from './attachment';
import { FileGrid } from './FileGrid';
import { UploadButton } from './UploadButton';
import type { UploadOptions } from './UploadSheet';

interface AttachmentsFieldProps<Values extends FieldValues>
  extends Omit<FieldProps<Values>, 'isRequired'>, UploadOptions {
  maxCount?: number;
}

/** The form value is an array of Attachment. */
export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  maxCount = MAX_ATTACHMENT_COUNT,
  ...uploadOptions
}: AttachmentsFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const files: Attachment[] = field.value;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <View style={styles.content}>
        <FileGrid
          files={files}
          onRemove={({ id }) =>
            field.onChange(files.filter(file => file.id !== id))
          }
        />
        <UploadButton
          {...uploadOptions}
          label={t(
            uploadOptions.imagesOnly ? 'files.addPhotos' : 'files.addFiles',
          )}
          maxCount={maxCount - files.length}
          onUploaded={file => field.onChange([...files, file])}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
