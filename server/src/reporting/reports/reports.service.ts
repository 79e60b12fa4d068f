import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import type { Page } from '../../http/pagination.js';
import { WORKBOOK_CONTENT_TYPE } from '../../platform/index.js';
import { sumAmounts } from '../../shared/money.js';
import { getDayRange, getLocalDate, getMonthRange } from '../../shared/time.js';
import * as rows from './reportRows.repository.js';
import type {
  DailyReport,
  DayPaymentQuery,
  MonthlyReport,
  ReportPayment,
  WorkbookQuery,
} from './reports.schemas.js';
import * as totals from './reportTotals.repository.js';
import { buildReportWorkbook } from './reportWorkbook.js';

const CHART_MONTH_OFFSETS = [5, 4, 3, 2, 1, 0];

function getCurrentDate({ now, organisation }: MemberContext): string {
  return getLocalDate(now, organisation.timeZone);
}

export async function getMonthlyReport(
  context: MemberContext,
  month = getCurrentDate(context).slice(0, 7),
): Promise<MonthlyReport> {
  const { db, organisation } = context;
  const range = getMonthRange(month, organisation.timeZone);
  const chartMonths = CHART_MONTH_OFFSETS.map(offset =>
    DateTime.fromISO(month).minus({ months: offset }).toFormat('yyyy-MM'),
  );
  const [
    incomeByMethod,
    incomeByDentist,
    expensesByCategory,
    months,
    outstanding,
  ] = await Promise.all([
    totals.listIncomeByMethod(db, organisation, range),
    totals.listIncomeByDentist(db, organisation, range),
    totals.listExpensesByCategory(db, organisation.id, month),
    totals.listMonthTotals(db, organisation, chartMonths),
    totals.getOutstanding(db, organisation, range.end),
  ]);
  const income = sumAmounts(incomeByMethod.map(row => row.amount));
  const expenses = sumAmounts(expensesByCategory.map(row => row.amount));
  return {
    month,
    income: income.toFixed(organisation.fractionDigits),
    expenses: expenses.toFixed(organisation.fractionDigits),
    net: income.minus(expenses).toFixed(organisation.fractionDigits),
    outstanding,
    months,
    incomeByMethod,
    incomeByDentist,
    expensesByCategory,
  };
}

export async function getReportWorkbook(
  context: MemberContext,
  { month, locale }: WorkbookQuery,
): Promise<BinaryResponse> {
  const { db, organisation: clinic } = context;
  const report = await getMonthlyReport(context, month);
  const [payments, expenses] = await Promise.all([
    rows.listAllPayments(
      db,
      clinic.id,
      getMonthRange(report.month, clinic.timeZone),
    ),
    rows.listAllExpenses(db, clinic.id, report.month),
  ]);
  return new BinaryResponse({
    contentType: WORKBOOK_CONTENT_TYPE,
    fileName: `report-${report.month}.xlsx`,
    body: await context.dependencies.renderWorkbook(
      buildReportWorkbook({
        clinic,
        locale,
        report,
        payments,
        expenses,
      }),
      context.signal,
    ),
  });
}

export async function getDailyReport(
  context: MemberContext,
  date = getCurrentDate(context),
): Promise<DailyReport> {
  const { db, organisation } = context;
  const incomeByMethod = await totals.listIncomeByMethod(
    db,
    organisation,
    getDayRange(date, organisation.timeZone),
  );
  const income = sumAmounts(incomeByMethod.map(row => row.amount));
  return {
    date,
    income: income.toFixed(organisation.fractionDigits),
    incomeByMethod,
  };
}

export function listDayPayments(
  context: MemberContext,
  { date = getCurrentDate(context), ...pageQuery }: DayPaymentQuery,
): Promise<Page<ReportPayment>> {
  const { db, organisation } = context;
  return rows.listPaymentPage(
    db,
    organisation.id,
    getDayRange(date, organisation.timeZone),
    pageQuery,
  );
}
