import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useUpdatePatientMutation,
  type Patient,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { AppText, FormSheet } from '../common';
import { BirthDateField } from '../Patient/BirthDateField';

interface BirthDateSheetProps {
  patient: Patient;
  onSaved(): Promise<void>;
  onClose(): void;
}

export function BirthDateSheet({
  patient,
  onSaved,
  onClose,
}: BirthDateSheetProps) {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const [updatePatient] = useUpdatePatientMutation();

  const form = useApiForm({
    record: patient,
    defaultValues: { birthDate: patient.birthDate ?? '' },
    async onSubmit(_values, idempotency) {
      await updatePatient({
        organisationId,
        id: patient.id,
        ...idempotency,
        body: form.getChanges(),
      }).unwrap();
      await onSaved();
      onClose();
    },
  });

  return (
    <FormSheet
      title={patient.name}
      form={form}
      submitLabel={t('patientLinks.createCode')}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {t('patientLinks.birthDateNeeded')}
      </AppText>
      <BirthDateField control={form.control} name="birthDate" isRequired />
    </FormSheet>
  );
}
