import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../components/common';
import { radii, shadows, spacing, type Tone } from '../styles';
import { ToastContext, type ShowToast, type ToastAction } from './ToastContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

// The height of the footer note and of a tab bar or an action bar, with a gap.
const BOTTOM_BARS_HEIGHT = 108;

interface Toast {
  message: string;
  tone: Tone;
  action?: ToastAction;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success', action) => {
      setToast({ message, tone, action });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(undefined),
      toast.tone === 'success' && !toast.action
        ? SHORT_DURATION_MS
        : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runToastAction() {
    setToast(undefined);
    return toast?.action?.onPress();
  }

  // A toast with an action takes touches, so it does not cover the header.
  const placementStyle = toast?.action
    ? { bottom: insets.bottom + BOTTOM_BARS_HEIGHT }
    : [styles.passive, { top: insets.top + spacing.sm }];
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, placementStyle]}>
          <Banner
            tone={toast.tone}
            message={toast.message}
            action={
              toast.action && {
                label: toast.action.label,
                onPress: runToastAction,
              }
            }
            icon={
              toast.tone === 'success'
                ? 'checkmark-circle-outline'
                : 'alert-circle-outline'
            }
          />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    borderRadius: radii.badge,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
});
