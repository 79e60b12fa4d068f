import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useHasVisibleSheet } from '../contexts/SheetStackContext';
import { layout } from '../styles';

/** Everything below the sheets. Screen readers skip it while one is open. */
export function ScreenLayer({ children }: PropsWithChildren) {
  return (
    <View
      aria-hidden={useHasVisibleSheet()}
      collapsable={false}
      style={layout.fill}
    >
      {children}
    </View>
  );
}
