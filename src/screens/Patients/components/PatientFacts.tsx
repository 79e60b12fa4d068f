import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  ExpandableText,
  InfoRow,
} from '../../../components/common';
import { listPatientFacts } from '../../../components/Patient/listPatientFacts';
import type { PatientDetail } from '../../../services/api/generated';

export function PatientFacts({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  return (
    <Card>
      {listPatientFacts(patient).map(fact => (
        <InfoRow key={fact.label} {...fact} />
      ))}
      {patient.note ? (
        <>
          <Divider />
          <AppText color="textSecondary">{t('patients.fileNote')}</AppText>
          <ExpandableText text={patient.note} collapsedLineCount={2} />
        </>
      ) : null}
    </Card>
  );
}
