import { useTranslation } from 'react-i18next';
import { formatWaitingTime } from '../../../components/Appointment/appointmentText';
import type { VisitStep } from '../../../components/Appointment/useVisitSteps';
import type { ButtonProps } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Today, TodayVisit } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { formatInstantTime } from '../../../utils/dates';
import { TodayRow } from './TodayRow';
import { TodaySection } from './TodaySection';

interface WaitingRoomProps {
  today: Today;
  dentistNames: string[];
  walkInAction: ButtonProps;
  onStep(visit: TodayVisit, step: VisitStep): unknown;
}

/** The sections Waiting and In the chair, each only while someone is in it. */
export function WaitingRoom({
  today: { waitingAppointments, seatedAppointments },
  dentistNames,
  walkInAction,
  onStep,
}: WaitingRoomProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const now = useNow();
  return (
    <>
      {waitingAppointments.length > 0 && (
        <TodaySection
          title={t('schedule.states.waiting')}
          count={waitingAppointments.length}
          action={walkInAction}
        >
          {waitingAppointments.map(visit => (
            <TodayRow
              key={visit.id}
              visit={visit}
              dentistNames={dentistNames}
              hasAvatar
              highlight={{
                text: formatWaitingTime(visit.arrivedAt ?? visit.start, now),
                color: 'warning',
              }}
              detail={
                visit.isWalkIn
                  ? t('schedule.walkIn')
                  : formatInstantTime(visit.start, timeZone)
              }
              action={{
                variant: 'outline',
                label: t('schedule.steps.seat'),
                onPress: () => onStep(visit, 'seat'),
              }}
            />
          ))}
        </TodaySection>
      )}
      {seatedAppointments.length > 0 && (
        <TodaySection
          title={t('schedule.states.seated')}
          count={seatedAppointments.length}
        >
          {seatedAppointments.map(visit => (
            <TodayRow
              key={visit.id}
              visit={visit}
              dentistNames={dentistNames}
              hasAvatar
              detail={t('today.since', {
                time: formatInstantTime(
                  visit.seatedAt ?? visit.start,
                  timeZone,
                ),
              })}
              action={{
                variant: 'outline',
                label: t('today.finish'),
                onPress: () => onStep(visit, 'markAttended'),
              }}
            />
          ))}
        </TodaySection>
      )}
    </>
  );
}
