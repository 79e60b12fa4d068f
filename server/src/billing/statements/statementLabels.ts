import type { Locale } from '../../shared/schemas.js';
import type { StatementEntryType } from './statements.schemas.js';

const ENGLISH_LABELS = {
  statement: 'Statement',
  patient: 'Patient',
  date: 'Date',
  entry: 'Details',
  amount: 'Amount',
  balance: 'Balance',
  invoice: 'Invoice',
  receipt: 'Receipt',
  types: {
    invoice: '',
    kept_on_void: 'Kept on a void invoice',
    deposit: 'Deposit held',
    deposit_applied: 'Deposit used',
    payment: 'Payment',
    write_off: 'Written off',
    refund: 'Refund',
    deposit_refund: 'Deposit refunded',
  } satisfies Record<StatementEntryType, string>,
  amountDue: 'Still due',
  overdueAmount: 'Overdue',
  credit: 'Credit',
  deposit: 'Deposit held',
  instalments: 'Instalments to pay',
  dueDate: 'Due on',
};

export const STATEMENT_LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    statement: 'كشف حساب',
    patient: 'المريض',
    date: 'التاريخ',
    entry: 'البيان',
    amount: 'المبلغ',
    balance: 'الرصيد',
    invoice: 'فاتورة',
    receipt: 'إيصال',
    types: {
      invoice: '',
      kept_on_void: 'محتفظ به من فاتورة ملغاة',
      deposit: 'عربون محفوظ',
      deposit_applied: 'سداد من العربون',
      payment: 'دفعة',
      write_off: 'مبلغ مُسقَط',
      refund: 'مبلغ مردود',
      deposit_refund: 'ردّ العربون',
    },
    amountDue: 'المتبقي',
    overdueAmount: 'المتأخر',
    credit: 'رصيد دائن',
    deposit: 'العربون المحفوظ',
    instalments: 'الأقساط المتبقية',
    dueDate: 'تاريخ الاستحقاق',
  },
};
