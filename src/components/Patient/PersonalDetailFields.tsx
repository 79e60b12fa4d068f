import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  inputLimits,
} from '../../services/api/generatedConstraints';
import { ChipField, TextField } from '../common';
import type { PatientFormValues } from './PatientFormFields';

export function PersonalDetailFields({
  control,
}: {
  control: Control<PatientFormValues>;
}) {
  const { t } = useTranslation();
  const limits = inputLimits.createPatient;
  return (
    <>
      <ChipField
        control={control}
        name="sex"
        label={t('patients.sex')}
        options={[
          ...enumValues.Sex.map(value => ({
            value,
            label: t(`patients.sexes.${value}`),
          })),
          { value: '', label: t('patients.sexes.unknown') },
        ]}
      />
      <TextField
        control={control}
        name="nationalId"
        label={t('patients.nationalId')}
        maxLength={limits.nationalId.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="address"
        label={t('patients.address')}
        maxLength={limits.address.maxLength}
      />
      <TextField
        control={control}
        name="note"
        label={t('patients.fileNote')}
        hint={t('patients.note.hint')}
        maxLength={limits.note.maxLength}
        multiline
      />
    </>
  );
}
