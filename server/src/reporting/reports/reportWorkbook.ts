import type { Row } from 'write-excel-file/node';
import type { OrganisationSettings } from '../../accounts/index.js';
import { PAYMENT_METHOD_LABELS, type Expense } from '../../billing/index.js';
import {
  createAmountCell,
  createDateCell,
  createHeaderRow,
  createTextCell,
  type WorkbookContent,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { shiftToWallClock } from '../../shared/time.js';
import type { MonthlyReport, ReportPayment } from './reports.schemas.js';
import { getCategoryLabel, WORKBOOK_LABELS } from './workbookLabels.js';

interface ReportSource {
  clinic: OrganisationSettings;
  locale: Locale;
  report: MonthlyReport;
  payments: ReportPayment[];
  expenses: Expense[];
}

function buildSummaryRows({ clinic, locale, report }: ReportSource): Row[] {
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

function buildPaymentRows({ clinic, locale, payments }: ReportSource): Row[] {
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
      payment.invoiceNumber ? Number(payment.invoiceNumber) : null,
      createTextCell(payment.patientName ?? labels.deletedPatient),
      createTextCell(payment.dentistName),
      PAYMENT_METHOD_LABELS[locale][payment.method],
      createAmountCell(payment.amount, clinic),
      createTextCell(payment.recordedByName),
      createTextCell(payment.reason),
    ]),
  ];
}

function buildExpenseRows({ clinic, locale, expenses }: ReportSource): Row[] {
  const labels = WORKBOOK_LABELS[locale];
  return [
    createHeaderRow(labels.date, labels.category, labels.amount, labels.note),
    ...expenses.map(expense => [
      createDateCell(expense.date, 'yyyy-mm-dd'),
      createTextCell(getCategoryLabel(expense.category, locale)),
      createAmountCell(expense.amount, clinic),
      createTextCell(expense.source?.payeeName ?? expense.note),
    ]),
  ];
}

export function buildReportWorkbook(source: ReportSource): WorkbookContent {
  const labels = WORKBOOK_LABELS[source.locale];
  return {
    locale: source.locale,
    sheets: [
      {
        name: labels.summary,
        rows: buildSummaryRows(source),
        columnWidths: [34, 18, 18],
      },
      {
        name: labels.payments,
        rows: buildPaymentRows(source),
        columnWidths: [18, 10, 28, 24, 14, 16, 24, 36],
      },
      {
        name: labels.expenses,
        rows: buildExpenseRows(source),
        columnWidths: [14, 24, 16, 44],
      },
    ],
  };
}
