import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useListClinicFreeTimesQuery,
  type ListClinicFreeTimesApiArg,
  type PatientClinic,
} from '../../services/api/generated';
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
  useField,
} from '../common';
import type { PreferredTimeValues } from './preference';

interface PreferredTimeFieldsProps {
  clinic: PatientClinic;
  /** Limits the times to those of one dentist, or to gaps that hold a longer visit or several people. */
  filter: Pick<
    ListClinicFreeTimesApiArg,
    'dentistUserId' | 'durationMin' | 'personCount' | 'movedAppointmentId'
  >;
}

function StartField({
  clinic: { id, timeZone },
  filter,
  date,
}: PreferredTimeFieldsProps & { date: string }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PreferredTimeValues>();
  const field = useField({
    control,
    name: 'preferredStart',
    label: t('patientView.preferredTime'),
  });
  const freeTimesQuery = useListClinicFreeTimesQuery({ id, date, ...filter });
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

/** Reads a form that includes `PreferredTimeValues` from the enclosing FormProvider. */
export function PreferredTimeFields(props: PreferredTimeFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<PreferredTimeValues>();
  const date = useWatch({ control, name: 'preferredDate' });
  const today = getToday(props.clinic.timeZone);
  return (
    <>
      <DateTimeField
        control={control}
        name="preferredDate"
        mode="date"
        label={t('patientView.preferredDate')}
        minimumDate={today}
        maximumDate={addToDate(today, 12, 'months')}
        isRequired
      />
      {date !== '' && <StartField {...props} date={date} />}
    </>
  );
}
