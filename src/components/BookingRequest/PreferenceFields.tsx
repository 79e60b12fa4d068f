import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useGetBookableClinicQuery,
  type PatientClinic,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import { getDentistOptions } from '../Appointment/useDentists';
import { ChipField, ChipGroup, InlineQueryView, TextField } from '../common';
import type { PreferenceValues } from './preference';
import { PreferredTimeFields } from './PreferredTimeFields';

const COMMON_REASONS = [
  'checkUp',
  'cleaning',
  'toothache',
  'followUp',
] as const;

interface PreferenceFieldsProps {
  clinic: PatientClinic;
  personCount: number;
}

/** Reads a form that includes `PreferenceValues` from the enclosing FormProvider. */
export function PreferenceFields({
  clinic,
  personCount,
}: PreferenceFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PreferenceValues>();
  const [reason, dentistUserId] = useWatch({
    control,
    name: ['reason', 'dentistUserId'],
  });
  const clinicQuery = useGetBookableClinicQuery({ id: clinic.id });
  useRefetchOnFocus(clinicQuery.refetch);
  const reasonLabels = COMMON_REASONS.map(key =>
    t(`patientView.reasons.${key}`),
  );

  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={t('schedule.reason')}
        placeholder={t('patientView.reasonPlaceholder')}
        maxLength={inputLimits.createBookingRequest.reason.maxLength}
        isRequired
      />
      <ChipGroup
        options={reasonLabels.map(label => ({ value: label, label }))}
        value={reason}
        onChange={value =>
          setValue('reason', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <InlineQueryView
        query={clinicQuery}
        errorMessage={t('patientView.dentistsNotLoaded')}
      >
        {({ dentists }) =>
          dentists.length > 0 && (
            <ChipField
              control={control}
              name="dentistUserId"
              label={t('schedule.dentist')}
              options={[
                { value: '', label: t('patientView.anyDentist') },
                ...getDentistOptions(dentists),
              ]}
            />
          )
        }
      </InlineQueryView>
      <PreferredTimeFields
        clinic={clinic}
        filter={{ dentistUserId: dentistUserId || undefined, personCount }}
      />
    </>
  );
}
