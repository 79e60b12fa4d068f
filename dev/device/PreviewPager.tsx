import { useRef } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import type { PagerProps } from '../../src/services/device/pager';
import { layout } from '../../src/styles';
import { getStoredDirection } from './lifecycle';

const MIN_SWIPE_DISTANCE = 80;

/** Shows the selected page, and selects its neighbour after a horizontal drag. */
export function PreviewPager({
  children,
  selectedIndex,
  onSelect,
}: PagerProps) {
  const dragStartX = useRef(0);

  function handlePointerUp({ nativeEvent }: PointerEvent) {
    const distance = dragStartX.current - nativeEvent.clientX;
    const forwardSign = getStoredDirection() === 'rtl' ? -1 : 1;
    const index = selectedIndex + forwardSign * Math.sign(distance);
    if (Math.abs(distance) > MIN_SWIPE_DISTANCE && children[index]) {
      onSelect(index);
    }
  }

  return (
    <View
      style={layout.fill}
      onPointerDown={({ nativeEvent }) => {
        dragStartX.current = nativeEvent.clientX;
      }}
      onPointerUp={handlePointerUp}
    >
      {children.map((page, index) => (
        <View
          key={page.key}
          style={[
            StyleSheet.absoluteFill,
            index === selectedIndex ? styles.selected : styles.hidden,
          ]}
        >
          {page}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { zIndex: 1 },
  hidden: { opacity: 0 },
});
