import Big from 'big.js';
import type { Organisation } from '../../accounts/index.js';
import {
  PDF_AMOUNT_COLUMN,
  type PdfContent,
  type PdfField,
  type PdfFormat,
  type PdfSection,
  type PdfTotalsSection,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import type { Instalment } from '../instalments/instalments.schemas.js';
import type { StoredInvoice } from '../invoices/invoices.schemas.js';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethodLabels.js';
import { isRefund } from '../payments/paymentRules.js';
import { PDF_LABELS } from './pdfLabels.js';

interface PdfSource {
  invoice: StoredInvoice;
  clinic: Organisation;
  locale: Locale;
  format: PdfFormat;
  today: string;
}

function buildFields(source: PdfSource): PdfField[] {
  const { invoice, locale } = source;
  const labels = PDF_LABELS[locale];
  return [
    {
      label: labels.patient,
      value: invoice.patientName ?? labels.deletedPatient,
    },
    ...(invoice.dentistName
      ? [{ label: labels.dentist, value: invoice.dentistName }]
      : []),
    {
      label: labels.date,
      value: source.format.formatDate(invoice.issuedAt ?? invoice.createdAt),
    },
  ];
}

function buildLineTable(source: PdfSource): PdfSection {
  const labels = PDF_LABELS[source.locale];
  return {
    type: 'table',
    columns: [
      { title: labels.description },
      { title: labels.quantity, width: 50, isNumeric: true },
      { title: labels.price, ...PDF_AMOUNT_COLUMN },
      { title: labels.amount, ...PDF_AMOUNT_COLUMN },
    ],
    rows: source.invoice.lines.map(({ description, qty, unitPrice }) => [
      description || labels.erasedDescription,
      String(qty),
      source.format.formatAmount(unitPrice),
      source.format.formatAmount(new Big(unitPrice).times(qty)),
    ]),
  };
}

function buildTotals(source: PdfSource): PdfTotalsSection['totals'] {
  const { invoice, locale } = source;
  const labels = PDF_LABELS[locale];
  const hasDiscount = new Big(invoice.discount).gt(0);
  const isDraft = invoice.status === 'draft';
  const hasWriteOff = new Big(invoice.writeOffTotal).gt(0);
  return [
    {
      label: labels.subtotal,
      amount: invoice.subtotal,
      isShown: hasDiscount || hasWriteOff,
    },
    { label: labels.discount, amount: invoice.discount, isShown: hasDiscount },
    {
      label: labels.writtenOff,
      amount: invoice.writeOffTotal,
      isShown: hasWriteOff,
    },
    { label: labels.total, amount: invoice.total, isShown: true, isBold: true },
    { label: labels.paidTotal, amount: invoice.paidTotal, isShown: !isDraft },
    {
      label: labels.due,
      amount: invoice.amountDue,
      isShown: !isDraft && invoice.status !== 'void',
      isBold: true,
    },
  ]
    .filter(total => total.isShown)
    .map(({ label, amount, isBold }) => ({
      label,
      value: source.format.formatMoney(amount),
      isBold,
    }));
}

/** The reason for a refund is the clinic's own note, so it is not printed. */
function buildPaymentTable(source: PdfSource): PdfSection {
  const labels = PDF_LABELS[source.locale];
  return {
    type: 'table',
    title: labels.payments,
    columns: [
      { title: labels.date, width: 150 },
      { title: labels.method },
      { title: labels.amount, ...PDF_AMOUNT_COLUMN },
    ],
    rows: source.invoice.payments.flatMap(payment => {
      const method = PAYMENT_METHOD_LABELS[source.locale][payment.method];
      return payment.allocations
        .filter(({ invoiceId }) => invoiceId === source.invoice.id)
        .map(({ amount }) => [
          source.format.formatDate(payment.paidAt),
          isRefund(payment) ? `${labels.refund} · ${method}` : method,
          source.format.formatAmount(amount),
        ]);
    }),
  };
}

function getInstalmentStatus(
  { paidAt, dueDate, amount, amountDue }: Instalment,
  { locale, today }: PdfSource,
): string {
  const { statuses, overdue } = PDF_LABELS[locale];
  if (paidAt) {
    return statuses.paid;
  }
  if (dueDate < today) {
    return overdue;
  }
  return amountDue === amount ? statuses.issued : statuses.partly_paid;
}

function buildInstalmentTable(source: PdfSource): PdfSection {
  const labels = PDF_LABELS[source.locale];
  return {
    type: 'table',
    title: labels.instalments,
    columns: [
      { title: labels.dueDate, width: 150 },
      { title: labels.status },
      { title: labels.amount, ...PDF_AMOUNT_COLUMN },
      { title: labels.due, ...PDF_AMOUNT_COLUMN },
    ],
    rows: source.invoice.instalments.map(instalment => [
      source.format.formatDate(instalment.dueDate),
      getInstalmentStatus(instalment, source),
      source.format.formatAmount(instalment.amount),
      source.format.formatAmount(instalment.amountDue),
    ]),
  };
}

export function buildInvoicePdfContent(source: PdfSource): PdfContent {
  const { invoice, clinic, locale } = source;
  const labels = PDF_LABELS[locale];
  const isVoid = invoice.status === 'void';
  return {
    locale,
    issuer: clinic,
    title: invoice.number
      ? `${labels.invoice} ${invoice.number}`
      : labels.draftInvoice,
    subtitle:
      invoice.isRefunded && !isVoid
        ? labels.refunded
        : labels.statuses[invoice.status],
    isVoid,
    sections: [
      { type: 'fields', fields: buildFields(source) },
      buildLineTable(source),
      { type: 'totals', totals: buildTotals(source) },
      buildPaymentTable(source),
      buildInstalmentTable(source),
    ],
  };
}
