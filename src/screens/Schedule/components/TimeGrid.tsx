import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { NameText, Row } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { colors, spacing } from '../../../styles';
import { getInstant, getToday } from '../../../utils/dates';
import { shortenName } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';
import { DentistColumns } from './DentistColumns';
import type { FreeSlot } from './FreeSlotBlock';
import { getMinuteHeight, type GridColumn } from './gridColumns';
import {
  getGridDay,
  getInstantMinute,
  getPeriodInterval,
  MIN_COLUMN_WIDTH,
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
  const appointments = columns
    .flatMap(column => column.blocks)
    .map(block => block.appointment);
  const shifts = columns
    .flatMap(column => column.workingPeriods)
    .filter(period => period.start.startsWith(date))
    .map(period => getPeriodInterval(period, timeZone));
  const [firstStart] = (appointments.length > 0 ? appointments : shifts)
    .map(({ start }) => start)
    .sort();
  return Date.parse(firstStart ?? getInstant(date, '09:00', timeZone));
}

/** Give it `key={date}`. The names and the columns scroll separately, so another day must reset both. */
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
  const minuteHeight = getMinuteHeight(columns);
  const day = useMemo(
    () => getGridDay(date, timeZone, minuteHeight),
    [date, timeZone, minuteHeight],
  );
  const [gridWidth, setGridWidth] = useState(useWindowDimensions().width);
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

  function getColumnTitle({ kind, dentistName }: GridColumn): string {
    if (dentistName !== null) {
      return formatUserName(shortenName(dentistName, names));
    }
    return kind === 'walkIns' ? t('schedule.walkIns') : t('schedule.noDentist');
  }

  function scrollToInitialMinute() {
    bodyRef.current?.scrollTo({
      y: initialMinute * minuteHeight,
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
          {columns.map(column => (
            <Row key={column.key} style={styles.name}>
              <NameText variant="badge" name={getColumnTitle(column)} />
            </Row>
          ))}
        </ScrollView>
      </View>
      <ScrollView
        testID="time-grid"
        ref={bodyRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.body}
        onContentSizeChange={scrollToInitialMinute}
      >
        <View style={{ height: day.minuteCount * minuteHeight }}>
          <HourLines day={day} />
          <CurrentTimeLine day={day} />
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
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.surface },
  header: { paddingStart: GUTTER_WIDTH, backgroundColor: colors.surfaceTint },
  name: { flex: 1, justifyContent: 'center', padding: spacing.xs },
  body: { paddingVertical: spacing.md },
  columns: { marginStart: GUTTER_WIDTH },
});
