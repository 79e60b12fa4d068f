import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { formatInstantTime, getLocalTime } from '../../utils/dates';
import { AppText, Banner, ChipGroup } from '../common';

const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;

function getDayPart(time: string): (typeof DAY_PARTS)[number] {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

interface SlotPickerProps<Slot> {
  /** One day's slots, earliest first. Of several with the same start, the first is offered. */
  slots: Slot[];
  timeZone: string;
  selectedStart: string | undefined;
  onSelect(slot: Slot): void;
}

export function SlotPicker<Slot extends { start: string }>({
  slots,
  timeZone,
  selectedStart,
  onSelect,
}: SlotPickerProps<Slot>) {
  const { t } = useTranslation();
  const starts = [...new Set(slots.map(slot => slot.start))];
  const groups = DAY_PARTS.map(dayPart => ({
    dayPart,
    options: starts
      .filter(start => getDayPart(getLocalTime(start, timeZone)) === dayPart)
      .map(start => ({
        value: start,
        label: formatInstantTime(start, timeZone),
      })),
  })).filter(group => group.options.length > 0);

  function selectStart(start: string) {
    const selectedSlot = slots.find(slot => slot.start === start);
    if (selectedSlot) {
      onSelect(selectedSlot);
    }
  }

  if (slots.length === 0) {
    return <Banner tone="neutral" message={t('schedule.noFreeTimes')} />;
  }
  return groups.map(({ dayPart, options }) => (
    <View key={dayPart} style={styles.group}>
      <AppText variant="caption" color="textSecondary">
        {t(`schedule.dayParts.${dayPart}`)}
      </AppText>
      <ChipGroup
        isGrid
        options={options}
        value={selectedStart}
        onChange={selectStart}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
