import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import {
  useUpdateHealthFileMutation,
  type GetHealthFileApiArg,
  type HealthFile,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { CheckboxField, FormSheet } from '../common';
import { EntryListField } from './EntryListField';
import {
  getHealthEntries,
  getHealthFileFormValues,
  listEntries,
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
  const form = useApiForm({
    record: healthFile,
    defaultValues: getHealthFileFormValues(healthFile),
    async onSubmit(_values, idempotency) {
      const body = form.getChanges(getHealthEntries);
      await updateHealthFile({ ...patientKey, ...idempotency, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const [allergies, allergyDraft] = form.watch([
    'allergies',
    'drafts.allergies',
  ]);

  return (
    <FormSheet
      title={t('healthFile.edit')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <EntryListField control={form.control} name="allergies" />
      {listEntries(allergies, allergyDraft).length === 0 && (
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
