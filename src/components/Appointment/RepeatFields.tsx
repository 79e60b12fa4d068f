import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../services/api/generatedConstraints';
import { ChipField, IntegerField } from '../common';
import {
  COMMON_VISIT_COUNTS,
  OTHER_NUMBER,
  type AppointmentFormValues,
} from './appointmentForm';

const REPEAT_VALUES = ['none', 'weeks', 'months'] as const;

export function RepeatFields({
  control,
}: {
  control: Control<AppointmentFormValues>;
}) {
  const { t } = useTranslation();
  const [repeat, visitCount] = useWatch({
    control,
    name: ['repeat', 'visitCount'],
  });
  const limits = inputLimits.previewAppointmentSeries;
  return (
    <>
      <ChipField
        control={control}
        name="repeat"
        label={t('schedule.series.repeat')}
        options={REPEAT_VALUES.map(value => ({
          value,
          label: t(`schedule.series.units.${value}`),
        }))}
      />
      {repeat === 'weeks' && (
        <IntegerField
          control={control}
          name="weekInterval"
          label={t('schedule.series.weekInterval')}
          min={limits.interval.minimum}
          max={limits.interval.maximum}
          isRequired
        />
      )}
      {repeat !== 'none' && (
        <ChipField
          control={control}
          name="visitCount"
          label={t('schedule.series.visitCount')}
          options={[
            ...COMMON_VISIT_COUNTS.map(value => ({ value, label: value })),
            { value: OTHER_NUMBER, label: t('common.other') },
          ]}
        />
      )}
      {repeat !== 'none' && visitCount === OTHER_NUMBER && (
        <IntegerField
          control={control}
          name="otherVisitCount"
          label={t('schedule.series.otherVisitCount', {
            max: limits.count.maximum,
          })}
          min={limits.count.minimum}
          max={limits.count.maximum}
          isRequired
        />
      )}
    </>
  );
}
