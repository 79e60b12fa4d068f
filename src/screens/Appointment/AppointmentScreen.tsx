import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  ExpandableText,
  MenuButton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  TitledCard,
} from '../../components/common';
import { ContactIcons } from '../../components/Contact/ContactIcons';
import { HealthAlertBanner } from '../../components/HealthFile/HealthAlertBanner';
import { formatAge } from '../../components/Patient/formatAge';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetAppointmentOverviewQuery,
  type AppointmentOverview,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import type { QueryResult } from '../../services/api/queryStatus';
import { joinDetails } from '../../utils/text';
import { AfterVisitCard } from './components/AfterVisitCard';
import { StatusCard } from './components/StatusCard';
import { useAppointmentActions } from './components/useAppointmentActions';
import { VisitNotes } from './components/VisitNotes';
import { VisitWork } from './components/VisitWork';

interface AppointmentViewProps {
  overview: AppointmentOverview;
  query: QueryResult<AppointmentOverview>;
}

function AppointmentView({ overview, query }: AppointmentViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mainAction, checkoutShortcut, menuActions, sheets } =
    useAppointmentActions(overview);
  const { appointment, patient } = overview;
  const { fileNumber } = patient;

  return (
    <Screen
      title={patient.name}
      subtitle={joinDetails(
        formatAge(patient),
        fileNumber && t('patients.fileNumberValue', { fileNumber }),
      )}
      actions={
        <>
          <ContactIcons phone={patient.phone} />
          <MenuButton title={t('schedule.appointment')} items={menuActions} />
        </>
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <HealthAlertBanner patient={patient} />
            <ScrollContent onRefresh={query.refetch}>
              <StatusCard
                appointment={appointment}
                shortcut={checkoutShortcut}
              />
              <VisitWork overview={overview} />
              <VisitNotes overview={overview} />
              {appointment.prepNotes !== '' && (
                <TitledCard title={t('schedule.prepNotes')}>
                  <ExpandableText
                    text={appointment.prepNotes}
                    collapsedLineCount={3}
                  />
                </TitledCard>
              )}
              <AfterVisitCard overview={overview} />
            </ScrollContent>
          </>
        )}
      </QueryView>
      <ActionBar>
        <Row>
          <Button
            variant="outline"
            label={t('schedule.openFile')}
            style={styles.fileButton}
            onPress={() =>
              navigation.navigate('PatientDetail', { patientId: patient.id })
            }
          />
          {mainAction && (
            <Button
              label={mainAction.title}
              style={styles.mainButton}
              onPress={mainAction.onPress}
            />
          )}
        </Row>
      </ActionBar>
      {sheets}
    </Screen>
  );
}

export function AppointmentScreen({ route }: RootScreenProps<'Appointment'>) {
  const { t } = useTranslation();
  const query = useGetAppointmentOverviewQuery({
    organisationId: useOrganisation().id,
    id: route.params.appointmentId,
  });
  const overview = getAccessibleData(query);
  return overview ? (
    <AppointmentView
      key={overview.appointment.id}
      overview={overview}
      query={query}
    />
  ) : (
    <Screen title={t('schedule.appointment')}>
      <QueryView query={query} notFoundMessage={t('schedule.notFound')}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileButton: { flex: 2 },
  mainButton: { flex: 3 },
});
