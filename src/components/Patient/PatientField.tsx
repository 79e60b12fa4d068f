import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../services/api/generated';
import { FieldFrame, PickerBox, type FieldProps } from '../common';
import { PatientSearch } from './PatientSearch';

export type PatientReference = Pick<Patient, 'id' | 'name'>;

/** The value of a PatientField before a patient is chosen. */
export const NO_PATIENT: PatientReference = { id: '', name: '' };

/** A required field whose form value is a `PatientReference`. */
export function PatientField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: ({ id }: PatientReference) => id !== '' || t('patients.choose'),
    },
  });
  const patient: PatientReference = field.value;
  const label = t('patients.patient');

  function clearPatient() {
    field.onChange(NO_PATIENT);
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      {patient.id === '' ? (
        <PatientSearch
          autoFocus
          hasError={fieldState.invalid}
          onSelect={selected =>
            field.onChange({ id: selected.id, name: selected.name })
          }
        />
      ) : (
        <PickerBox
          label={label}
          icon="person-outline"
          text={patient.name}
          onPress={clearPatient}
          onClear={clearPatient}
        />
      )}
    </FieldFrame>
  );
}
