import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import { useRefetchAtVisitEnd } from '../../components/Appointment/useRefetchAtVisitEnd';
import {
  BottomSheet,
  IconButton,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { PatientSearch } from '../../components/Patient/PatientSearch';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetTodayQuery, type Patient } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { DayFigures } from './components/DayFigures';
import { DayVisits } from './components/DayVisits';
import { FirstSteps } from './components/FirstSteps';
import { listExpectedVisits } from './components/todayVisits';
import { WalkInSheet } from './components/WalkInSheet';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const todayQuery = useGetTodayQuery({ organisationId: organisation.id });
  const searchSheet = useDisclosure();
  const bookingSheet = useDisclosure();
  const walkInSheet = useDisclosure();
  useRefetchAtVisitEnd(
    todayQuery,
    todayQuery.currentData ? listExpectedVisits(todayQuery.currentData) : [],
  );

  function openPatient({ id }: Patient) {
    searchSheet.close();
    navigation.navigate('PatientDetail', { patientId: id });
  }

  return (
    <TabScreen
      title={t('navigation.tabs.Today')}
      actions={
        <IconButton
          icon="search-outline"
          color="text"
          label={t('today.findPatient')}
          onPress={searchSheet.open}
        />
      }
    >
      <QueryView
        query={todayQuery}
        offlineAction={{
          label: t('today.openSavedSchedule'),
          onPress: () => navigation.navigate('Home', { screen: 'Schedule' }),
        }}
      >
        {today => (
          <ScrollContent onRefresh={todayQuery.refetch}>
            <DayFigures today={today} />
            <DayVisits
              today={today}
              onBook={bookingSheet.open}
              onAddWalkIn={walkInSheet.open}
            />
            {!today.firstSteps.hasAppointment && (
              <FirstSteps progress={today.firstSteps} />
            )}
            {walkInSheet.isOpen && (
              <WalkInSheet today={today} onClose={walkInSheet.close} />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {bookingSheet.isOpen && (
        <AppointmentSheet appointment={{}} onClose={bookingSheet.close} />
      )}
      {searchSheet.isOpen && (
        <BottomSheet title={t('today.findPatient')} onClose={searchSheet.close}>
          <PatientSearch autoFocus onSelect={openPatient} />
        </BottomSheet>
      )}
    </TabScreen>
  );
}
