import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import { useRefetchAtVisitEnd } from '../../components/Appointment/useRefetchAtVisitEnd';
import {
  Card,
  CountBadge,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetTodayQuery } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { FirstSteps } from './components/FirstSteps';
import { IncomeCard } from './components/IncomeCard';
import { LaterAppointments } from './components/LaterAppointments';
import { NextAppointmentCard } from './components/NextAppointmentCard';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const todayQuery = useGetTodayQuery({ organisationId: organisation.id });
  const bookingSheet = useDisclosure();
  const today = todayQuery.currentData;
  useRefetchAtVisitEnd(
    todayQuery,
    today?.nextAppointment
      ? [today.nextAppointment, ...today.laterAppointments]
      : [],
  );

  return (
    <TabScreen title={t('navigation.tabs.Today')}>
      <QueryView
        query={todayQuery}
        offlineAction={{
          label: t('today.openSavedSchedule'),
          onPress: () => navigation.navigate('Home', { screen: 'Schedule' }),
        }}
      >
        {({
          nextAppointment,
          laterAppointments,
          pendingRequestCount,
          todayIncome,
          monthIncome,
          firstSteps,
        }) => (
          <ScrollContent onRefresh={todayQuery.refetch}>
            {nextAppointment ? (
              <NextAppointmentCard appointment={nextAppointment} />
            ) : (
              <Card>
                <EmptyState
                  icon="calendar-outline"
                  message={
                    firstSteps.hasAppointment
                      ? t('today.noMoreAppointments')
                      : t('today.noAppointments')
                  }
                  action={{
                    label: t('schedule.bookAppointment'),
                    onPress: bookingSheet.open,
                  }}
                />
              </Card>
            )}
            <ListCard>
              <ListRow
                icon="mail-unread-outline"
                title={t('requests.title')}
                trailing={<CountBadge count={pendingRequestCount} />}
                hasChevron
                onPress={() => navigation.navigate('Requests')}
              />
            </ListCard>
            {todayIncome !== null && monthIncome !== null && (
              <IncomeCard todayIncome={todayIncome} monthIncome={monthIncome} />
            )}
            {laterAppointments.length > 0 && (
              <LaterAppointments appointments={laterAppointments} />
            )}
            {!firstSteps.hasAppointment && <FirstSteps progress={firstSteps} />}
          </ScrollContent>
        )}
      </QueryView>
      {bookingSheet.isOpen && (
        <AppointmentSheet appointment={{}} onClose={bookingSheet.close} />
      )}
    </TabScreen>
  );
}
