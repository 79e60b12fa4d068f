import {
  STANDARD_CATEGORIES,
  type StandardCategory,
} from '../../billing/index.js';
import type { Locale } from '../../shared/schemas.js';

const ENGLISH_LABELS = {
  summary: 'Summary',
  payments: 'Payments',
  month: 'Month',
  currency: 'Currency',
  income: 'Income',
  expenses: 'Expenses',
  net: 'Net',
  outstanding: 'Outstanding',
  incomeByMethod: 'Income by method',
  incomeByDentist: 'Income by dentist',
  expensesByCategory: 'Expenses by category',
  lastSixMonths: 'Last 6 months',
  noDentist: 'No dentist named',
  deletedPatient: 'Deleted patient',
  date: 'Date',
  invoice: 'Invoice',
  patient: 'Patient',
  dentist: 'Dentist',
  method: 'Paid by',
  amount: 'Amount',
  recordedBy: 'Recorded by',
  refundReason: 'Reason for refund',
  category: 'Category',
  note: 'Note',
};

export const WORKBOOK_LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    summary: 'الملخص',
    payments: 'الدفعات',
    month: 'الشهر',
    currency: 'العملة',
    income: 'الدخل',
    expenses: 'المصروفات',
    net: 'الصافي',
    outstanding: 'المستحقات',
    incomeByMethod: 'الدخل حسب طريقة الدفع',
    incomeByDentist: 'الدخل حسب الطبيب',
    expensesByCategory: 'المصروفات حسب الفئة',
    lastSixMonths: 'آخر 6 أشهر',
    noDentist: 'بدون طبيب محدد',
    deletedPatient: 'مريض محذوف',
    date: 'التاريخ',
    invoice: 'الفاتورة',
    patient: 'المريض',
    dentist: 'الطبيب',
    method: 'طريقة الدفع',
    amount: 'المبلغ',
    recordedBy: 'سجّلها',
    refundReason: 'سبب رد المبلغ',
    category: 'الفئة',
    note: 'ملاحظة',
  },
};

const CATEGORY_LABELS: Record<StandardCategory, Record<Locale, string>> = {
  supplies: { en: 'Supplies', ar: 'مستلزمات' },
  lab: { en: 'Lab work', ar: 'أعمال المعمل' },
  salaries: { en: 'Salaries', ar: 'رواتب' },
  rent: { en: 'Rent', ar: 'إيجار' },
  utilities: { en: 'Utilities', ar: 'مرافق' },
  equipment: { en: 'Equipment', ar: 'أجهزة' },
  marketing: { en: 'Marketing', ar: 'تسويق' },
  taxes: { en: 'Taxes', ar: 'ضرائب' },
  other: { en: 'Other', ar: 'أخرى' },
};

export function getCategoryLabel(category: string, locale: Locale): string {
  const standardCategory = STANDARD_CATEGORIES.find(key => key === category);
  return standardCategory
    ? CATEGORY_LABELS[standardCategory][locale]
    : category;
}
