import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Button,
  Columns,
  PagedList,
  QueryView,
} from '../../../components/common';
import { SharePdfSheet } from '../../../components/File/SharePdfSheet';
import { InvoiceRow } from '../../../components/Invoice/InvoiceRow';
import { AccountCard } from '../../../components/PatientAccount/AccountCard';
import {
  AccountHeader,
  type AccountView,
} from '../../../components/PatientAccount/AccountHeader';
import { StatementList } from '../../../components/PatientAccount/StatementList';
import { StatementRow } from '../../../components/PatientAccount/StatementRow';
import { PaymentDetailSheet } from '../../../components/Payment/PaymentDetailSheet';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type {
  PatientAccount,
  StatementEntry,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { layout, spacing } from '../../../styles';
import { getToday } from '../../../utils/dates';
import { isPositiveAmount, sumAmounts } from '../../../utils/money';
import { AccountRefundSheet } from './AccountRefundSheet';
import { DepositSheet } from './DepositSheet';
import type { TabQueries } from './useTabQueries';

interface InvoicesTabProps {
  queries: TabQueries['invoices'];
}

function AccountContent({
  account,
  queries: { statementQuery, invoicesQuery },
}: InvoicesTabProps & { account: PatientAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const isOwner = usePermission('organisation.administer');
  const { patientId } = account;
  const patientKey = { organisationId: organisation.id, id: patientId };
  const [view, setView] = useState<AccountView>('invoices');
  const [selectedPaymentId, setSelectedPaymentId] = useState<string>();
  const depositSheet = useDisclosure();
  const refundSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const entries = statementQuery.currentData?.items;
  const hasDeposit = isPositiveAmount(account.deposit);
  const canRefund =
    isOwner && isPositiveAmount(sumAmounts([account.credit, account.deposit]));

  function openEntry({ paymentId, invoiceId }: StatementEntry) {
    if (paymentId) {
      setSelectedPaymentId(paymentId);
    } else if (invoiceId) {
      navigation.navigate('InvoiceDetail', { invoiceId });
    }
  }

  const header = (
    <AccountHeader view={view} onChangeView={setView}>
      <AccountCard account={account} currencyFormat={organisation} />
      {(hasDeposit || canRefund) && (
        <View style={styles.accountActions}>
          {hasDeposit && (
            <Button
              variant="text"
              icon="lock-closed-outline"
              label={t('patientAccount.takeDeposit')}
              onPress={depositSheet.open}
            />
          )}
          {canRefund && (
            <Button
              variant="text"
              icon="arrow-undo-outline"
              label={t('money.refund')}
              style={styles.refundButton}
              onPress={refundSheet.open}
            />
          )}
        </View>
      )}
    </AccountHeader>
  );

  return (
    <>
      <View style={layout.fill}>
        {view === 'invoices' ? (
          <PagedList
            query={invoicesQuery}
            isDense
            hasStatelessRows
            header={header}
            renderItem={invoice => (
              <InvoiceRow invoice={invoice} isPatientHidden />
            )}
            emptyState={{
              icon: 'receipt-outline',
              message: t('money.noInvoices'),
            }}
          />
        ) : (
          <StatementList
            query={statementQuery}
            timeZone={organisation.timeZone}
            header={header}
            renderItem={entry => (
              <StatementRow
                entry={entry}
                clinic={organisation}
                onPress={() => openEntry(entry)}
              />
            )}
            onShare={shareSheet.open}
          />
        )}
      </View>
      <ActionBar>
        <Columns>
          <Button
            variant="outline"
            label={t('money.newInvoice')}
            onPress={() => navigation.navigate('InvoiceForm', { patientId })}
          />
          <Button
            label={t('money.takePayment')}
            onPress={() => navigation.navigate('Checkout', { patientId })}
          />
        </Columns>
      </ActionBar>
      {depositSheet.isOpen && (
        <DepositSheet patientId={patientId} onClose={depositSheet.close} />
      )}
      {refundSheet.isOpen && entries && (
        <AccountRefundSheet
          account={account}
          entries={entries}
          onClose={refundSheet.close}
        />
      )}
      {selectedPaymentId && (
        <PaymentDetailSheet
          paymentId={selectedPaymentId}
          account={account}
          onClose={() => setSelectedPaymentId(undefined)}
        />
      )}
      {shareSheet.isOpen && (
        <SharePdfSheet
          fileName={`statement-${getToday(organisation.timeZone)}.pdf`}
          getPath={locale =>
            buildApiPath('downloadStatementPdf', { ...patientKey, locale })
          }
          onClose={shareSheet.close}
        />
      )}
    </>
  );
}

/** The patient's account: what they owe and hold, their invoices and their statement. */
export function InvoicesTab({ queries }: InvoicesTabProps) {
  return (
    <QueryView query={queries.accountQuery}>
      {account => <AccountContent account={account} queries={queries} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  accountActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
  },
  refundButton: { marginStart: 'auto' },
});
