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
  type MyPatientAccount,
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

export function MyAccountTab({ record }: { record: MyRecord }) {
  const { t } = useTranslation();
  const accountQuery = useGetMyPatientAccountQuery({ id: record.id });
  const invoicesQuery = useListMyInvoicesPages({ id: record.id });
  const [view, setView] = useState<AccountView>('invoices');

  function renderHeader(account: MyPatientAccount) {
    return (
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
    );
  }

  return (
    <QueryView query={accountQuery}>
      {account =>
        view === 'invoices' ? (
          <PagedList
            query={invoicesQuery}
            isDense
            header={renderHeader(account)}
            renderItem={invoice => (
              <MyInvoiceRow record={record} invoice={invoice} />
            )}
            emptyState={{
              icon: 'receipt-outline',
              message: t('money.noInvoices'),
            }}
          />
        ) : (
          <MyStatement record={record} header={renderHeader(account)} />
        )
      }
    </QueryView>
  );
}
