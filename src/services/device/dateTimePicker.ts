import type { ComponentType, PropsWithChildren } from 'react';

export interface PickerSheetProps extends PropsWithChildren {
  title: string;
  isDoneDisabled?: boolean;
  onDone(): void;
  onClose(): void;
}

/** The picker is open while it is mounted. Values are `YYYY-MM-DD` or `HH:mm`, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Wraps a picker that has no system dialog, such as the iOS spinner. */
  Sheet: ComponentType<PickerSheetProps>;
  onConfirm(value: string): void;
  onCancel(): void;
}
