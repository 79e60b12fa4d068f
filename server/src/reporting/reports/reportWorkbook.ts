import type { Cell, Row } from 'write-excel-file/node';
import type { Locale } from '../../shared/schemas.js';
import { shiftToWallClock } from '../../shared/time.js';
import type { Expense } from '../../billing/expenses/expenses.schemas.js';
import type { OrganisationSettings } from '../../accounts/organisations/organisations.schemas.js';
import { PAYMENT_METHOD_LABELS } from '../../billing/payments/paymentMethodLabels.js';
import type { MonthlyReport, ReportPayment } from './reports.schemas.js';
import { getCategoryLabel, WORKBOOK_LABELS } from './workbookLabels.js';

export const WORKBOOK_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface WorkbookContent {
  clinic: OrganisationSettings;
  locale: Locale;
  report: MonthlyReport;
  payments: ReportPayment[];
  expenses: Expense[];
}

/** The text format keeps a value such as `=1+1` from becoming a formula, even when the cell is edited. */
function createTextCell(text: string | null): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

function createAmountCell(
  amount: string,
  { fractionDigits }: OrganisationSettings,
): Cell {
  return {
    type: Number,
    value: Number(amount),
    format: `#,##${(0).toFixed(fractionDigits)}`,
  };
}

/** Spreadsheets have no time zones; the cell shows the UTC fields of `date`. */
function createDateCell(date: Date | string, format: string): Cell {
  return { type: Date, value: new Date(date), format };
}

function createHeaderRow(...titles: string[]): Row {
  return titles.map(value => ({
    type: String,
    value,
    format: '@',
    fontWeight: 'bold',
    textColor: '#FFFFFF',
    backgroundColor: '#00777A',
  }));
}

function buildSummaryRows({ clinic, locale, report }: WorkbookContent): Row[] {
  const labels = WORKBOOK_LABELS[locale];

  function createAmountRow(label: string, amount: string): Row {
    return [createTextCell(label), createAmountCell(amount, clinic)];
  }

  return [
    createHeaderRow(clinic.name, labels.summary),
    [labels.month, createDateCell(report.month, 'mmmm yyyy')],
    [labels.currency, clinic.currency],
    createAmountRow(labels.income, report.income),
    createAmountRow(labels.expenses, report.expenses),
    createAmountRow(labels.net, report.net),
    createAmountRow(labels.outstanding, report.outstanding),
    [],
    createHeaderRow(labels.incomeByMethod, labels.amount),
    ...report.incomeByMethod.map(({ method, amount }) =>
      createAmountRow(PAYMENT_METHOD_LABELS[locale][method], amount),
    ),
    [],
    createHeaderRow(labels.incomeByDentist, labels.amount),
    ...report.incomeByDentist.map(({ dentistName, amount }) =>
      createAmountRow(dentistName ?? labels.noDentist, amount),
    ),
    [],
    createHeaderRow(labels.expensesByCategory, labels.amount),
    ...report.expensesByCategory.map(({ category, amount }) =>
      createAmountRow(getCategoryLabel(category, locale), amount),
    ),
    [],
    createHeaderRow(labels.lastSixMonths, labels.income, labels.expenses),
    ...report.months.map(({ month, income, expenses }) => [
      createDateCell(month, 'mmmm yyyy'),
      createAmountCell(income, clinic),
      createAmountCell(expenses, clinic),
    ]),
  ];
}

function buildPaymentRows({
  clinic,
  locale,
  payments,
}: WorkbookContent): Row[] {
  const labels = WORKBOOK_LABELS[locale];
  return [
    createHeaderRow(
      labels.date,
      labels.invoice,
      labels.patient,
      labels.dentist,
      labels.method,
      labels.amount,
      labels.recordedBy,
      labels.refundReason,
    ),
    ...payments.map(payment => [
      createDateCell(
        shiftToWallClock(payment.paidAt, clinic.timeZone),
        'yyyy-mm-dd hh:mm',
      ),
      Number(payment.invoiceNumber),
      createTextCell(payment.patientName ?? labels.deletedPatient),
      createTextCell(payment.dentistName),
      PAYMENT_METHOD_LABELS[locale][payment.method],
      createAmountCell(payment.amount, clinic),
      createTextCell(payment.recordedByName),
      createTextCell(payment.reason),
    ]),
  ];
}

function buildExpenseRows({
  clinic,
  locale,
  expenses,
}: WorkbookContent): Row[] {
  const labels = WORKBOOK_LABELS[locale];
  return [
    createHeaderRow(labels.date, labels.category, labels.amount, labels.note),
    ...expenses.map(expense => [
      createDateCell(expense.date, 'yyyy-mm-dd'),
      createTextCell(getCategoryLabel(expense.category, locale)),
      createAmountCell(expense.amount, clinic),
      createTextCell(expense.note),
    ]),
  ];
}

export async function writeReportWorkbook(
  content: WorkbookContent,
): Promise<Buffer> {
  // Loaded on first use, to keep the memory of an idle server small.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const labels = WORKBOOK_LABELS[content.locale];

  function createSheet(name: string, data: Row[], columnWidths: number[]) {
    return {
      sheet: name,
      data,
      columns: columnWidths.map(width => ({ width })),
      stickyRowsCount: 1,
      rightToLeft: content.locale === 'ar',
    };
  }

  return writeExcelFile([
    createSheet(labels.summary, buildSummaryRows(content), [34, 18, 18]),
    createSheet(
      labels.payments,
      buildPaymentRows(content),
      [18, 10, 28, 24, 14, 16, 24, 36],
    ),
    createSheet(labels.expenses, buildExpenseRows(content), [14, 24, 16, 44]),
  ]).toBuffer();
}
