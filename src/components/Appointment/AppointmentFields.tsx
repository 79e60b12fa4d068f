import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../services/api/generatedConstraints';
import { ChipField, Columns, DateTimeField, IntegerField } from '../common';
import { ProcedureField } from '../PriceList/ProcedureField';
import {
  COMMON_DURATIONS,
  OTHER_NUMBER,
  type AppointmentFormValues,
} from './appointmentForm';
import { DentistField } from './DentistField';
import { FreeTimes } from './FreeTimes';

interface AppointmentFieldsProps {
  control: Control<AppointmentFormValues>;
  /** Undefined for a new booking. */
  appointmentId: string | undefined;
}

export function AppointmentFields({
  control,
  appointmentId,
}: AppointmentFieldsProps) {
  const { t } = useTranslation();
  const duration = useWatch({ control, name: 'duration' });
  const durationOptions = [
    ...COMMON_DURATIONS.map(value => ({ value, label: value })),
    { value: OTHER_NUMBER, label: t('common.other') },
  ];
  return (
    <>
      <DentistField control={control} name="dentistUserId" />
      <Columns>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          isRequired
        />
        <DateTimeField
          control={control}
          name="time"
          mode="time"
          label={t('schedule.start')}
          isRequired
        />
      </Columns>
      <FreeTimes control={control} appointmentId={appointmentId} />
      <ChipField
        control={control}
        name="duration"
        label={t('schedule.duration')}
        options={durationOptions}
      />
      {duration === OTHER_NUMBER && (
        <IntegerField
          control={control}
          name="otherDuration"
          label={t('schedule.minutes')}
          min={inputLimits.createAppointment.durationMin.minimum}
          max={inputLimits.createAppointment.durationMin.maximum}
          isRequired
        />
      )}
      <ProcedureField
        control={control}
        name="reason"
        label={t('schedule.reason')}
      />
    </>
  );
}
