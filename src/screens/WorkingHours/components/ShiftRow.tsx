import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  DateTimePicker,
  IconButton,
  PickerBox,
  Row,
} from '../../../components/common';
import { formatWeekday } from '../../../components/WorkingHours/shifts';
import type { Shift } from '../../../services/api/generated';
import { layout, spacing } from '../../../styles';
import { formatTime } from '../../../utils/dates';

type Boundary = 'start' | 'end';

interface ShiftRowProps {
  shift: Shift;
  onChange(shift: Shift): void;
  onRemove?(): void;
}

export function ShiftRow({ shift, onChange, onRemove }: ShiftRowProps) {
  const { t } = useTranslation();
  const [editedBoundary, setEditedBoundary] = useState<Boundary>();

  function getLabel(boundary: Boundary): string {
    return t(`workingHours.boundaries.${boundary}`, {
      weekday: formatWeekday(shift.weekday),
    });
  }

  function renderTime(boundary: Boundary) {
    return (
      <View style={layout.fill}>
        <PickerBox
          label={getLabel(boundary)}
          icon="time-outline"
          text={formatTime(shift[boundary])}
          onPress={() => setEditedBoundary(boundary)}
        />
      </View>
    );
  }

  return (
    <>
      <Row style={styles.row}>
        {renderTime('start')}
        <AppText aria-hidden>–</AppText>
        {renderTime('end')}
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('workingHours.removeShift')}
            onPress={onRemove}
          />
        )}
      </Row>
      {shift.end <= shift.start && shift.end !== '00:00' && (
        <AppText variant="caption" color="warning">
          {t('workingHours.endsNextDay')}
        </AppText>
      )}
      {editedBoundary && (
        <DateTimePicker
          mode="time"
          title={getLabel(editedBoundary)}
          value={shift[editedBoundary]}
          onConfirm={time => {
            setEditedBoundary(undefined);
            onChange({ ...shift, [editedBoundary]: time });
          }}
          onCancel={() => setEditedBoundary(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
