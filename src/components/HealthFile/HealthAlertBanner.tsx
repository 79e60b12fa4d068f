import { useTranslation } from 'react-i18next';
import { usePermission } from '../../contexts/SessionContext';
import {
  useLazyGetHealthFileQuery,
  type PatientDetail,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { Banner, BottomSheet } from '../common';
import { summarizeAlerts } from './healthAlerts';
import { HealthFileSheet } from './HealthFileSheet';
import { HealthSummary } from './HealthSummary';

// About two lines on a narrow phone.
const MAX_UNTRUNCATED_LENGTH = 90;

/** A patient's allergies, medications and conditions. It offers to record allergies while nobody has asked. */
export function HealthAlertBanner({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canWrite = usePermission('records.write');
  const [getHealthFile, { currentData: healthFile }] =
    useLazyGetHealthFileQuery();
  const editSheet = useDisclosure();
  const listSheet = useDisclosure();
  const patientKey = { organisationId: patient.clinicId, id: patient.id };
  const { allergies, conditions = [], medications = [] } = patient;
  const summary = summarizeAlerts(patient);
  const isTruncated = [summary.message, summary.detail ?? ''].some(
    text => text.length > MAX_UNTRUNCATED_LENGTH,
  );

  // The health file is loaded on demand, because each read of it is audited.
  function openHealthFile() {
    return runAction({
      run: () => getHealthFile(patientKey).unwrap().then(editSheet.open),
    });
  }

  function getAction() {
    if (isTruncated) {
      const total =
        (allergies?.length ?? 0) + conditions.length + medications.length;
      return {
        label: t('healthFile.banner.showAll', { total }),
        onPress: listSheet.open,
      };
    }
    return canWrite && allergies === null
      ? { label: t('healthFile.banner.record'), onPress: openHealthFile }
      : undefined;
  }

  return (
    <>
      <Banner
        {...summary}
        maxLineCount={isTruncated ? 3 : undefined}
        action={getAction()}
      />
      {listSheet.isOpen && (
        <BottomSheet
          title={t('healthFile.banner.title')}
          onClose={listSheet.close}
        >
          <HealthSummary healthFile={patient} />
        </BottomSheet>
      )}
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
