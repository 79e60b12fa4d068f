import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useIsMotionReduced } from '../../../contexts/ReducedMotionContext';
import { spacing } from '../../../styles';
import { getLayoutDirection } from '../../../utils/language/i18n';

/** How much of the next column shows beside the selected one. */
const PEEK_WIDTH = 40;
/** Neighbouring lists overlap within their padding, which leaves one card gap between their cards. */
const COLUMN_OVERLAP = 2 * spacing.lg - spacing.md;
const DRAG_THRESHOLD = 12;
const SWIPE_DISTANCE = 80;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.15;

interface ColumnPagerProps<Column> {
  columns: Column[];
  selectedColumn: Column;
  renderColumn(column: Column): ReactNode;
  onSelect(column: NoInfer<Column>): void;
}

/**
 * Columns that are swiped sideways. It moves them with a pan gesture, because the offsets of a
 * horizontal ScrollView differ by platform in a right-to-left layout, and a translation's do not.
 */
export function ColumnPager<Column extends string>({
  columns,
  selectedColumn,
  renderColumn,
  onSelect,
}: ColumnPagerProps<Column>) {
  const columnStep = useWindowDimensions().width - PEEK_WIDTH;
  const selectedIndex = columns.indexOf(selectedColumn);
  // The sign of a translation that brings the next column into view.
  const forwardSign = getLayoutDirection() === 'rtl' ? 1 : -1;
  const selectedOffset = forwardSign * selectedIndex * columnStep;
  const [translateX] = useState(() => new Animated.Value(selectedOffset));
  const [isDragging, setIsDragging] = useState(false);
  const isMotionReduced = useIsMotionReduced();

  const swipe = usePanGesture({
    testID: 'column-swipe',
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationX }) =>
      translateX.setValue(selectedOffset + translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance =
        forwardSign * (translationX + velocityX * PROJECTION_SECONDS);
      const neighbour = columns[selectedIndex + Math.sign(distance)];
      if (!canceled && neighbour && Math.abs(distance) > SWIPE_DISTANCE) {
        onSelect(neighbour);
      }
      setIsDragging(false);
    },
  });

  useEffect(() => {
    if (isDragging) {
      return;
    }
    if (isMotionReduced) {
      translateX.setValue(selectedOffset);
    } else {
      Animated.spring(translateX, {
        toValue: selectedOffset,
        bounciness: 0,
        speed: 20,
        useNativeDriver: true,
      }).start();
    }
  }, [isDragging, isMotionReduced, selectedOffset, translateX]);

  const trackWidth = columns.length * columnStep + COLUMN_OVERLAP;
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[
            styles.track,
            { width: trackWidth, transform: [{ translateX }] },
          ]}
        >
          {columns.map(column => (
            <View
              key={column}
              aria-hidden={column !== selectedColumn}
              style={[
                styles.column,
                column !== selectedColumn && styles.inert,
                { width: columnStep + COLUMN_OVERLAP },
              ]}
            >
              {renderColumn(column)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
  column: { marginEnd: -COLUMN_OVERLAP },
  inert: { pointerEvents: 'none' },
});
