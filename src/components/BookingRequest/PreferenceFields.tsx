import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useListClinicFreeTimesQuery,
  type PatientClinic,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import {
  addToDate,
  formatInstantDateTime,
  getLocalDate,
  getToday,
} from '../../utils/dates';
import { SlotPicker } from '../Appointment/SlotPicker';
import {
  ChipGroup,
  DateTimeField,
  FieldFrame,
  InlineQueryView,
  TextField,
  useField,
} from '../common';
import type { PreferenceValues } from './preference';

const COMMON_REASONS = [
  'checkUp',
  'cleaning',
  'toothache',
  'followUp',
] as const;

function PreferredTimeField({
  clinic: { id, timeZone },
  date,
}: {
  clinic: PatientClinic;
  date: string;
}) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PreferenceValues>();
  const field = useField({
    control,
    name: 'preferredStart',
    label: t('patientView.preferredTime'),
  });
  const freeTimesQuery = useListClinicFreeTimesQuery({ id, date });
  const isOnAnotherDate =
    field.value !== '' && getLocalDate(field.value, timeZone) !== date;

  useEffect(() => {
    if (isOnAnotherDate) {
      setValue('preferredStart', '', { shouldValidate: true });
    }
  }, [isOnAnotherDate, setValue]);

  return (
    <FieldFrame
      fieldRef={field.ref}
      {...field.frameProps}
      formatValue={start => formatInstantDateTime(start, timeZone)}
    >
      <ChipGroup
        options={[{ value: '', label: t('patientView.anyTime') }]}
        value={field.value}
        onChange={field.setValue}
      />
      <InlineQueryView
        query={freeTimesQuery}
        errorMessage={t('patientView.timesNotLoaded')}
      >
        {({ items }) => (
          <SlotPicker
            slots={items}
            timeZone={timeZone}
            selectedStart={field.value}
            onSelect={slot => field.setValue(slot.start)}
          />
        )}
      </InlineQueryView>
    </FieldFrame>
  );
}

/** Reads a form that includes `PreferenceValues` from the enclosing FormProvider. */
export function PreferenceFields({ clinic }: { clinic: PatientClinic }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PreferenceValues>();
  const [reason, date] = useWatch({
    control,
    name: ['reason', 'preferredDate'],
  });
  const today = getToday(clinic.timeZone);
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
      <DateTimeField
        control={control}
        name="preferredDate"
        mode="date"
        label={t('patientView.preferredDate')}
        minimumDate={today}
        maximumDate={addToDate(today, 12, 'months')}
        isRequired
      />
      {date !== '' && <PreferredTimeField clinic={clinic} date={date} />}
    </>
  );
}
