import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { AllergyBanner } from '../../../components/HealthFile/AllergyBanner';
import { HealthFileSheet } from '../../../components/HealthFile/HealthFileSheet';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useGetPatientQuery,
  useLazyGetHealthFileQuery,
  type Appointment,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

/** Always shows a banner, because its absence would read as "no allergies". */
export function PatientAllergies({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canWrite = usePermission('records.write');
  const patientKey = {
    organisationId: appointment.clinicId,
    id: appointment.patientId,
  };
  const {
    currentData: patient,
    isError,
    refetch,
  } = useGetPatientQuery(patientKey);
  const [getHealthFile, { currentData: healthFile }] =
    useLazyGetHealthFileQuery();
  const editSheet = useDisclosure();

  // Loaded on demand, because each read of a health file is audited.
  function openHealthFile() {
    return runAction({
      run: () => getHealthFile(patientKey).unwrap().then(editSheet.open),
    });
  }

  if (patient) {
    return (
      <>
        <AllergyBanner
          allergies={patient.allergies}
          onRecord={canWrite ? openHealthFile : undefined}
        />
        {editSheet.isOpen && healthFile && (
          <HealthFileSheet
            patientKey={patientKey}
            healthFile={healthFile}
            onClose={editSheet.close}
          />
        )}
      </>
    );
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
