import { useTranslation } from 'react-i18next';
import { Banner, TabStrip } from '../../../components/common';
import { HealthAlertBanner } from '../../../components/HealthFile/HealthAlertBanner';
import { ClinicCaseList } from '../../../components/LabCase/ClinicCaseList';
import { usePermission } from '../../../contexts/SessionContext';
import type { PatientDetail } from '../../../services/api/generated';
import { HealthFileTab } from './HealthFileTab';
import { InvoicesTab } from './InvoicesTab';
import { PlansTab } from './PlansTab';
import { usePatientArchiving } from './usePatientArchiving';
import {
  PATIENT_TABS,
  type PatientTab,
  type TabQueries,
} from './useTabQueries';
import { VisitsTab } from './VisitsTab';

interface PatientTabsProps {
  patient: PatientDetail;
  tab: PatientTab;
  queries: TabQueries;
  onSelectTab(tab: PatientTab): void;
}

/** The tabs of Patient Detail, under the banners that apply to all of them. */
export function PatientTabs({
  patient,
  tab,
  queries,
  onSelectTab,
}: PatientTabsProps) {
  const { t } = useTranslation();
  const canWrite = usePermission('records.write');
  const canBill = usePermission('money.manage');
  const { restorePatient } = usePatientArchiving(patient);
  const patientReference = { id: patient.id, name: patient.name };

  return (
    <>
      {patient.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t('patients.archivedBanner')}
          action={
            canWrite
              ? { label: t('patients.restore'), onPress: restorePatient }
              : undefined
          }
        />
      )}
      <HealthAlertBanner patient={patient} />
      <TabStrip
        options={PATIENT_TABS.filter(
          value => value !== 'invoices' || canBill,
        ).map(value => ({ value, label: t(`patients.tabs.${value}`) }))}
        value={tab}
        onChange={onSelectTab}
      />
      {tab === 'visits' && (
        <VisitsTab patient={patient} visits={queries.visits} />
      )}
      {tab === 'plans' && (
        <PlansTab patient={patient} queries={queries.plans} />
      )}
      {tab === 'invoices' && <InvoicesTab queries={queries.invoices} />}
      {tab === 'healthFile' && <HealthFileTab patient={patient} />}
      {tab === 'cases' && <ClinicCaseList patient={patientReference} />}
    </>
  );
}
