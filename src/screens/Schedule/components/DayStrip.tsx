import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  Touchable,
  type IconName,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/layout';
import { addToDate, formatDate } from '../../../utils/dates';
import { listWeekDates } from '../../../utils/weeks';

interface DayStripProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

/** The week that holds `date`, from its first day in the clinic's country. */
export const DayStrip = memo(({ date, today, onChange }: DayStripProps) => {
  const { t } = useTranslation();
  const { country } = useOrganisation();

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
        <AppText variant="value" color={color} maxFontSizeMultiplier={1.4}>
          {formatDate(day, 'dayOfMonth')}
        </AppText>
      </Touchable>
    );
  }

  function renderArrow(icon: IconName, label: string, dayOffset: number) {
    return (
      <Touchable
        aria-label={label}
        hitSlop={spacing.xs}
        style={styles.arrow}
        onPress={() => onChange(addToDate(date, dayOffset, 'days'))}
      >
        <Icon name={icon} color="primary" />
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      {renderArrow('chevron-back', t('schedule.previousWeek'), -7)}
      {listWeekDates(date, country).map(renderDay)}
      {renderArrow('chevron-forward', t('schedule.nextWeek'), 7)}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  arrow: { width: 40, alignItems: 'center', justifyContent: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
  },
  today: { borderColor: colors.accent },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
});
