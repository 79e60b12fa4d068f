import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="badge" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 2 },
});
