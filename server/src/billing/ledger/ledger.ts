// A ledger is all the invoices and payments of one patient. The pure functions of this
// directory each return a changed copy, and ledger.service.ts saves the difference.
import Big from 'big.js';
import { requireFound } from '../../http/errors.js';
import type { InstalmentSchedule } from '../instalments/instalments.schemas.js';
import type { PaymentMethod } from './paymentMethod.schemas.js';

/** The dated part of a payment that covers an invoice. It is negative for a refund or a release. */
export interface Allocation {
  invoiceId: string;
  amount: Big;
  allocatedAt: string;
}

export interface LedgerPayment {
  id: string;
  /** The invoice on which it was recorded, if any. */
  invoiceId: string | null;
  /** Negative for a refund. */
  amount: Big;
  /** The part of a deposit that has not been applied. Negative on a refund of a deposit. */
  heldAmount: Big;
  allocations: Allocation[];
  method: PaymentMethod;
  paidAt: string;
  isDeposit: boolean;
  note: string;
  reason: string | null;
  stillOwed: boolean;
  receiptNumber: number | null;
  recordedAt: string;
  version: number;
}

export interface LedgerWriteOff {
  id: string;
  refundId: string | null;
  amount: Big;
  reason: string;
  writtenOffAt: string;
  /** The amount that the write-off subtracted from each instalment. Deleting the write-off restores these amounts. */
  instalmentReductions: InstalmentSchedule;
  version: number;
}

export interface LedgerInvoice {
  id: string;
  /** Null for a draft. */
  issue: { number: number; instant: string; date: string } | null;
  isVoid: boolean;
  /** The invoice is void, and its payments stay allocated to it instead of becoming credit. */
  keepsPayments: boolean;
  subtotal: Big;
  discount: Big;
  writeOffs: LedgerWriteOff[];
  instalments: InstalmentSchedule;
}

export interface Ledger {
  /** Null for the ledger that holds the void invoices of a clinic's deleted patients. */
  patientId: string | null;
  /** The version of the patient's account. */
  version: number;
  fractionDigits: number;
  /** In order of issue. */
  invoices: LedgerInvoice[];
  payments: LedgerPayment[];
  /** No new allocation is dated before this instant. */
  minAllocatedAt?: string;
}

export function replaceInvoice(ledger: Ledger, invoice: LedgerInvoice): Ledger {
  return {
    ...ledger,
    invoices: ledger.invoices.map(other =>
      other.id === invoice.id ? invoice : other,
    ),
  };
}

export function replacePayment(ledger: Ledger, payment: LedgerPayment): Ledger {
  return {
    ...ledger,
    payments: ledger.payments.map(other =>
      other.id === payment.id ? payment : other,
    ),
  };
}

export function getLedgerInvoice(
  { invoices }: Ledger,
  id: string,
): LedgerInvoice {
  return requireFound(
    invoices.find(invoice => invoice.id === id),
    'invoice',
  );
}

export function getLedgerPayment(
  { payments }: Ledger,
  id: string,
): LedgerPayment {
  return requireFound(
    payments.find(payment => payment.id === id),
    'payment',
  );
}

export function addAllocation(
  ledger: Ledger,
  paymentId: string,
  allocation: Allocation,
): Ledger {
  const payment = getLedgerPayment(ledger, paymentId);
  return replacePayment(ledger, {
    ...payment,
    allocations: [...payment.allocations, allocation],
  });
}

/** Compares instants in the API's format, which sort as text. */
export function getLatestInstant(
  first: string,
  ...others: (string | undefined)[]
): string {
  return others.reduce<string>(
    (latest, instant) => (instant && instant > latest ? instant : latest),
    first,
  );
}
