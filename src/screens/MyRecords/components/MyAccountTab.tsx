import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, QueryView } from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { AccountCard } from '../../../components/PatientAccount/AccountCard';
import {
  AccountHeader,
  type AccountView,
} from '../../../components/PatientAccount/AccountHeader';
import { StatementList } from '../../../components/PatientAccount/StatementList';
import { StatementRow } from '../../../components/PatientAccount/StatementRow';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useGetMyPatientAccountQuery,
  useGetMyStatementQuery,
  type MyRecord,
  type StatementEntry,
} from '../../../services/api/generated';
import { useListMyInvoicesPages } from '../../../services/api/generatedPages';
import { getToday } from '../../../utils/dates';
import { getLanguage } from '../../../utils/language/i18n';
import { MyInstalments } from './MyInstalments';
import { MyInvoiceRow } from './MyInvoiceRow';

function MyStatement({
  record: { id, clinic },
  header,
}: {
  record: MyRecord;
  header: ReactElement;
}) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const statementQuery = useGetMyStatementQuery({ id });
  const locale = getLanguage();

  function shareStatement() {
    return shareDownload({
      path: buildApiPath('downloadMyStatementPdf', { id, locale }),
      fileName: `statement-${getToday(clinic.timeZone)}.pdf`,
    });
  }

  function renderReceiptButton({
    paymentId,
    receiptNumber: number,
  }: StatementEntry) {
    return (
      paymentId !== null &&
      number !== null && (
        <IconButton
          icon="share-social-outline"
          label={t('patientAccount.shareReceiptNumber', { number })}
          onPress={() =>
            shareDownload({
              path: buildApiPath('downloadMyReceiptPdf', {
                id,
                paymentId,
                locale,
              }),
              fileName: `receipt-${number}.pdf`,
            })
          }
        />
      )
    );
  }

  return (
    <StatementList
      query={statementQuery}
      timeZone={clinic.timeZone}
      header={header}
      renderItem={entry => (
        <StatementRow
          entry={entry}
          clinic={clinic}
          action={renderReceiptButton(entry)}
        />
      )}
      onShare={shareStatement}
    />
  );
}

function MyInvoices({
  record,
  header,
}: {
  record: MyRecord;
  header: ReactElement;
}) {
  const { t } = useTranslation();
  const invoicesQuery = useListMyInvoicesPages({ id: record.id });
  return (
    <PagedList
      query={invoicesQuery}
      isDense
      header={header}
      renderItem={invoice => <MyInvoiceRow record={record} invoice={invoice} />}
      emptyState={{ icon: 'receipt-outline', message: t('money.noInvoices') }}
    />
  );
}

export function MyAccountTab({ record }: { record: MyRecord }) {
  const accountQuery = useGetMyPatientAccountQuery({ id: record.id });
  const [view, setView] = useState<AccountView>('invoices');
  const List = view === 'invoices' ? MyInvoices : MyStatement;
  return (
    <QueryView query={accountQuery}>
      {account => (
        <List
          record={record}
          header={
            <AccountHeader view={view} onChangeView={setView}>
              <AccountCard
                account={account}
                currencyFormat={record.clinic}
                isOwnAccount
              />
              {account.instalments.length > 0 && (
                <MyInstalments
                  instalments={account.instalments}
                  clinic={record.clinic}
                />
              )}
            </AccountHeader>
          }
        />
      )}
    </QueryView>
  );
}
