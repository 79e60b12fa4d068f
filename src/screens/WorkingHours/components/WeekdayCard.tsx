import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, SwitchRow } from '../../../components/common';
import { formatWeekday } from '../../../components/WorkingHours/shifts';
import type { Shift } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { spacing } from '../../../styles';
import { ShiftRow } from './ShiftRow';

// The server limits the shifts of a week.
const MAX_SHIFT_COUNT = Math.floor(
  inputLimits.setOrganisationHours.shifts.maxItems / 7,
);

function addHours(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}

/** Returns the default shift, or a three-hour shift that starts one hour after the last one. */
function proposeShift(weekday: number, previous: Shift | undefined): Shift {
  return previous
    ? {
        weekday,
        start: addHours(previous.end, 1),
        end: addHours(previous.end, 4),
      }
    : { weekday, start: '09:00', end: '17:00' };
}

interface WeekdayCardProps extends PropsWithChildren {
  weekday: number;
  shifts: Shift[];
  onChange(shifts: Shift[]): void;
  onCopy(): void;
}

export function WeekdayCard({
  weekday,
  shifts,
  onChange,
  onCopy,
  children,
}: WeekdayCardProps) {
  const { t } = useTranslation();
  const isOpen = shifts.length > 0;

  function addShift() {
    onChange([...shifts, proposeShift(weekday, shifts.at(-1))]);
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={formatWeekday(weekday)}
        subtitle={isOpen ? undefined : t('workingHours.closed')}
        value={isOpen}
        onChange={() => (isOpen ? onChange([]) : addShift())}
      />
      {shifts.map((shift, index) => (
        <ShiftRow
          key={index}
          shift={shift}
          onChange={changedShift =>
            onChange(
              shifts.map(other => (other === shift ? changedShift : other)),
            )
          }
          onRemove={
            shifts.length > 1
              ? () => onChange(shifts.filter(other => other !== shift))
              : undefined
          }
        />
      ))}
      {children}
      {isOpen && (
        <Row style={styles.actions}>
          <Button
            variant="text"
            icon="add"
            label={t('workingHours.addShift')}
            isDisabled={shifts.length >= MAX_SHIFT_COUNT}
            onPress={addShift}
          />
          <Button
            variant="text"
            icon="copy-outline"
            label={t('workingHours.copyToOpenDays')}
            onPress={onCopy}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  actions: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
