import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '../../../styles';
import { DentistColumn } from './DentistColumn';
import type { FreeSlot } from './FreeSlotBlock';
import type { GridColumn } from './gridColumns';
import { MIN_COLUMN_WIDTH, type GridDay } from './gridLayout';
import { GUTTER_WIDTH } from './GridLines';

// The header, the day strip and the tab bar take at least this much of the window.
const MIN_FRAME_HEIGHT = 220;

interface DentistColumnsProps {
  day: GridDay;
  columns: GridColumn[];
  /** The minute at the top of the grid when it opens. */
  initialMinute: number;
  onSlotPress(slot: FreeSlot): void;
}

/** Mounts the blocks in view first, and then completes one column at a time, so that a busy day opens at once. */
export function DentistColumns({
  columns,
  initialMinute,
  ...columnProps
}: DentistColumnsProps) {
  const { width, height } = useWindowDimensions();
  const visibleCount = Math.ceil((width - GUTTER_WIDTH) / MIN_COLUMN_WIDTH);
  const [visibleRange] = useState({
    startMinute: initialMinute,
    endMinute:
      initialMinute +
      (height - MIN_FRAME_HEIGHT) / columnProps.day.minuteHeight,
  });
  const [completeCount, setCompleteCount] = useState(0);

  useEffect(() => {
    if (completeCount < columns.length) {
      startTransition(() => setCompleteCount(completeCount + 1));
    }
  }, [completeCount, columns.length]);

  return columns.map((column, index) =>
    index < Math.max(visibleCount, completeCount) ? (
      <DentistColumn
        {...columnProps}
        key={column.key}
        column={column}
        mountedRange={index < completeCount ? undefined : visibleRange}
      />
    ) : (
      <View key={column.key} style={layout.fill} />
    ),
  );
}
