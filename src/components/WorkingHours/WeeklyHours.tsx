import { useTranslation } from 'react-i18next';
import type { Shift } from '../../services/api/generated';
import { InfoRow } from '../common';
import { formatShift, formatWeekday, listWeekdays } from './shifts';

/** One row per weekday, for use inside a card. */
export function WeeklyHours({ shifts }: { shifts: Shift[] }) {
  const { t } = useTranslation();
  return listWeekdays().map(weekday => {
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
