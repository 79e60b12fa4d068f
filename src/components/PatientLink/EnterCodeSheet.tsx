import { useTranslation } from 'react-i18next';
import { usePreviewPatientLinkMutation } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet, TextField } from '../common';
import { BirthDateField } from '../Patient/BirthDateField';
import { LinkRecordSheet } from './LinkRecordSheet';

/** Checks the code and the birth date, and then asks whose record they open. */
export function EnterCodeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [previewLink, { data: preview, originalArgs }] =
    usePreviewPatientLinkMutation();

  const form = useApiForm({
    defaultValues: { code: '', birthDate: '' },
    async onSubmit(body) {
      await previewLink({ body }).unwrap();
    },
  });

  if (preview && originalArgs) {
    return (
      <LinkRecordSheet
        credentials={originalArgs.body}
        preview={preview}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      title={t('patientLinks.enterCode')}
      form={form}
      submitLabel={t('common.continue')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('patientLinks.code')}
        isRequired
        isLtr
        maxLength={inputLimits.createPatientLink.code.maxLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <BirthDateField
        control={form.control}
        name="birthDate"
        label={t('patientLinks.patientBirthDate')}
        isRequired
      />
    </FormSheet>
  );
}
