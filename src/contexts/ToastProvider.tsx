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
import { ToastContext, type ShowToast } from './ToastContext';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone }>();

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(undefined),
      toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
          <Banner
            tone={toast.tone}
            message={toast.message}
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
    pointerEvents: 'none',
  },
});
