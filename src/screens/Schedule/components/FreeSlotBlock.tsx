import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Appointment } from '../../../services/api/generated';
import { colors, radii } from '../../../styles';
import { formatInstantTime } from '../../../utils/dates';
import {
  getMinuteInstant,
  getRangeStyle,
  type GridDay,
  type MinuteRange,
} from './gridLayout';

export type FreeSlot = Pick<Appointment, 'dentistUserId' | 'start'>;

interface FreeSlotBlockProps extends MinuteRange {
  day: GridDay;
  dentistUserId: string | null;
  dentistName: string | null;
  onPress(slot: FreeSlot): void;
}

export const FreeSlotBlock = memo(
  ({
    day,
    dentistUserId,
    dentistName,
    onPress,
    ...range
  }: FreeSlotBlockProps) => {
    const { t } = useTranslation();
    const { timeZone } = useOrganisation();
    const startMs = getMinuteInstant(day, range.startMinute);
    return (
      <Pressable
        role="button"
        aria-label={t('schedule.bookSlot', {
          name: dentistName,
          time: formatInstantTime(startMs, timeZone),
        })}
        style={({ pressed }) => [
          styles.block,
          getRangeStyle(day, range),
          pressed && styles.pressed,
        ]}
        onPress={() =>
          onPress({ dentistUserId, start: new Date(startMs).toISOString() })
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  block: { position: 'absolute', start: 2, end: 2, borderRadius: radii.badge },
  pressed: { backgroundColor: colors.surfaceTint },
});
