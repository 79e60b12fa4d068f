import { useTranslation } from 'react-i18next';
import type { Shift } from '../../services/api/generated';
import { listWeekdays } from '../../utils/weeks';
import { InfoRow } from '../common';
import { formatShift, formatWeekday } from './shifts';

interface WeeklyHoursProps {
  shifts: Shift[];
  /** Sets the first day of the week. */
  country: string;
}

/** One row per weekday, for use inside a card. */
export function WeeklyHours({ shifts, country }: WeeklyHoursProps) {
  const { t } = useTranslation();
  return listWeekdays(country).map(weekday => {
    const hours = shifts
      .filter(shift => shift.weekday === weekday)
      .map(formatShift)
      .join('\n');
    return (
      <InfoRow
        key={weekday}
        label={formatWeekday(weekday)}
        value={hours || t('workingHours.closed')}
        valueColor={hours ? 'text' : 'textSecondary'}
      />
    );
  });
}
