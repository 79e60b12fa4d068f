import type { Locale } from '../../shared/schemas.js';
import type { PartnerStatementEntry } from './partnerStatements.schemas.js';

const ENGLISH_LABELS = {
  statement: 'Statement',
  clinic: 'Customer',
  provider: 'Supplier',
  date: 'Date',
  entry: 'Details',
  amount: 'Amount',
  balance: 'Balance',
  caseNumber: 'Case',
  toothCount: 'Units',
  types: {
    case: '',
    price_change: 'Price change',
    order: 'Order',
    charge: 'Charge',
    credit: 'Credit',
    payment: 'Payment',
  } satisfies Record<PartnerStatementEntry['type'], string>,
  openingBalance: 'Opening balance',
  chargeTotal: 'Charges',
  creditTotal: 'Credits',
  paymentTotal: 'Paid',
  closingBalance: 'Closing balance',
};

export const PARTNER_STATEMENT_LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    statement: 'كشف حساب',
    clinic: 'العميل',
    provider: 'المورّد',
    date: 'التاريخ',
    entry: 'البيان',
    amount: 'المبلغ',
    balance: 'الرصيد',
    caseNumber: 'حالة',
    toothCount: 'عدد الوحدات',
    types: {
      case: '',
      price_change: 'تعديل سعر',
      order: 'طلب',
      charge: 'مبلغ مستحق',
      credit: 'خصم',
      payment: 'دفعة',
    },
    openingBalance: 'رصيد أول المدة',
    chargeTotal: 'المستحقات',
    creditTotal: 'الخصومات',
    paymentTotal: 'المدفوع',
    closingBalance: 'رصيد آخر المدة',
  },
};
