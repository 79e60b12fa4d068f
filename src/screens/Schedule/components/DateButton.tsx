import { useTranslation } from 'react-i18next';
import { DateTimePicker, IconButton } from '../../../components/common';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatDate } from '../../../utils/dates';

interface DateButtonProps {
  date: string;
  onChange(date: string): void;
}

export function DateButton({ date, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function confirmDate(pickedDate: string) {
    picker.close();
    onChange(pickedDate);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        color="text"
        label={`${t('schedule.pickDate')}: ${formatDate(date)}`}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('schedule.pickDate')}
          value={date}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
