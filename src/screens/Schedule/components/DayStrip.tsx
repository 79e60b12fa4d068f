import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  DateTimePicker,
  Icon,
  IconButton,
  Touchable,
} from '../../../components/common';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { colors, layout, radii, sizes, spacing } from '../../../styles';
import { addToDate, countDaysBetween, formatDate } from '../../../utils/dates';

const DAY_COUNT = 7;

interface DayStripProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

/** Pages are counted from yesterday, so that the strip does not shift when a day is tapped. */
function listVisibleDates(date: string, today: string): string[] {
  const yesterday = addToDate(today, -1, 'days');
  const pageIndex = Math.floor(countDaysBetween(yesterday, date) / DAY_COUNT);
  return Array.from({ length: DAY_COUNT }, (_, index) =>
    addToDate(yesterday, pageIndex * DAY_COUNT + index, 'days'),
  );
}

export const DayStrip = memo(({ date, today, onChange }: DayStripProps) => {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function confirmDate(pickedDate: string) {
    picker.close();
    onChange(pickedDate);
  }

  function renderDay(day: string) {
    const isSelected = day === date;
    const color = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={formatDate(day, 'longDay')}
        aria-checked={isSelected}
        style={[
          styles.day,
          day === today && styles.today,
          isSelected && styles.selectedDay,
        ]}
        onPress={() => onChange(day)}
      >
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDate(day, 'shortWeekday')}
        </AppText>
        <AppText variant="heading" color={color} maxFontSizeMultiplier={1.4}>
          {formatDate(day, 'dayOfMonth')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${t('schedule.pickDate')}: ${formatDate(date, 'month')}`}
          style={styles.month}
          onPress={picker.open}
        >
          <AppText variant="value" style={layout.shrink}>
            {formatDate(date, 'month')}
          </AppText>
          <Icon name="chevron-down" size={14} color="text" />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label={t('schedule.previousWeek')}
          onPress={() => onChange(addToDate(date, -DAY_COUNT, 'days'))}
        />
        <Button
          variant="text"
          label={t('common.today')}
          onPress={() => onChange(today)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('schedule.nextWeek')}
          onPress={() => onChange(addToDate(date, DAY_COUNT, 'days'))}
        />
      </View>
      <View style={styles.days}>
        {listVisibleDates(date, today).map(renderDay)}
      </View>
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('schedule.pickDate')}
          value={date}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  days: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.accent },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
});
