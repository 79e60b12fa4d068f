import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import {
  useUpdatePatientMutation,
  type PatientRecord,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet } from '../common';
import {
  PatientFormFields,
  getPatientBody,
  getPatientFormValues,
} from './PatientFormFields';
import { PersonalDetailFields } from './PersonalDetailFields';

interface EditPatientSheetProps {
  patient: PatientRecord;
  onClose(): void;
}

export function EditPatientSheet({ patient, onClose }: EditPatientSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updatePatient] = useUpdatePatientMutation();

  const form = useApiForm({
    record: patient,
    defaultValues: getPatientFormValues(patient),
    async onSubmit(_values, idempotency) {
      await updatePatient({
        organisationId: patient.clinicId,
        id: patient.id,
        ...idempotency,
        body: form.getChanges(getPatientBody),
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('patients.edit')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <PatientFormFields control={form.control} />
      <PersonalDetailFields control={form.control} />
    </FormSheet>
  );
}
