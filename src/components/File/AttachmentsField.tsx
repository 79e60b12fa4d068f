import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { FieldFrame, type FieldProps } from '../common';
import { MAX_ATTACHMENT_COUNT, type Attachment } from './attachment';
import { FileGrid } from './FileGrid';
import { UploadButton } from './UploadButton';

/** The form value is an array of Attachment. */
export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  label,
}: Pick<FieldProps<Values>, 'control' | 'name' | 'label'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const files: Attachment[] = field.value;
  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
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
          label={t('files.addFiles')}
          maxCount={MAX_ATTACHMENT_COUNT - files.length}
          onUploaded={file => field.onChange([...files, file])}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
