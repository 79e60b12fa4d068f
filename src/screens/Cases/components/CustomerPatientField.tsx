import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/common';
import { inputLimits } from '../../../services/api/generatedConstraints';
import type { CaseValues } from './caseForm';

export function CustomerPatientField({
  control,
}: {
  control: Control<CaseValues>;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="customerPatientName"
      label={t('cases.customerPatient')}
      maxLength={inputLimits.createLabCase.patientName.maxLength}
    />
  );
}
