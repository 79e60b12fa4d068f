import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import type {
  DateTimePickerProps,
  PickerSheetProps,
} from '../../services/device/dateTimePicker';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function PickerSheet({
  title,
  isDoneDisabled,
  onDone,
  onClose,
  children,
}: PickerSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={isDoneDisabled}
          onPress={onDone}
        />
      }
      onClose={onClose}
    >
      {children}
    </BottomSheet>
  );
}

/** The device's date or time picker. It is open while it is mounted. */
export function DateTimePicker(props: Omit<DateTimePickerProps, 'Sheet'>) {
  const device = useDevice();
  return <device.DateTimePicker {...props} Sheet={PickerSheet} />;
}
