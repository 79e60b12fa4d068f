import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { InvoiceStatus } from '../../services/api/generated';
import { useListInvoicesPages } from '../../services/api/generatedPages';
import { PagedList } from '../common';
import type { PatientReference } from '../Patient/PatientField';
import { InvoiceCard } from './InvoiceCard';

interface InvoiceListProps {
  status?: InvoiceStatus;
  query?: string;
  patient?: PatientReference;
}

export function InvoiceList({ status, query, patient }: InvoiceListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoices = useListInvoicesPages({
    organisationId: useOrganisation().id,
    status,
    query: query || undefined,
    patientId: patient?.id,
  });
  const newInvoiceAction = {
    label: t('money.newInvoice'),
    onPress: () => navigation.navigate('InvoiceForm', { patient }),
  };
  return (
    <PagedList
      query={invoices}
      renderItem={invoice => (
        <InvoiceCard
          invoice={invoice}
          isPatientHidden={patient !== undefined}
        />
      )}
      mainAction={newInvoiceAction}
      emptyState={
        query
          ? { icon: 'search-outline', message: t('common.noMatches') }
          : {
              icon: 'receipt-outline',
              message: status
                ? t('money.noInvoicesWithStatus')
                : t('money.noInvoices'),
            }
      }
    />
  );
}
