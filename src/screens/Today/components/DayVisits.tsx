import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVisitSteps } from '../../../components/Appointment/useVisitSteps';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  type ButtonProps,
} from '../../../components/common';
import type { Today } from '../../../services/api/generated';
import { useNow } from '../../../shared/hooks/useNow';
import { TodayRow } from './TodayRow';
import { TodaySection } from './TodaySection';
import { listExpectedVisits, listShownVisits } from './todayVisits';
import { ToPaySection } from './ToPaySection';
import { WaitingRoom } from './WaitingRoom';

const MAX_LATER_ROW_COUNT = 12;
// With several dentists, patients other than the next one arrive too.
const ARRIVAL_LEAD_TIME_MS = 45 * 60_000;

interface DayVisitsProps {
  today: Today;
  onBook(): void;
  onAddWalkIn(): void;
}

export function DayVisits({ today, onBook, onAddWalkIn }: DayVisitsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { takeStep, dentistSheet } = useVisitSteps();
  const now = useNow();
  const shownVisits = listShownVisits(today);
  const dentistNames = [
    ...new Set(shownVisits.flatMap(visit => visit.dentistName ?? [])),
  ];
  const [nextVisit, ...laterVisits] = listExpectedVisits(today);
  const walkInAction: ButtonProps = {
    icon: 'add',
    label: t('schedule.walkIn'),
    onPress: onAddWalkIn,
  };

  if (shownVisits.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar-outline"
          message={
            today.firstSteps.hasAppointment
              ? t('today.noMoreAppointments')
              : t('today.noAppointments')
          }
          action={{ label: t('schedule.bookAppointment'), onPress: onBook }}
          secondaryAction={walkInAction}
        />
      </Card>
    );
  }
  return (
    <>
      <TodaySection
        title={t('today.nextPatient')}
        action={today.waitingAppointments.length === 0 && walkInAction}
      >
        {nextVisit ? (
          <TodayRow
            key={nextVisit.id}
            visit={nextVisit}
            dentistNames={dentistNames}
            labelPrefix={t('today.nextPatient')}
            action={{
              label: t('today.arrived'),
              onPress: () => takeStep(nextVisit, 'markArrived'),
            }}
          />
        ) : (
          <ListRow
            icon="calendar-outline"
            title={t('today.noMoreAppointments')}
            trailing={
              <Button
                variant="text"
                label={t('schedule.book')}
                onPress={onBook}
              />
            }
          />
        )}
      </TodaySection>
      <WaitingRoom
        today={today}
        dentistNames={dentistNames}
        walkInAction={walkInAction}
        onStep={takeStep}
      />
      {today.checkoutAppointments.length > 0 && (
        <ToPaySection today={today} dentistNames={dentistNames} />
      )}
      {laterVisits.length > 0 && (
        <TodaySection title={t('today.later')}>
          {laterVisits.slice(0, MAX_LATER_ROW_COUNT).map(visit => (
            <TodayRow
              key={visit.id}
              visit={visit}
              dentistNames={dentistNames}
              action={
                Date.parse(visit.start) - now <= ARRIVAL_LEAD_TIME_MS && {
                  variant: 'outline',
                  label: t('today.arrived'),
                  onPress: () => takeStep(visit, 'markArrived'),
                }
              }
            />
          ))}
          {laterVisits.length > MAX_LATER_ROW_COUNT && (
            <ListRow
              icon="calendar-outline"
              title={t('today.openSchedule')}
              hasChevron
              onPress={() =>
                navigation.navigate('Home', { screen: 'Schedule' })
              }
            />
          )}
        </TodaySection>
      )}
      {dentistSheet}
    </>
  );
}
