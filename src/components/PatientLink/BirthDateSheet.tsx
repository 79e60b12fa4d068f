import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useUpdatePatientMutation,
  type Patient,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getToday } from '../../utils/dates';
import { AppText, DateTimeField, FormSheet } from '../common';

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
  const { id: organisationId, timeZone } = useOrganisation();
  const [updatePatient] = useUpdatePatientMutation();

  const form = useApiForm({
    defaultValues: { birthDate: '' },
    async onSubmit(body) {
      await updatePatient({ organisationId, id: patient.id, body }).unwrap();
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
      <DateTimeField
        control={form.control}
        name="birthDate"
        mode="date"
        label={t('patients.birthDate')}
        maximumDate={getToday(timeZone)}
        isRequired
      />
    </FormSheet>
  );
}
