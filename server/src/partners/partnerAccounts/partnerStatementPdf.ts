import Big from 'big.js';
import { DateTime } from 'luxon';
import type { Organisation } from '../../accounts/index.js';
import { PAYMENT_METHOD_LABELS } from '../../billing/index.js';
import {
  PDF_AMOUNT_COLUMN,
  type PdfContent,
  type PdfFormat,
  type PdfSection,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getCaseLabel } from './caseLabels.js';
import type { AccountParty } from './partnerAccounts.schemas.js';
import { PARTNER_STATEMENT_LABELS } from './partnerStatementLabels.js';
import type {
  ChargedCase,
  PartnerStatement,
  PartnerStatementEntry,
} from './partnerStatements.schemas.js';

interface StatementSource {
  issuer: Organisation;
  otherParty: AccountParty;
  otherPartyName: string;
  locale: Locale;
  format: PdfFormat;
  statement: PartnerStatement;
}

const DATE_COLUMN_WIDTH = 110;
const AMOUNT_COLUMN = { ...PDF_AMOUNT_COLUMN, width: 85 };

function describeCase(labCase: ChargedCase, locale: Locale): (string | null)[] {
  const { number, teeth, patientName } = labCase;
  const labels = PARTNER_STATEMENT_LABELS[locale];
  return [
    `${labels.caseNumber} ${number}`,
    getCaseLabel(labCase, locale),
    teeth.length > 1 ? `${labels.toothCount}: ${teeth.length}` : null,
    patientName,
  ];
}

function describeEntry(
  { type, labCase, order, reason, method }: PartnerStatementEntry,
  locale: Locale,
): string {
  const typeLabel = PARTNER_STATEMENT_LABELS[locale].types[type];
  return [
    order ? `${typeLabel} ${order.number}` : typeLabel,
    ...(labCase ? describeCase(labCase, locale) : []),
    reason,
    method && PAYMENT_METHOD_LABELS[locale][method],
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildEntryTable({
  locale,
  format,
  statement,
}: StatementSource): PdfSection {
  const labels = PARTNER_STATEMENT_LABELS[locale];
  const rows: string[][] = [];
  let balance = new Big(statement.openingBalance);
  for (const entry of statement.entries.toReversed()) {
    balance = balance.plus(entry.amount);
    rows.push([
      format.formatDate(entry.date),
      describeEntry(entry, locale),
      format.formatAmount(entry.amount),
      format.formatAmount(balance),
    ]);
  }
  return {
    type: 'table',
    columns: [
      { title: labels.date, width: DATE_COLUMN_WIDTH },
      { title: labels.entry },
      { title: labels.amount, ...AMOUNT_COLUMN },
      { title: labels.balance, ...AMOUNT_COLUMN },
    ],
    rows,
  };
}

function buildTotals({
  locale,
  format,
  statement,
}: StatementSource): PdfSection {
  const names = [
    'openingBalance',
    'chargeTotal',
    'creditTotal',
    'paymentTotal',
    'closingBalance',
  ] as const;
  return {
    type: 'totals',
    totals: names.map(name => ({
      label: PARTNER_STATEMENT_LABELS[locale][name],
      value: format.formatMoney(statement[name]),
      isBold: name === 'closingBalance',
    })),
  };
}

export function buildPartnerStatementPdfContent(
  source: StatementSource,
): PdfContent {
  const { issuer, otherParty, otherPartyName, locale, format, statement } =
    source;
  const labels = PARTNER_STATEMENT_LABELS[locale];
  return {
    locale,
    issuer,
    title: labels.statement,
    subtitle: DateTime.fromISO(statement.month, {
      locale,
      numberingSystem: 'latn',
    }).toFormat('MMMM yyyy'),
    sections: [
      {
        type: 'fields',
        fields: [
          { label: labels[otherParty], value: otherPartyName },
          {
            label: labels.openingBalance,
            value: format.formatMoney(statement.openingBalance),
          },
        ],
      },
      buildEntryTable(source),
      buildTotals(source),
    ],
  };
}
