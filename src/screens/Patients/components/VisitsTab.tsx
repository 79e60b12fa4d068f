import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import {
  FloatingButton,
  PagedList,
  SectionTitle,
} from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { api, type Patient, type Visit } from '../../../services/api/generated';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../styles';
import { PatientFacts } from './PatientFacts';
import { VisitCard } from './VisitCard';

export function VisitsTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const now = useNow();
  const { id: organisationId } = useOrganisation();
  const visits = usePagedQuery(api.endpoints.listVisits, {
    organisationId,
    id: patient.id,
  });
  const bookingSheet = useDisclosure();
  const bookAction = usePermission('records.write') && {
    label: t('schedule.book'),
    onPress: bookingSheet.open,
  };

  function getPeriod({ start }: Visit) {
    return Date.parse(start) > now ? 'upcoming' : 'history';
  }

  function renderVisit(visit: Visit, previousVisit: Visit | undefined) {
    const period = getPeriod(visit);
    const startsPeriod = !previousVisit || getPeriod(previousVisit) !== period;
    return (
      <View style={styles.visit}>
        {startsPeriod && (
          <SectionTitle title={t(`patients.periods.${period}`)} />
        )}
        <VisitCard visit={visit} />
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={visits}
        header={<PatientFacts patient={patient} />}
        renderItem={renderVisit}
        emptyState={{
          icon: 'calendar-outline',
          message: t('patients.noVisits'),
          action: bookAction,
        }}
      />
      {bookAction && Boolean(visits.items?.length) && (
        <FloatingButton {...bookAction} />
      )}
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={{ patientId: patient.id, patientName: patient.name }}
          onClose={bookingSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visit: { gap: spacing.sm },
});
