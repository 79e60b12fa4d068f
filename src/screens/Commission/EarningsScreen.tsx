import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  MonthSelector,
  QueryView,
  ScrollContent,
  Toolbar,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useDevice } from '../../contexts/DeviceContext';
import { useMembership } from '../../contexts/SessionContext';
import {
  useListMyEarningsQuery,
  type ClinicEarnings,
} from '../../services/api/generated';
import { useToday } from '../../shared/hooks/useToday';
import { spacing } from '../../styles';
import { getMonth } from '../../utils/dates';
import { groupByCurrency } from '../../utils/money';
import { BalanceCard } from './components/BalanceCard';
import { CommissionCard } from './components/CommissionCard';

/** The signed-in dentist's commission at every clinic, whichever workspace is active. */
export function EarningsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region } = useDevice();
  const currentMonth = getMonth(
    useToday(useMembership()?.organisation.timeZone ?? region.timeZone),
  );
  const [selectedMonth, selectMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const earningsQuery = useListMyEarningsQuery({ month });

  function renderClinics(clinics: ClinicEarnings[]) {
    if (clinics.length === 0) {
      return (
        <EmptyState
          icon="wallet-outline"
          message={t('commission.dentist.empty')}
        />
      );
    }
    return groupByCurrency(clinics).map(({ currencyFormat, items }) => (
      <View key={currencyFormat.currency} style={styles.group}>
        <BalanceCard
          viewer="dentist"
          items={items}
          currencyFormat={currencyFormat}
        />
        {items.map(earnings => (
          <CommissionCard
            key={earnings.clinicId}
            viewer="dentist"
            name={earnings.clinicName}
            figures={earnings}
            currencyFormat={earnings}
            onPress={() =>
              navigation.navigate('ClinicEarnings', {
                clinicId: earnings.clinicId,
                month,
              })
            }
          />
        ))}
      </View>
    ));
  }

  return (
    <TabScreen
      title={t('navigation.tabs.Earnings')}
      subtitle={t('commission.allClinics')}
    >
      <Toolbar>
        <MonthSelector
          month={month}
          latestMonth={currentMonth}
          onChange={selectMonth}
        />
      </Toolbar>
      <QueryView query={earningsQuery}>
        {({ items }) => (
          <ScrollContent onRefresh={earningsQuery.refetch}>
            {renderClinics(items)}
          </ScrollContent>
        )}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
