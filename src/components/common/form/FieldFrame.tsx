import type { PropsWithChildren } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ConflictNote } from './ConflictNote';
import { FieldError } from './FieldError';
import { useScrollOnFocus } from './useScrollOnFocus';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** The form's ref for the field, unless a text input takes it. */
  fieldRef?: RefCallBack;
  /** The name of a field whose value is a string, for its ConflictNote. */
  name?: string;
  /** Formats a value that is not shown as it is stored, such as a date or an id. */
  formatValue?(value: string): string;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  fieldRef,
  name,
  formatValue = String,
  children,
}: FieldFrameProps) {
  const viewRef = useScrollOnFocus(fieldRef);
  return (
    <View ref={viewRef} style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {name !== undefined && (
        <ConflictNote name={name} formatValue={formatValue} />
      )}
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
