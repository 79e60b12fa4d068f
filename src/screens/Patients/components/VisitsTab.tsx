import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../../components/Appointment/AppointmentSheet';
import { PagedList } from '../../../components/common';
import { usePermission } from '../../../contexts/SessionContext';
import type { PatientDetail, Visit } from '../../../services/api/generated';
import type { PagedQuery } from '../../../services/api/usePagedQuery';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { PatientFacts } from './PatientFacts';
import { PatientVisitRow } from './PatientVisitRow';

interface VisitsTabProps {
  patient: PatientDetail;
  visits: PagedQuery<Visit>;
}

export function VisitsTab({ patient, visits }: VisitsTabProps) {
  const { t } = useTranslation();
  const now = useNow();
  const bookingSheet = useDisclosure();
  const bookAction = usePermission('records.write') && {
    label: t('schedule.book'),
    onPress: bookingSheet.open,
  };

  function getPeriod({ start }: Visit) {
    return Date.parse(start) > now ? 'upcoming' : 'history';
  }

  return (
    <>
      <PagedList
        query={visits}
        isDense
        header={<PatientFacts patient={patient} />}
        renderItem={visit => <PatientVisitRow visit={visit} />}
        getSectionTitle={visit => t(`patients.periods.${getPeriod(visit)}`)}
        mainAction={bookAction}
        emptyState={{
          icon: 'calendar-outline',
          message: t('patients.noVisits'),
        }}
      />
      {bookingSheet.isOpen && (
        <AppointmentSheet
          appointment={{ patientId: patient.id, patientName: patient.name }}
          onClose={bookingSheet.close}
        />
      )}
    </>
  );
}
