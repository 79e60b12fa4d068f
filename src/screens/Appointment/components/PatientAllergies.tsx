import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { AllergyBanner } from '../../../components/HealthFile/AllergyBanner';
import {
  useGetPatientQuery,
  type Appointment,
} from '../../../services/api/generated';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';

/** Always shows a banner, because its absence would read as "no allergies". */
export function PatientAllergies({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const {
    currentData: patient,
    isError,
    refetch,
  } = useGetPatientQuery({
    organisationId: appointment.clinicId,
    id: appointment.patientId,
  });
  useRefetchOnFocus(refetch);

  if (patient) {
    return <AllergyBanner allergies={patient.allergies} />;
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
