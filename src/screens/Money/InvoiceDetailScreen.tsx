import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetInvoiceQuery } from '../../services/api/generated';
import { InvoiceActionBar } from './components/InvoiceActionBar';
import { InvoiceMenu } from './components/InvoiceMenu';
import { InvoiceSummary } from './components/InvoiceSummary';
import { PaymentList } from './components/PaymentList';

export function InvoiceDetailScreen({
  route,
}: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const invoiceQuery = useGetInvoiceQuery({
    organisationId: useOrganisation().id,
    id: route.params.invoiceId,
  });
  const loadedInvoice = invoiceQuery.currentData;
  const number = loadedInvoice?.number;
  return (
    <Screen
      title={number ? t('money.invoiceNumber', { number }) : t('money.invoice')}
      actions={loadedInvoice && <InvoiceMenu invoice={loadedInvoice} />}
    >
      <QueryView query={invoiceQuery}>
        {invoice => (
          <>
            <ScrollContent onRefresh={invoiceQuery.refetch}>
              <InvoiceSummary invoice={invoice} />
              {invoice.payments.length > 0 && (
                <PaymentList payments={invoice.payments} />
              )}
            </ScrollContent>
            <InvoiceActionBar invoice={invoice} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
