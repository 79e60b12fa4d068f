import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { colors, radii, spacing } from '../../../styles';
import { getInstant, getToday } from '../../../utils/dates';
import { shortenName } from '../../../utils/text';
import { DentistColumns } from './DentistColumns';
import type { FreeSlot } from './FreeSlotBlock';
import {
  getGridDay,
  getInstantMinute,
  getPeriodInterval,
  MIN_COLUMN_WIDTH,
  MINUTE_HEIGHT,
  type GridColumn,
} from './gridLayout';
import { CurrentTimeLine, GUTTER_WIDTH, HourLines } from './GridLines';

const SCROLL_MARGIN_MINUTES = 45;

interface TimeGridProps {
  date: string;
  columns: GridColumn[];
  onSlotPress(slot: FreeSlot): void;
  onRefresh(): Promise<unknown>;
}

/** Today opens at the current time, and another day at its first appointment or its first shift. */
function getInitialInstant(
  date: string,
  columns: GridColumn[],
  timeZone: string,
): number {
  if (date === getToday(timeZone)) {
    return Date.now();
  }
  const appointments = columns.flatMap(column => column.appointments);
  const shifts = columns
    .flatMap(column => column.workingPeriods)
    .filter(period => period.start.startsWith(date))
    .map(period => getPeriodInterval(period, timeZone));
  const [firstStart] = (appointments.length > 0 ? appointments : shifts)
    .map(({ start }) => start)
    .sort();
  return Date.parse(firstStart ?? getInstant(date, '09:00', timeZone));
}

export function TimeGrid({
  date,
  columns,
  onSlotPress,
  onRefresh,
}: TimeGridProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const refreshControl = useRefreshControl(onRefresh);
  const headerRef = useRef<ScrollView>(null);
  const bodyRef = useRef<ScrollView>(null);
  const day = useMemo(() => getGridDay(date, timeZone), [date, timeZone]);
  const [gridWidth, setGridWidth] = useState(0);
  const columnsStyle = {
    width: Math.max(
      gridWidth - GUTTER_WIDTH,
      columns.length * MIN_COLUMN_WIDTH,
    ),
  };
  const names = columns.flatMap(column => column.dentistName ?? []);
  const initialMinute = Math.max(
    0,
    getInstantMinute(day, getInitialInstant(date, columns, timeZone)) -
      SCROLL_MARGIN_MINUTES,
  );

  function scrollToInitialMinute() {
    bodyRef.current?.scrollTo({
      y: initialMinute * MINUTE_HEIGHT,
      animated: false,
    });
  }

  return (
    <View
      style={styles.grid}
      onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.header}>
        <ScrollView
          ref={headerRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={columnsStyle}
        >
          {columns.map(({ dentistUserId, dentistName }) => (
            <AppText
              key={dentistUserId}
              variant="label"
              isCentered
              numberOfLines={1}
              style={styles.name}
            >
              {dentistName === null
                ? t('schedule.noDentist')
                : shortenName(dentistName, names)}
            </AppText>
          ))}
        </ScrollView>
      </View>
      <ScrollView
        key={date}
        ref={bodyRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.body}
        onContentSizeChange={scrollToInitialMinute}
      >
        <View style={{ height: day.minuteCount * MINUTE_HEIGHT }}>
          <HourLines day={day} />
          <ScrollView
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            style={styles.columns}
            contentContainerStyle={columnsStyle}
            onScroll={event =>
              headerRef.current?.scrollTo({
                x: event.nativeEvent.contentOffset.x,
                animated: false,
              })
            }
          >
            <DentistColumns
              day={day}
              columns={columns}
              initialMinute={initialMinute}
              onSlotPress={onSlotPress}
            />
          </ScrollView>
          <CurrentTimeLine day={day} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    paddingStart: GUTTER_WIDTH,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1, paddingHorizontal: spacing.xs },
  body: { paddingVertical: spacing.md },
  columns: { marginStart: GUTTER_WIDTH },
});
