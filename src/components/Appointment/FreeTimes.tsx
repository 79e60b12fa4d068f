import { skipToken } from '@reduxjs/toolkit/query';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListAvailableSlotsQuery } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { layout, sizes } from '../../styles/layout';
import { formatTime, getLocalTime } from '../../utils/dates';
import { AppText, ChipGroup, FieldFrame, Row } from '../common';
import {
  getChosenNumber,
  isWithinLimits,
  type AppointmentFormValues,
} from './appointmentForm';

interface FreeTimesProps {
  control: Control<AppointmentFormValues>;
  /** The appointment being moved, whose own time counts as free. */
  appointmentId: string | undefined;
}

/** The free starts for the form's dentist, date and duration. A tap sets the form's time. */
export function FreeTimes({ control, appointmentId }: FreeTimesProps) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const { field: timeField } = useController({ control, name: 'time' });
  const [dentistUserId, date, duration, otherDuration] = useWatch({
    control,
    name: ['dentistUserId', 'date', 'duration', 'otherDuration'],
  });
  const durationMin = getChosenNumber(duration, otherDuration);
  const isComplete =
    dentistUserId !== '' &&
    isWithinLimits(durationMin, inputLimits.listAvailableSlots.durationMin);
  const { currentData: slots, isError } = useListAvailableSlotsQuery(
    isComplete
      ? { organisationId, dentistUserId, date, durationMin, appointmentId }
      : skipToken,
  );
  if (!isComplete) {
    return null;
  }

  const times = new Set(
    slots?.items.map(slot => getLocalTime(slot.start, timeZone)),
  );
  const pendingText = isError
    ? t('schedule.freeTimesUnavailable')
    : t('schedule.findingFreeTimes');
  return (
    <FieldFrame label={t('schedule.freeTimes')}>
      {times.size > 0 ? (
        <ChipGroup
          isScrollable
          options={[...times].map(time => ({
            value: time,
            label: formatTime(time),
          }))}
          value={timeField.value}
          onChange={timeField.onChange}
        />
      ) : (
        <Row style={styles.message}>
          <AppText color="textSecondary" style={layout.fill}>
            {slots ? t('schedule.noFreeTimes') : pendingText}
          </AppText>
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // As high as a chip, so that the fields below do not move when the times load.
  message: { minHeight: sizes.touchTarget },
});
