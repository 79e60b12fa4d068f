import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { LabCaseStatusFilter } from '../../services/api/generated';
import { useListLabCasesPages } from '../../services/api/generatedPages';
import { PagedList } from '../common';
import type { PatientReference } from '../Patient/PatientField';
import { CaseRow } from './CaseRow';

interface ClinicCaseListProps {
  status?: LabCaseStatusFilter;
  patient?: PatientReference;
}

/** The cases that the clinic sent, for every patient or for one. */
export function ClinicCaseList({ status, patient }: ClinicCaseListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cases = useListLabCasesPages({
    organisationId: useOrganisation().id,
    status,
    patientId: patient?.id,
  });
  const sendAction = usePermission('records.write') && {
    label: t('cases.send'),
    onPress: () => navigation.navigate('CaseForm', { patientId: patient?.id }),
  };
  return (
    <PagedList
      isDense
      query={cases}
      renderItem={labCase => <CaseRow labCase={labCase} />}
      mainAction={sendAction}
      emptyState={{
        icon: 'flask-outline',
        message: status ? t('cases.noCasesWithStatus') : t('cases.noCases'),
      }}
    />
  );
}
