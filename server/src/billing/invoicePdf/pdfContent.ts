import Big from 'big.js';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { DateTime } from 'luxon';
import type { Organisation } from '../../accounts/index.js';
import type {
  PdfContent,
  PdfField,
  PdfTableContent,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import type { Instalment } from '../instalments/instalments.schemas.js';
import type { InvoiceDetail } from '../invoices/invoices.schemas.js';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethodLabels.js';
import { isRefund } from '../payments/paymentRules.js';
import { PDF_LABELS } from './pdfLabels.js';

interface PdfSource {
  invoice: InvoiceDetail;
  clinic: Organisation;
  locale: Locale;
  today: string;
}

const AMOUNT_COLUMN = { width: 100, isNumeric: true };

function formatAmount(amount: Big.BigSource, { clinic }: PdfSource): string {
  return new Big(amount)
    .toFixed(clinic.fractionDigits)
    .replace(/\d+/, digits => BigInt(digits).toLocaleString('en'));
}

function formatDate(isoText: string, { clinic, locale }: PdfSource): string {
  return DateTime.fromISO(isoText, {
    zone: clinic.timeZone,
    locale,
    numberingSystem: 'latn',
  }).toFormat('d MMMM yyyy');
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
      value: formatDate(invoice.issuedAt ?? invoice.createdAt, source),
    },
  ];
}

function buildLineTable(source: PdfSource): PdfTableContent {
  const labels = PDF_LABELS[source.locale];
  return {
    columns: [
      { title: labels.description },
      { title: labels.quantity, width: 50, isNumeric: true },
      { title: labels.price, ...AMOUNT_COLUMN },
      { title: labels.amount, ...AMOUNT_COLUMN },
    ],
    rows: source.invoice.lines.map(({ description, qty, unitPrice }) => [
      description || labels.erasedDescription,
      String(qty),
      formatAmount(unitPrice, source),
      formatAmount(new Big(unitPrice).times(qty), source),
    ]),
  };
}

function buildTotals(source: PdfSource): PdfField[] {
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
      value: `${invoice.currency} ${formatAmount(amount, source)}`,
      isBold,
    }));
}

/** The reason for a refund is the clinic's own note, so it is not printed. */
function buildPaymentTable(source: PdfSource): PdfTableContent {
  const labels = PDF_LABELS[source.locale];
  return {
    title: labels.payments,
    columns: [
      { title: labels.date, width: 150 },
      { title: labels.method },
      { title: labels.amount, ...AMOUNT_COLUMN },
    ],
    rows: source.invoice.payments.map(payment => {
      const allocation = payment.allocations.find(
        ({ invoiceId }) => invoiceId === source.invoice.id,
      );
      const method = PAYMENT_METHOD_LABELS[source.locale][payment.method];
      return [
        formatDate(payment.paidAt, source),
        isRefund(payment) ? `${labels.refund} · ${method}` : method,
        formatAmount(allocation?.amount ?? 0, source),
      ];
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

function buildInstalmentTable(source: PdfSource): PdfTableContent {
  const labels = PDF_LABELS[source.locale];
  return {
    title: labels.instalments,
    columns: [
      { title: labels.dueDate, width: 150 },
      { title: labels.status },
      { title: labels.amount, ...AMOUNT_COLUMN },
      { title: labels.due, ...AMOUNT_COLUMN },
    ],
    rows: source.invoice.instalments.map(instalment => [
      formatDate(instalment.dueDate, source),
      getInstalmentStatus(instalment, source),
      formatAmount(instalment.amount, source),
      formatAmount(instalment.amountDue, source),
    ]),
  };
}

export function buildPdfContent(source: PdfSource): PdfContent {
  const { invoice, clinic, locale } = source;
  const labels = PDF_LABELS[locale];
  const phone = clinic.phone
    ? parsePhoneNumberWithError(clinic.phone).formatInternational()
    : '';
  return {
    locale,
    title: invoice.number
      ? `${labels.invoice} ${invoice.number}`
      : labels.draftInvoice,
    status: labels.statuses[invoice.status],
    isVoid: invoice.status === 'void',
    clinicName: clinic.name,
    clinicDetails: [clinic.address, clinic.city, phone].filter(Boolean),
    fields: buildFields(source),
    lines: buildLineTable(source),
    totals: buildTotals(source),
    payments: buildPaymentTable(source),
    instalments: buildInstalmentTable(source),
  };
}
