import Big from 'big.js';
import type { Organisation } from '../../accounts/index.js';
import {
  createPdfFormat,
  PDF_AMOUNT_COLUMN,
  type PdfContent,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { sumEntries } from '../ledger/allocate.js';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethodLabels.js';
import type { ReceiptPayment } from './receipts.repository.js';

const ENGLISH_LABELS = {
  receipt: 'Receipt',
  patient: 'Patient',
  deletedPatient: 'Deleted patient',
  date: 'Date',
  recordedBy: 'Received by',
  purpose: 'For',
  invoice: 'Invoice',
  deposit: 'Deposit',
  credit: 'Credit',
  method: 'Paid by',
  amount: 'Amount',
  total: 'Total received',
};

const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    receipt: 'إيصال رقم',
    patient: 'المريض',
    deletedPatient: 'مريض محذوف',
    date: 'التاريخ',
    recordedBy: 'المستلم',
    purpose: 'البيان',
    invoice: 'فاتورة',
    deposit: 'عربون',
    credit: 'رصيد دائن',
    method: 'طريقة الدفع',
    amount: 'المبلغ',
    total: 'إجمالي المدفوع',
  },
};

interface ReceiptSource {
  clinic: Organisation;
  locale: Locale;
  /** The payment whose receipt was asked for. */
  payment: ReceiptPayment;
  /** The payments of the receipt that its reader may see. */
  payments: ReceiptPayment[];
}

/** Splits a payment into the invoices that it covers, and what is a deposit or credit. */
function listPurposes(
  { amount, heldAmount, allocations }: ReceiptPayment,
  locale: Locale,
) {
  const labels = LABELS[locale];
  const credit = new Big(amount)
    .minus(heldAmount)
    .minus(sumEntries(allocations));
  return [
    ...allocations.map(allocation => ({
      label: `${labels.invoice} ${allocation.invoiceNumber}`,
      amount: new Big(allocation.amount),
    })),
    { label: labels.deposit, amount: new Big(heldAmount) },
    { label: labels.credit, amount: credit },
  ].filter(purpose => purpose.amount.gt(0));
}

export function buildReceiptPdfContent({
  clinic,
  locale,
  payment,
  payments,
}: ReceiptSource): PdfContent {
  const labels = LABELS[locale];
  const format = createPdfFormat(clinic, locale);
  const fields = [
    { label: labels.date, value: format.formatDate(payment.paidAt) },
    { label: labels.recordedBy, value: payment.recordedByName },
  ];
  return {
    locale,
    issuer: clinic,
    title: `${labels.receipt} ${payment.receiptNumber}`,
    sections: [
      // A deleted account has no name.
      { type: 'fields', fields: fields.filter(field => field.value) },
      {
        type: 'table',
        columns: [
          { title: labels.patient },
          { title: labels.purpose, width: 120 },
          { title: labels.method, width: 90 },
          { title: labels.amount, ...PDF_AMOUNT_COLUMN },
        ],
        rows: payments.flatMap(listedPayment =>
          listPurposes(listedPayment, locale).map(({ label, amount }) => [
            listedPayment.patientName ?? labels.deletedPatient,
            label,
            PAYMENT_METHOD_LABELS[locale][listedPayment.method],
            format.formatAmount(amount),
          ]),
        ),
      },
      {
        type: 'totals',
        totals: [
          {
            label: labels.total,
            value: format.formatMoney(sumEntries(payments)),
            isBold: true,
          },
        ],
      },
    ],
  };
}
