import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { colors, layout, radii } from '../../../styles';
import { AppointmentBlock } from './AppointmentBlock';
import { FreeSlotBlock, type FreeSlot } from './FreeSlotBlock';
import type { GridColumn } from './gridColumns';
import {
  clipToDay,
  getIntervalRange,
  getRangeStyle,
  listClosedRanges,
  listFreeRanges,
  type GridDay,
  type MinuteRange,
} from './gridLayout';

interface DentistColumnProps {
  day: GridDay;
  column: GridColumn;
  /** Appointments and free slots outside it are omitted. The whole day by default. */
  mountedRange?: MinuteRange;
  onSlotPress(slot: FreeSlot): void;
}

export const DentistColumn = memo(
  ({ day, column, mountedRange, onSlotPress }: DentistColumnProps) => {
    const { t } = useTranslation();
    const { timeZone } = useOrganisation();
    const canBook = usePermission('records.write') && column.kind === 'dentist';
    const elsewhereRanges = column.busyElsewhere.map(interval =>
      getIntervalRange(day, interval),
    );
    const blocks = column.blocks.map(({ appointment, startMs, endMs }) => ({
      appointment,
      ...clipToDay(day, startMs, endMs),
    }));
    const closedRanges =
      column.kind === 'walkIns'
        ? []
        : listClosedRanges(day, column.workingPeriods, timeZone);
    const freeRanges = canBook
      ? listFreeRanges(day, [...elsewhereRanges, ...blocks])
      : [];

    function isMounted({ startMinute, endMinute }: MinuteRange): boolean {
      return (
        !mountedRange ||
        (startMinute < mountedRange.endMinute &&
          endMinute > mountedRange.startMinute)
      );
    }

    return (
      <View style={layout.fill}>
        {closedRanges.map(range => (
          <View
            key={range.startMinute}
            role="img"
            aria-label={t('schedule.outsideHours')}
            style={[styles.closed, getRangeStyle(day, range)]}
          />
        ))}
        {freeRanges.filter(isMounted).map(range => (
          <FreeSlotBlock
            {...range}
            key={range.startMinute}
            day={day}
            dentistUserId={column.dentistUserId}
            dentistName={column.dentistName}
            onPress={onSlotPress}
          />
        ))}
        {elsewhereRanges.map(range => (
          <View
            key={range.startMinute}
            style={[styles.elsewhere, getRangeStyle(day, range)]}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.elsewhereLabel}
            >
              {t('schedule.busyElsewhere')}
            </AppText>
          </View>
        ))}
        {blocks.filter(isMounted).map(block => (
          <AppointmentBlock {...block} key={block.appointment.id} day={day} />
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // Translucent, so that the hour lines show through.
  closed: {
    position: 'absolute',
    start: 0,
    end: 0,
    opacity: 0.1,
    backgroundColor: colors.textSecondary,
  },
  elsewhereLabel: { fontSize: 11 },
  elsewhere: {
    position: 'absolute',
    start: 2,
    end: 2,
    borderRadius: radii.badge,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
});
