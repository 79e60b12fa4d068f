import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Instalment } from '../../../services/api/generated';
import { countDaysBetween, getToday } from '../../../utils/dates';

interface InstalmentBadgeProps {
  instalment: Pick<Instalment, 'dueDate' | 'amountDue'>;
}

export function InstalmentBadge({
  instalment: { dueDate, amountDue },
}: InstalmentBadgeProps) {
  const { t } = useTranslation();
  const overdueDayCount = countDaysBetween(
    dueDate,
    getToday(useOrganisation().timeZone),
  );
  if (new Big(amountDue).eq(0)) {
    return <StatusBadge tone="success" label={t('instalments.paid')} />;
  }
  if (overdueDayCount > 0) {
    return (
      <StatusBadge
        tone="danger"
        label={t('instalments.daysOverdue', { count: overdueDayCount })}
      />
    );
  }
  if (overdueDayCount === 0) {
    return <StatusBadge tone="warning" label={t('instalments.dueToday')} />;
  }
  return <StatusBadge tone="info" label={t('instalments.notYetDue')} />;
}
