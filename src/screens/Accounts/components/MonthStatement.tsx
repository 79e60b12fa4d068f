import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  InlineQueryView,
  QueryView,
  VirtualList,
} from '../../../components/common';
import type {
  AccountAdjustment,
  PartnerAccount,
  PartnerStatement,
  PartnerStatementEntry,
} from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { layout, spacing } from '../../../styles';
import { AccountPaymentSheet } from './AccountPaymentSheet';
import { AdjustmentDetailSheet } from './AdjustmentDetailSheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { PendingPaymentCard } from './PendingPaymentCard';
import { StatementCard } from './StatementCard';
import { StatementEntryRow } from './StatementEntryRow';
import { UnpricedCases } from './UnpricedCases';
import type { MonthQueries } from './useMonthQueries';

interface MonthStatementProps {
  account: PartnerAccount;
  queries: MonthQueries;
  isCurrentMonth: boolean;
}

export function MonthStatement({
  account,
  queries: { statementQuery, paymentsQuery, adjustmentsQuery },
  isCurrentMonth,
}: MonthStatementProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payments = paymentsQuery.currentData?.items;
  const adjustments = adjustmentsQuery.currentData?.items;
  const [selectedPayment, selectPayment] = useSelectedItem(payments, 'id');
  const [selectedAdjustment, selectAdjustment] = useSelectedItem(
    adjustments,
    'id',
  );

  function refetchAll() {
    return Promise.all([
      statementQuery.refetch(),
      paymentsQuery.refetch(),
      adjustmentsQuery.refetch(),
    ]);
  }

  function openEntry({ id, labCase, order }: PartnerStatementEntry) {
    if (labCase) {
      navigation.navigate('CaseDetail', { caseId: labCase.id });
    } else if (order) {
      navigation.navigate('OrderDetail', { orderId: order.id });
    } else {
      selectPayment(payments?.find(payment => payment.id === id));
      selectAdjustment(adjustments?.find(adjustment => adjustment.id === id));
    }
  }

  function renderHeader(statement: PartnerStatement) {
    return (
      <View style={styles.header}>
        <StatementCard statement={statement} isCurrentMonth={isCurrentMonth} />
        <InlineQueryView
          query={paymentsQuery}
          errorMessage={t('partnerAccounts.paymentsUnavailable')}
        >
          {({ items }) =>
            items.map(payment => (
              <PendingPaymentCard
                key={payment.id}
                account={account}
                payment={payment}
                onPress={() => selectPayment(payment)}
              />
            ))
          }
        </InlineQueryView>
        <UnpricedCases cases={statement.unpricedCases} />
      </View>
    );
  }

  function renderAdjustmentSheet(adjustment: AccountAdjustment) {
    const props = {
      account,
      adjustment,
      onClose: () => selectAdjustment(undefined),
    };
    return account.canAdjust ? (
      <AdjustmentSheet {...props} type={adjustment.type} />
    ) : (
      <AdjustmentDetailSheet {...props} />
    );
  }

  return (
    <View style={layout.fill}>
      <QueryView query={statementQuery}>
        {statement => (
          <VirtualList
            items={statement.entries}
            isDense
            hasStatelessRows
            header={renderHeader(statement)}
            getSectionTitle={() => t('partnerAccounts.entries')}
            renderItem={entry => (
              <StatementEntryRow
                entry={entry}
                currencyFormat={statement}
                paymentStatus={
                  payments?.find(({ id }) => id === entry.id)?.status
                }
                onPress={() => openEntry(entry)}
              />
            )}
            emptyState={{
              icon: 'receipt-outline',
              message: t('partnerAccounts.emptyMonth'),
            }}
            onRefresh={refetchAll}
          />
        )}
      </QueryView>
      {selectedPayment && (
        <AccountPaymentSheet
          account={account}
          payment={selectedPayment}
          onClose={() => selectPayment(undefined)}
        />
      )}
      {selectedAdjustment && renderAdjustmentSheet(selectedAdjustment)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
