import { CheckoutScreen } from '../../screens/Checkout/CheckoutScreen';
import { DayReportScreen } from '../../screens/Money/DayReportScreen';
import { InstalmentFormScreen } from '../../screens/Money/InstalmentFormScreen';
import { InvoiceDetailScreen } from '../../screens/Money/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../../screens/Money/InvoiceFormScreen';
import { MoneyScreen } from '../../screens/Money/MoneyScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type MoneySection =
  'invoices' | 'debtors' | 'instalments' | 'expenses' | 'report';

/** `month` is that of the report, as `YYYY-MM`; the current one by default. */
export type MoneyTabParams =
  { section: MoneySection; month?: string } | undefined;

export type MoneyRoutes = {
  InvoiceDetail: { invoiceId: string };
  /** Edits `invoiceId`, or creates an invoice when it is omitted. */
  InvoiceForm: { invoiceId?: string; patientId?: string };
  InstalmentForm: { invoiceId: string };
  /** Finishes a visit, or takes a payment on a patient's account. */
  Checkout:
    | { appointmentId: string; patientId?: undefined }
    | { appointmentId?: undefined; patientId: string };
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
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="DayReport" component={DayReportScreen} />
    </>
  ),
} satisfies Area;
