import { DayReportScreen } from '../../screens/Money/DayReportScreen';
import { InstalmentFormScreen } from '../../screens/Money/InstalmentFormScreen';
import { InvoiceDetailScreen } from '../../screens/Money/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../../screens/Money/InvoiceFormScreen';
import type { PatientReference } from '../../components/Patient/PatientField';
import { MoneyScreen } from '../../screens/Money/MoneyScreen';
import type { InvoiceDetail } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type MoneySection = 'invoices' | 'instalments' | 'expenses' | 'report';

/** `month` is that of the report, as `YYYY-MM`; the current one by default. */
export type MoneyTabParams =
  { section: MoneySection; month?: string } | undefined;

export type MoneyRoutes = {
  InvoiceDetail: { invoiceId: string };
  /** Edits `invoice`, or creates an invoice when it is omitted. */
  InvoiceForm: { invoice?: InvoiceDetail; patient?: PatientReference };
  InstalmentForm: { invoice: InvoiceDetail };
  DayReport: undefined;
};

export const moneyArea = {
  tabs: {
    Money: {
      component: MoneyScreen,
      icon: 'wallet-outline',
      selectedIcon: 'wallet',
    },
  },
  screens: (
    <>
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="InvoiceForm" component={InvoiceFormScreen} />
      <Stack.Screen name="InstalmentForm" component={InstalmentFormScreen} />
      <Stack.Screen name="DayReport" component={DayReportScreen} />
    </>
  ),
} satisfies Area;
