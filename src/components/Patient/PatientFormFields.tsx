import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Patient } from '../../services/api/generated';
import { PhoneField, TextField } from '../common';
import { BirthDateField } from './BirthDateField';

type PatientFormValues = Record<
  'name' | 'phone' | 'birthDate' | 'fileNumber',
  string
>;

export function getPatientFormValues(
  patient: Partial<Patient>,
): PatientFormValues {
  return {
    name: patient.name ?? '',
    phone: patient.phone ?? '',
    birthDate: patient.birthDate ?? '',
    fileNumber: patient.fileNumber ?? '',
  };
}

export function getPatientBody(values: PatientFormValues) {
  return { ...values, birthDate: values.birthDate || null };
}

export function PatientFormFields({
  control,
}: {
  control: Control<PatientFormValues>;
}) {
  const { t } = useTranslation();
  const { country } = useOrganisation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('patients.name')}
        hint={t('patients.nameHint')}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('common.phone')}
        defaultCountry={country}
      />
      <BirthDateField control={control} name="birthDate" />
      <TextField
        control={control}
        name="fileNumber"
        label={t('patients.fileNumber')}
        autoCorrect={false}
      />
    </>
  );
}
