import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inputLimits } from '../../services/api/generatedConstraints';
import { AppText, FieldFrame, IconButton, InputBox, Row } from '../common';
import { colors, layout, radii, spacing } from '../../styles';
import {
  listEntries,
  type EntryListName,
  type HealthFileFormValues,
} from './healthFileForm';

interface EntryListFieldProps {
  control: Control<HealthFileFormValues>;
  name: EntryListName;
}

/** A list of short texts, each removable, above the input that adds one. */
export function EntryListField({ control, name }: EntryListFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { field: draftField } = useController({
    control,
    name: `drafts.${name}`,
  });
  const entries = field.value;
  const draft = draftField.value;
  const label = t(`healthFile.${name}`);

  function addEntry() {
    field.onChange(listEntries(entries, draft));
    draftField.onChange('');
  }

  function removeEntry(removedEntry: string) {
    field.onChange(entries.filter(entry => entry !== removedEntry));
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      {entries.map(entry => (
        <Row key={entry} style={styles.entry}>
          <AppText variant="label" style={layout.fill}>
            {entry}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('healthFile.removeEntry', { entry })}
            onPress={() => removeEntry(entry)}
          />
        </Row>
      ))}
      <InputBox
        aria-label={label}
        placeholder={t(`healthFile.addEntry.${name}`)}
        value={draft}
        maxLength={inputLimits.updateHealthFile[name].items.maxLength}
        hasError={fieldState.invalid}
        autoCorrect={false}
        submitBehavior="submit"
        trailing={
          draft.trim() !== '' && (
            <IconButton
              icon="add-circle"
              label={t(`healthFile.addEntry.${name}`)}
              onPress={addEntry}
            />
          )
        }
        onChangeText={draftField.onChange}
        onSubmitEditing={addEntry}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  entry: {
    marginBottom: 2,
    paddingStart: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTint,
  },
});
