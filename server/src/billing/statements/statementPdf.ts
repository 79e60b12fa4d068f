import Big from 'big.js';
import type { Organisation } from '../../accounts/index.js';
import {
  PDF_AMOUNT_COLUMN,
  type PdfContent,
  type PdfFormat,
  type PdfSection,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import type {
  PatientAccount,
  PatientInstalment,
} from '../patientAccounts/patientAccounts.schemas.js';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethodLabels.js';
import { STATEMENT_LABELS } from './statementLabels.js';
import type { StatementEntry } from './statements.schemas.js';

interface StatementSource {
  clinic: Organisation;
  locale: Locale;
  format: PdfFormat;
  today: string;
  patientName: string;
  account: PatientAccount;
  entries: StatementEntry[];
  instalments: PatientInstalment[];
}

const DATE_COLUMN_WIDTH = 110;
const AMOUNT_COLUMN = { ...PDF_AMOUNT_COLUMN, width: 85 };

function describeEntry(
  { type, invoiceNumber, description, method, receiptNumber }: StatementEntry,
  locale: Locale,
): string {
  const labels = STATEMENT_LABELS[locale];
  return [
    labels.types[type],
    invoiceNumber && `${labels.invoice} ${invoiceNumber}`,
    description,
    method && PAYMENT_METHOD_LABELS[locale][method],
    receiptNumber && `${labels.receipt} ${receiptNumber}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildEntryTable({
  locale,
  format,
  entries,
}: StatementSource): PdfSection {
  const labels = STATEMENT_LABELS[locale];
  return {
    type: 'table',
    columns: [
      { title: labels.date, width: DATE_COLUMN_WIDTH },
      { title: labels.entry },
      { title: labels.amount, ...AMOUNT_COLUMN },
      { title: labels.balance, ...AMOUNT_COLUMN },
    ],
    rows: entries.map(entry => [
      format.formatDate(entry.occurredAt),
      describeEntry(entry, locale),
      format.formatAmount(entry.amount),
      entry.balance === null ? '' : format.formatAmount(entry.balance),
    ]),
  };
}

function buildTotals({ locale, format, account }: StatementSource): PdfSection {
  const names = ['amountDue', 'overdueAmount', 'credit', 'deposit'] as const;
  return {
    type: 'totals',
    totals: names
      .filter(name => name === 'amountDue' || new Big(account[name]).gt(0))
      .map(name => ({
        label: STATEMENT_LABELS[locale][name],
        value: format.formatMoney(account[name]),
        isBold: name === 'amountDue',
      })),
  };
}

function buildInstalmentTable({
  locale,
  format,
  instalments,
}: StatementSource): PdfSection {
  const labels = STATEMENT_LABELS[locale];
  return {
    type: 'table',
    title: labels.instalments,
    columns: [
      { title: labels.dueDate, width: DATE_COLUMN_WIDTH },
      { title: labels.entry },
      { title: labels.amountDue, ...AMOUNT_COLUMN },
    ],
    rows: instalments.map(({ dueDate, invoiceNumber, amountDue }) => [
      format.formatDate(dueDate),
      `${labels.invoice} ${invoiceNumber}`,
      format.formatAmount(amountDue),
    ]),
  };
}

/** Notes and reasons are the clinic's own, so they are not printed. */
export function buildStatementPdfContent(source: StatementSource): PdfContent {
  const { clinic, locale, format, today, patientName } = source;
  const labels = STATEMENT_LABELS[locale];
  return {
    locale,
    issuer: clinic,
    title: labels.statement,
    subtitle: format.formatDate(today),
    sections: [
      {
        type: 'fields',
        fields: [{ label: labels.patient, value: patientName }],
      },
      buildEntryTable(source),
      buildTotals(source),
      buildInstalmentTable(source),
    ],
  };
}
