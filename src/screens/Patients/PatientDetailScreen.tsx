import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  QueryView,
  Screen,
  TabStrip,
} from '../../components/common';
import { InvoiceList } from '../../components/Invoice/InvoiceList';
import { EditPatientSheet } from '../../components/Patient/EditPatientSheet';
import { useOrganisation, usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPatientQuery } from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { getAge } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { VisitsTab } from './components/VisitsTab';

type PatientTab = 'visits' | 'invoices';

export function PatientDetailScreen({
  route,
}: RootScreenProps<'PatientDetail'>) {
  const { t } = useTranslation();
  const canWrite = usePermission('records.write');
  const tabs: PatientTab[] = usePermission('money.manage')
    ? ['visits', 'invoices']
    : ['visits'];
  const patientQuery = useGetPatientQuery({
    organisationId: useOrganisation().id,
    id: route.params.patientId,
  });
  const [tab, setTab] = useState<PatientTab>('visits');
  const editSheet = useDisclosure();
  const { name, birthDate, phone } = patientQuery.currentData ?? {};

  return (
    <Screen
      title={name ?? t('patients.patient')}
      subtitle={joinDetails(
        birthDate && t('patients.age', { count: getAge(birthDate) }),
        phone && formatPhoneNumber(phone),
      )}
      actions={
        canWrite && (
          <IconButton
            icon="create-outline"
            label={t('patients.edit')}
            onPress={editSheet.open}
          />
        )
      }
    >
      <QueryView query={patientQuery}>
        {patient => (
          <>
            <TabStrip
              options={tabs.map(value => ({
                value,
                label: t(`patients.tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'visits' && <VisitsTab patient={patient} />}
            {tab === 'invoices' && (
              <InvoiceList patient={{ id: patient.id, name: patient.name }} />
            )}
            {editSheet.isOpen && (
              <EditPatientSheet patient={patient} onClose={editSheet.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
