import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/common';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectAccount } from '../../shared/redux/sessionSlice';
import { colors, layout, spacing } from '../../styles';
import { UnlockControls } from './UnlockControls';
import { useLockState } from './useLockState';

/** Covers the app while it is locked or in the app switcher. The app stays mounted, so forms keep their content. */
export function LockGate({ children }: PropsWithChildren) {
  const isEnabled = useAppSelector(selectAccount)?.lockEnabled ?? false;
  const { isLocked, isForeground, unlock } = useLockState(isEnabled);
  const isCovered = isLocked || (isEnabled && !isForeground);
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[layout.fill, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo />
          {isLocked && (
            <UnlockControls isForeground={isForeground} onUnlock={unlock} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
});
