import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Invoice, InvoiceStatus } from '../../services/api/generated';
import { useListInvoicesPages } from '../../services/api/generatedPages';
import { PagedList, type VirtualListProps } from '../common';
import { InvoiceRow } from './InvoiceRow';

interface InvoiceListProps extends Pick<
  VirtualListProps<Invoice>,
  'header' | 'mainAction'
> {
  status?: InvoiceStatus;
  query?: string;
  patientId?: string;
}

export function InvoiceList({
  status,
  query,
  patientId,
  ...listProps
}: InvoiceListProps) {
  const { t } = useTranslation();
  const invoices = useListInvoicesPages({
    organisationId: useOrganisation().id,
    status,
    query: query || undefined,
    patientId,
  });
  return (
    <PagedList
      {...listProps}
      query={invoices}
      isDense
      hasStatelessRows
      renderItem={invoice => (
        <InvoiceRow
          invoice={invoice}
          isPatientHidden={patientId !== undefined}
        />
      )}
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
