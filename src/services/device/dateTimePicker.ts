/** The picker is open while it is mounted. Values are `YYYY-MM-DD` or `HH:mm`, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
