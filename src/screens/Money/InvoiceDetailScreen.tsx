import { useTranslation } from 'react-i18next';
import {
  Banner,
  MainFigureCard,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetInvoiceQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import {
  formatAmount,
  formatMoney,
  getCurrencySymbol,
  isPositiveAmount,
} from '../../utils/money';
import { DepositBanner } from './components/DepositBanner';
import { InstalmentList } from './components/InstalmentList';
import { InvoiceActionBar } from './components/InvoiceActionBar';
import { InvoiceMenu } from './components/InvoiceMenu';
import { InvoiceSummary } from './components/InvoiceSummary';
import { PaymentList } from './components/PaymentList';
import { ShareInvoiceButton } from './components/ShareInvoiceButton';
import { WriteOffList } from './components/WriteOffList';

export function InvoiceDetailScreen({
  route,
}: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const invoiceQuery = useGetInvoiceQuery({
    organisationId: organisation.id,
    id: route.params.invoiceId,
  });
  const loadedInvoice = getAccessibleData(invoiceQuery);
  const number = loadedInvoice?.number;
  return (
    <Screen
      title={number ? t('money.invoiceNumber', { number }) : t('money.invoice')}
      actions={
        loadedInvoice && (
          <>
            <ShareInvoiceButton invoice={loadedInvoice} />
            <InvoiceMenu invoice={loadedInvoice} />
          </>
        )
      }
    >
      <QueryView query={invoiceQuery} notFoundMessage={t('money.notFound')}>
        {invoice => (
          <>
            <ScrollContent onRefresh={invoiceQuery.refetch}>
              {(invoice.status === 'issued' ||
                invoice.status === 'partly_paid') && (
                <MainFigureCard
                  label={t('patientAccount.toPay', {
                    currency: getCurrencySymbol(organisation.currency),
                  })}
                  value={formatAmount(invoice.amountDue, organisation)}
                />
              )}
              {invoice.status === 'void' &&
                isPositiveAmount(invoice.paidTotal) && (
                  <Banner
                    tone="warning"
                    message={t('money.voidWithPayments', {
                      amount: formatMoney(invoice.paidTotal, organisation),
                    })}
                  />
                )}
              {invoice.allowedActions.includes('applyDeposit') && (
                <DepositBanner invoice={invoice} />
              )}
              <InvoiceSummary invoice={invoice} />
              {invoice.instalments.length > 0 && (
                <InstalmentList instalments={invoice.instalments} />
              )}
              {invoice.payments.length > 0 && <PaymentList invoice={invoice} />}
              {invoice.writeOffs.length > 0 && (
                <WriteOffList invoice={invoice} />
              )}
            </ScrollContent>
            <InvoiceActionBar
              invoice={invoice}
              isRefetching={invoiceQuery.isFetching}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
