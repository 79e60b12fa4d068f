import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  MonthSelector,
  QueryView,
  Screen,
  ScrollContent,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useGetCommissionReportQuery,
  type DentistCommission,
} from '../../services/api/generated';
import { getMonth, getToday } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { formatUserName } from '../../utils/userNames';
import { BalanceCard } from './components/BalanceCard';
import { CommissionCard } from './components/CommissionCard';

export function CommissionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clinic = useOrganisation();
  const currentMonth = getMonth(getToday(clinic.timeZone));
  const [month, setMonth] = useState(currentMonth);
  const reportQuery = useGetCommissionReportQuery({
    organisationId: clinic.id,
    month,
  });

  function renderDentist(commission: DentistCommission) {
    const { dentistUserId: userId, dentistName, canSetTerms } = commission;
    return (
      <CommissionCard
        key={userId}
        viewer="owner"
        name={formatUserName(dentistName)}
        figures={commission}
        currencyFormat={clinic}
        onPress={
          canSetTerms
            ? () => navigation.navigate('DentistCommission', { userId, month })
            : undefined
        }
      />
    );
  }

  return (
    <Screen title={t('commission.title')} subtitle={clinic.name}>
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          onChange={setMonth}
        />
      </Toolbar>
      <QueryView query={reportQuery}>
        {({ items, unassignedCollected }) => (
          <ScrollContent onRefresh={reportQuery.refetch}>
            <BalanceCard viewer="owner" items={items} currencyFormat={clinic} />
            {items.filter(item => item.terms).map(renderDentist)}
            {items.filter(item => !item.terms).map(renderDentist)}
            {!new Big(unassignedCollected).eq(0) && (
              <ListCard>
                <ListRow
                  title={t('commission.unassigned')}
                  subtitle={t('commission.unassignedHint')}
                  value={formatAmount(unassignedCollected, clinic)}
                />
              </ListCard>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
