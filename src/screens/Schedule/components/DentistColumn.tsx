import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { colors, layout, radii } from '../../../styles';
import { formatInstantTime } from '../../../utils/dates';
import { AppointmentBlock } from './AppointmentBlock';
import {
  getAppointmentRange,
  getIntervalRange,
  getMinuteInstant,
  getRangeStyle,
  listClosedRanges,
  listFreeRanges,
  type GridColumn,
  type GridDay,
  type MinuteRange,
} from './gridLayout';

export type FreeSlot = Pick<Appointment, 'dentistUserId' | 'start'>;

interface DentistColumnProps {
  day: GridDay;
  column: GridColumn;
  onSlotPress(slot: FreeSlot): void;
}

export const DentistColumn = memo(
  ({ day, column, onSlotPress }: DentistColumnProps) => {
    const { t } = useTranslation();
    const { timeZone } = useOrganisation();
    const canBook = usePermission('records.write') && column.isBookable;
    const elsewhereRanges = column.busyElsewhere.map(interval =>
      getIntervalRange(day, interval),
    );
    const busyRanges = [
      ...elsewhereRanges,
      ...column.appointments.map(appointment =>
        getAppointmentRange(day, appointment),
      ),
    ];

    function renderFreeSlot(range: MinuteRange) {
      const start = new Date(
        getMinuteInstant(day, range.startMinute),
      ).toISOString();
      return (
        <Pressable
          key={start}
          role="button"
          aria-label={t('schedule.bookSlot', {
            name: column.dentistName,
            time: formatInstantTime(start, timeZone),
          })}
          style={({ pressed }) => [
            styles.block,
            getRangeStyle(range),
            pressed && styles.pressedSlot,
          ]}
          onPress={() =>
            onSlotPress({ dentistUserId: column.dentistUserId, start })
          }
        />
      );
    }

    return (
      <View style={layout.fill}>
        {listClosedRanges(day, column.workingPeriods, timeZone).map(range => (
          <View
            key={range.startMinute}
            role="img"
            aria-label={t('schedule.outsideHours')}
            style={[styles.closed, getRangeStyle(range)]}
          />
        ))}
        {canBook && listFreeRanges(day, busyRanges).map(renderFreeSlot)}
        {elsewhereRanges.map(range => (
          <View
            key={range.startMinute}
            style={[styles.block, styles.elsewhere, getRangeStyle(range)]}
          >
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('schedule.busyElsewhere')}
            </AppText>
          </View>
        ))}
        {column.appointments.map(appointment => (
          <AppointmentBlock
            key={appointment.id}
            day={day}
            appointment={appointment}
          />
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  block: { position: 'absolute', start: 2, end: 2, borderRadius: radii.badge },
  // Translucent, so that the hour lines show through.
  closed: {
    position: 'absolute',
    start: 0,
    end: 0,
    opacity: 0.14,
    backgroundColor: colors.textSecondary,
  },
  pressedSlot: { backgroundColor: colors.surfaceTint },
  elsewhere: {
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
});
