import { createContext, useContext, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSystemSetting } from '../shared/hooks/useSystemSetting';

const ReducedMotionContext = createContext(false);

function readIsMotionReduced(): Promise<boolean> {
  return AccessibilityInfo.isReduceMotionEnabled();
}

/** Reads the system's setting in advance, because an animation needs it in its first render. */
export function ReducedMotionProvider({ children }: PropsWithChildren) {
  const isMotionReduced = useSystemSetting(readIsMotionReduced) ?? false;
  return (
    <ReducedMotionContext value={isMotionReduced}>
      {children}
    </ReducedMotionContext>
  );
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
