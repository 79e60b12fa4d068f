import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../services/api/generatedConstraints';
import {
  ChipField,
  Columns,
  DateTimeField,
  IntegerField,
  TextField,
} from '../common';
import { ProcedureField } from '../PriceList/ProcedureField';
import {
  COMMON_DURATIONS,
  OTHER_DURATION,
  type AppointmentFormValues,
} from './appointmentForm';
import { DentistField } from './DentistField';

interface AppointmentFieldsProps {
  control: Control<AppointmentFormValues>;
}

export function AppointmentFields({ control }: AppointmentFieldsProps) {
  const { t } = useTranslation();
  const duration = useWatch({ control, name: 'duration' });
  const durationOptions = [
    ...COMMON_DURATIONS.map(value => ({ value, label: value })),
    { value: OTHER_DURATION, label: t('common.other') },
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
      <ChipField
        control={control}
        name="duration"
        label={t('schedule.duration')}
        options={durationOptions}
      />
      {duration === OTHER_DURATION && (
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
      <TextField
        control={control}
        name="prepNotes"
        label={t('schedule.prepNotes')}
        placeholder={t('schedule.prepNotesExample')}
        multiline
      />
    </>
  );
}
