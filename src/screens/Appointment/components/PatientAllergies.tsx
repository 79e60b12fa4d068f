import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { HealthAlertBanner } from '../../../components/HealthFile/HealthAlertBanner';
import {
  useGetPatientQuery,
  type Appointment,
} from '../../../services/api/generated';

/** Always shows a banner, because its absence would read as "no allergies". */
export function PatientAllergies({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const patientKey = {
    organisationId: appointment.clinicId,
    id: appointment.patientId,
  };
  const {
    currentData: patient,
    isError,
    refetch,
  } = useGetPatientQuery(patientKey);

  if (patient) {
    return <HealthAlertBanner patient={patient} />;
  }
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={t('healthFile.banner.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="hourglass-outline"
      message={t('healthFile.banner.loading')}
    />
  );
}
