import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { LabCase, LabCaseStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';
import {
  countDaysBetween,
  formatDate,
  formatInstantDate,
  getToday,
} from '../../utils/dates';
import { StatusBadge } from '../common';

const STATUS_TONES: Record<LabCaseStatus, Tone> = {
  received: 'info',
  in_work: 'warning',
  ready: 'success',
  delivered: 'neutral',
  cancelled: 'danger',
};

export function CaseStatusBadge({ status }: { status: LabCaseStatus }) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`cases.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

/** Shows how near the due date is, or how the case ended. */
export function CaseDueBadge({
  labCase: { status, dueDate, deliveredAt },
}: {
  labCase: LabCase;
}) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  if (status === 'cancelled') {
    return <CaseStatusBadge status={status} />;
  }
  if (deliveredAt) {
    const date = formatInstantDate(deliveredAt, timeZone, 'dayAndMonth');
    return (
      <StatusBadge tone="success" label={t('cases.due.delivered', { date })} />
    );
  }
  const dayCount = countDaysBetween(getToday(timeZone), dueDate);
  if (dayCount < 0) {
    return (
      <StatusBadge
        tone="danger"
        label={t('cases.due.overdue', { count: -dayCount })}
      />
    );
  }
  if (dayCount <= 1) {
    return (
      <StatusBadge
        tone="warning"
        label={dayCount === 0 ? t('cases.due.today') : t('cases.due.tomorrow')}
      />
    );
  }
  const date = formatDate(dueDate, 'dayAndMonth');
  return <StatusBadge tone="info" label={t('cases.due.later', { date })} />;
}
