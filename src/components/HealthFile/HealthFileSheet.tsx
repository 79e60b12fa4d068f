import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, CheckboxField, FormSheet } from '../common';
import { useToast } from '../../contexts/ToastContext';
import {
  useLazyGetHealthFileQuery,
  useUpdateHealthFileMutation,
  type GetHealthFileApiArg,
  type HealthFile,
} from '../../services/api/generated';
import { convertToApiError } from '../../services/axios/apiError';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { EntryListField } from './EntryListField';
import {
  getHealthEntries,
  getHealthFileFormValues,
  listEntries,
  mergeHealthEntries,
} from './healthFileForm';

interface HealthFileSheetProps {
  patientKey: GetHealthFileApiArg;
  healthFile: HealthFile;
  onClose(): void;
}

export function HealthFileSheet({
  patientKey,
  healthFile,
  onClose,
}: HealthFileSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateHealthFile] = useUpdateHealthFileMutation();
  const [getHealthFile] = useLazyGetHealthFileQuery();
  // Held in state, so that a background refresh cannot advance the version that the form shows.
  const [original, setOriginal] = useState(healthFile);
  const [isMerged, setIsMerged] = useState(false);

  const form = useApiForm({
    defaultValues: getHealthFileFormValues(healthFile),
    async onSubmit(values) {
      const body = { ...getHealthEntries(values), version: original.version };
      try {
        await updateHealthFile({ ...patientKey, body }).unwrap();
        showToast(t('common.saved'));
        onClose();
      } catch (error) {
        if (convertToApiError(error).code !== 'stale_version') {
          throw error;
        }
        await mergeLatestVersion();
      }
    },
  });

  async function mergeLatestVersion() {
    const latest = await getHealthFile(patientKey).unwrap();
    const merged = mergeHealthEntries(
      original,
      getHealthEntries(form.getValues()),
      latest,
    );
    form.reset(getHealthFileFormValues(merged), { keepDefaultValues: true });
    setOriginal(latest);
    setIsMerged(true);
  }

  return (
    <FormSheet
      title={t('healthFile.edit')}
      form={form}
      isLongForm
      errorBanner={
        isMerged &&
        !form.submitError && (
          <Banner
            tone="warning"
            message={t('healthFile.merged', { name: original.updatedByName })}
          />
        )
      }
      onClose={onClose}
    >
      <EntryListField control={form.control} name="allergies" />
      {listEntries(form.watch('allergies')).length === 0 && (
        <CheckboxField
          control={form.control}
          name="hasNoKnownAllergies"
          label={t('healthFile.noKnownAllergies')}
          hint={t('healthFile.noKnownAllergiesHint')}
        />
      )}
      <EntryListField control={form.control} name="conditions" />
      <EntryListField control={form.control} name="medications" />
    </FormSheet>
  );
}
