import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, TabStrip } from '../../../components/common';
import { AllergyBanner } from '../../../components/HealthFile/AllergyBanner';
import { ClinicCaseList } from '../../../components/LabCase/ClinicCaseList';
import { usePermission } from '../../../contexts/SessionContext';
import type { PatientDetail } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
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
  const healthFileSheet = useDisclosure();
  const allergySheet = useDisclosure();
  const patientReference = { id: patient.id, name: patient.name };

  function recordAllergies() {
    setTab('healthFile');
    healthFileSheet.open();
  }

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
      <AllergyBanner
        allergies={patient.allergies}
        onRecord={canWrite ? recordAllergies : undefined}
        onShowAll={allergySheet.open}
      />
      {allergySheet.isOpen && (
        <BottomSheet
          title={t('healthFile.allergies')}
          onClose={allergySheet.close}
        >
          {patient.allergies?.map(allergy => (
            <Banner key={allergy} tone="danger" message={allergy} />
          ))}
        </BottomSheet>
      )}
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
      {tab === 'healthFile' && (
        <HealthFileTab patient={patient} editSheet={healthFileSheet} />
      )}
      {tab === 'cases' && <ClinicCaseList patient={patientReference} />}
    </>
  );
}
