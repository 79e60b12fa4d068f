import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, spacing } from '../../../styles';
import { formatInstantTime } from '../../../utils/dates';
import { getInstantMinute, getMinuteInstant, type GridDay } from './gridLayout';

export const GUTTER_WIDTH = 52;

const LABEL_HEIGHT = 20;

export const HourLines = memo(({ day }: { day: GridDay }) => {
  const { timeZone } = useOrganisation();
  const minutes = Array.from(
    { length: Math.ceil(day.minuteCount / 60) },
    (_, hour) => hour * 60,
  );
  return minutes.map(minute => (
    <View
      key={minute}
      aria-hidden
      style={[
        styles.hour,
        { top: minute * day.minuteHeight - LABEL_HEIGHT / 2 },
      ]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {formatInstantTime(getMinuteInstant(day, minute), timeZone)}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
});

export function CurrentTimeLine({ day }: { day: GridDay }) {
  const minute = getInstantMinute(day, useNow());
  if (minute < 0 || minute >= day.minuteCount) {
    return null;
  }
  return (
    <View
      testID="current-time-line"
      style={[styles.currentTime, { top: minute * day.minuteHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  hour: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: GUTTER_WIDTH, paddingStart: 6, fontSize: 11 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  currentTime: {
    position: 'absolute',
    start: GUTTER_WIDTH - spacing.xs,
    end: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
