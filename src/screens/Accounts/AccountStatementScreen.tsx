import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  LoadingScreen,
  MonthSelector,
  Screen,
  Toolbar,
} from '../../components/common';
import { formatPartnerName } from '../../components/Partner/partnerNames';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetPartnerAccountQuery } from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { getMonth, getToday } from '../../utils/dates';
import { MonthStatement } from './components/MonthStatement';
import { NewPaymentSheet } from './components/NewPaymentSheet';
import { StatementActions } from './components/StatementActions';
import { useMonthQueries } from './components/useMonthQueries';

export function AccountStatementScreen({
  route,
  navigation,
}: RootScreenProps<'AccountStatement'>) {
  const { t } = useTranslation();
  const paymentSheet = useDisclosure();
  const { partnerId, month } = route.params;
  const accountQuery = useGetPartnerAccountQuery({
    organisationId: useOrganisation().id,
    partnerId,
  });
  const monthQueries = useMonthQueries(partnerId, month);
  const account = getAccessibleData(accountQuery);
  if (!account) {
    return (
      <LoadingScreen
        title={t('partnerAccounts.account')}
        query={accountQuery}
      />
    );
  }
  const currentMonth = getMonth(getToday(account.timeZone));

  function showMonthOf(date: string) {
    navigation.setParams({ month: getMonth(date) });
  }

  return (
    <Screen
      title={formatPartnerName(account.partnerName)}
      subtitle={t('partnerAccounts.account')}
      actions={
        <StatementActions
          account={account}
          month={month}
          statement={monthQueries.statementQuery.currentData}
          onAdjusted={showMonthOf}
        />
      }
    >
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          onChange={showMonthOf}
        />
      </Toolbar>
      <MonthStatement
        account={account}
        queries={monthQueries}
        isCurrentMonth={month === currentMonth}
      />
      <ActionBar>
        <Button
          label={t('partnerAccounts.recordPayment')}
          onPress={paymentSheet.open}
        />
      </ActionBar>
      {paymentSheet.isOpen && (
        <NewPaymentSheet
          account={account}
          month={month}
          onSaved={showMonthOf}
          onClose={paymentSheet.close}
        />
      )}
    </Screen>
  );
}
