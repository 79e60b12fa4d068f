import type { PropsWithChildren } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { useScrollOnFocus } from './useScrollOnFocus';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** The form's ref for the field, unless a text input takes it. */
  fieldRef?: RefCallBack;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  fieldRef,
  children,
}: FieldFrameProps) {
  const viewRef = useScrollOnFocus(fieldRef);
  return (
    <View ref={viewRef} style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError label={label} message={errorMessage} />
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
