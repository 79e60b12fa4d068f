import { clampAmount } from '../../shared/money.js';
import type { InstalmentSchedule } from '../instalments/instalments.schemas.js';
import { allocate, subtractPortions, sumEntries } from './allocate.js';
import {
  getLedgerInvoice,
  replaceInvoice,
  type Ledger,
  type LedgerInvoice,
} from './ledger.js';

/** A decrease of the lines first reduces the write-offs, latest first. */
export function changeInvoiceAmounts(
  ledger: Ledger,
  invoiceId: string,
  { subtotal, discount }: Pick<LedgerInvoice, 'subtotal' | 'discount'>,
): Ledger {
  const invoice = getLedgerInvoice(ledger, invoiceId);
  const { writeOffs } = invoice;
  const netAmount = subtotal.minus(discount);
  const lineReduction = clampAmount(
    invoice.subtotal.minus(subtotal),
    invoice.subtotal,
  );
  const netReduction = clampAmount(
    invoice.subtotal.minus(invoice.discount).minus(netAmount),
    lineReduction,
  );
  const writeOffTotal = clampAmount(
    sumEntries(writeOffs).minus(netReduction),
    netAmount,
  );
  const portions = allocate(
    sumEntries(writeOffs).minus(writeOffTotal),
    writeOffs.toReversed(),
    writeOff => writeOff.amount,
  );
  return replaceInvoice(ledger, {
    ...invoice,
    subtotal,
    discount,
    writeOffs: subtractPortions(writeOffs, portions),
  });
}

export function replaceSchedule(
  ledger: Ledger,
  invoiceId: string,
  instalments: InstalmentSchedule,
): Ledger {
  const invoice = getLedgerInvoice(ledger, invoiceId);
  // The reductions describe instalments that no longer exist.
  const writeOffs = invoice.writeOffs.map(writeOff => ({
    ...writeOff,
    instalmentReductions: [],
  }));
  return replaceInvoice(ledger, { ...invoice, instalments, writeOffs });
}

/** Removes the instalments. Without `keepsPayments`, settling the ledger turns the allocations into credit. */
export function markInvoiceVoid(
  ledger: Ledger,
  invoiceId: string,
  { keepsPayments }: Pick<LedgerInvoice, 'keepsPayments'>,
): Ledger {
  const invoice = getLedgerInvoice(ledger, invoiceId);
  return replaceSchedule(
    replaceInvoice(ledger, { ...invoice, isVoid: true, keepsPayments }),
    invoiceId,
    [],
  );
}
