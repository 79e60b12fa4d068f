import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { PatientRecord, Sex } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { Columns, IntegerField, PhoneField, TextField } from '../common';
import { BirthDateField } from './BirthDateField';

export interface PatientFormValues {
  name: string;
  phone: string;
  birthDate: string;
  age: string;
  fileNumber: string;
  sex: Sex | '';
  address: string;
  nationalId: string;
  note: string;
}

export function getPatientFormValues(
  patient: Partial<PatientRecord>,
): PatientFormValues {
  return {
    name: patient.name ?? '',
    phone: patient.phone ?? '',
    birthDate: patient.birthDate ?? '',
    age: patient.birthDate ? '' : String(patient.age ?? ''),
    fileNumber: patient.fileNumber ?? '',
    sex: patient.sex ?? '',
    address: patient.address ?? '',
    nationalId: patient.nationalId ?? '',
    note: patient.note ?? '',
  };
}

export function getPatientBody({
  birthDate,
  age,
  sex,
  ...values
}: PatientFormValues) {
  return {
    ...values,
    birthDate: birthDate || null,
    age: birthDate || age === '' ? null : Number(age),
    sex: sex || null,
  };
}

export function PatientFormFields({
  control,
}: {
  control: Control<PatientFormValues>;
}) {
  const { t } = useTranslation();
  const { country } = useOrganisation();
  const birthDate = useWatch({ control, name: 'birthDate' });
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
      <Columns>
        <BirthDateField control={control} name="birthDate" />
        {birthDate === '' && (
          <IntegerField
            control={control}
            name="age"
            label={t('patients.orAge')}
            min={inputLimits.createPatient.age.minimum}
            max={inputLimits.createPatient.age.maximum}
          />
        )}
      </Columns>
      <TextField
        control={control}
        name="fileNumber"
        label={t('patients.fileNumber')}
        autoCorrect={false}
      />
    </>
  );
}
