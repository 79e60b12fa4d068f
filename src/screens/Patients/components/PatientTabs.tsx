import { useState } from 'react';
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
import { VisitsTab } from './VisitsTab';

const TABS = ['visits', 'plans', 'invoices', 'healthFile', 'cases'] as const;

interface PatientTabsProps {
  patient: PatientDetail;
  initialTab?: (typeof TABS)[number];
}

/** The tabs of Patient Detail, under the banners that apply to all of them. */
export function PatientTabs({
  patient,
  initialTab = 'visits',
}: PatientTabsProps) {
  const { t } = useTranslation();
  const canWrite = usePermission('records.write');
  const canBill = usePermission('money.manage');
  const { restorePatient } = usePatientArchiving(patient);
  const [tab, setTab] = useState(initialTab);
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
        options={TABS.filter(value => value !== 'invoices' || canBill).map(
          value => ({ value, label: t(`patients.tabs.${value}`) }),
        )}
        value={tab}
        onChange={setTab}
      />
      {tab === 'visits' && <VisitsTab patient={patient} />}
      {tab === 'plans' && <PlansTab patient={patient} />}
      {tab === 'invoices' && <InvoicesTab patientId={patient.id} />}
      {tab === 'healthFile' && <HealthFileTab patient={patient} />}
      {tab === 'cases' && <ClinicCaseList patient={patientReference} />}
    </>
  );
}
