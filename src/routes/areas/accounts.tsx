import { AccountsScreen } from '../../screens/Accounts/AccountsScreen';
import { AccountStatementScreen } from '../../screens/Accounts/AccountStatementScreen';
import { accountNotifications } from '../../screens/Accounts/components/accountNotifications';
import { ClinicEarningsScreen } from '../../screens/Commission/ClinicEarningsScreen';
import { CommissionScreen } from '../../screens/Commission/CommissionScreen';
import { commissionNotifications } from '../../screens/Commission/components/commissionNotifications';
import { DentistCommissionScreen } from '../../screens/Commission/DentistCommissionScreen';
import { EarningsScreen } from '../../screens/Commission/EarningsScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

/** Each `month` is `YYYY-MM`. An optional one defaults to the current month. */
export type AccountRoutes = {
  Accounts: undefined;
  AccountStatement: { partnerId: string; month: string };
  Commission: undefined;
  DentistCommission: { userId: string; month?: string };
  Earnings: undefined;
  ClinicEarnings: { clinicId: string; month?: string };
};

export const accountsArea = {
  tabs: {
    Accounts: {
      component: AccountsScreen,
      icon: 'wallet-outline',
      selectedIcon: 'wallet',
    },
    Earnings: {
      component: EarningsScreen,
      icon: 'wallet-outline',
      selectedIcon: 'wallet',
    },
  },
  screens: (
    <>
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen
        name="AccountStatement"
        component={AccountStatementScreen}
      />
      <Stack.Screen name="Commission" component={CommissionScreen} />
      <Stack.Screen
        name="DentistCommission"
        component={DentistCommissionScreen}
      />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="ClinicEarnings" component={ClinicEarningsScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'dailyWork',
      titleKey: 'navigation.tabs.Accounts',
      icon: 'wallet-outline',
      route: { name: 'Accounts', params: undefined },
      // A lab or a centre has it as a tab, and a clinic under Suppliers & Labs.
      isVisible: membership => membership?.organisation.type === 'store',
    },
    {
      group: 'dailyWork',
      titleKey: 'commission.title',
      icon: 'pie-chart-outline',
      route: { name: 'Commission', params: undefined },
      isVisible: membership => membership?.paysCommission === true,
    },
    {
      group: 'dailyWork',
      titleKey: 'navigation.tabs.Earnings',
      icon: 'cash-outline',
      route: { name: 'Earnings', params: undefined },
      isVisible: (membership, account) =>
        account.hasEarnings && membership?.role !== 'dentist',
    },
  ],
  notifications: { ...accountNotifications, ...commissionNotifications },
} satisfies Area;
