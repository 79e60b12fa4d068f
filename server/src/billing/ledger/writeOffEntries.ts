import Big from 'big.js';
import { addToSchedule } from '../instalments/instalmentSchedule.js';
import { allocate, subtractPortions } from './allocate.js';
import {
  getLedgerInvoice,
  replaceInvoice,
  type Ledger,
  type LedgerInvoice,
  type LedgerWriteOff,
} from './ledger.js';
import { groupAllocations, listInstalmentValues } from './ledgerFigures.js';

type NewWriteOff = Omit<LedgerWriteOff, 'instalmentReductions'>;

/** Returns the instalments of an invoice as entries, each with what has been paid of it. */
function listInstalmentEntries(ledger: Ledger, invoice: LedgerInvoice) {
  const allocations = groupAllocations(ledger).get(invoice.id) ?? [];
  return listInstalmentValues(invoice, allocations, ledger.fractionDigits).map(
    ({ dueDate, amount, amountDue }) => ({
      dueDate,
      amount: new Big(amount),
      paidAmount: new Big(amount).minus(amountDue),
    }),
  );
}

/**
 * A refund's write-off reduces the instalments that the refund reverses, so add it
 * before the refund's allocation. Any other write-off reduces the last instalments.
 */
export function addWriteOff(
  ledger: Ledger,
  invoiceId: string,
  writeOff: NewWriteOff,
): Ledger {
  const { fractionDigits } = ledger;
  const invoice = getLedgerInvoice(ledger, invoiceId);
  const entries = listInstalmentEntries(ledger, invoice);
  const portions = allocate(writeOff.amount, entries.toReversed(), entry =>
    writeOff.refundId ? entry.paidAmount : entry.amount,
  );
  const instalmentReductions = portions.map(({ item, amount }) => ({
    dueDate: item.dueDate,
    amount: amount.toFixed(fractionDigits),
  }));
  return replaceInvoice(ledger, {
    ...invoice,
    writeOffs: [...invoice.writeOffs, { ...writeOff, instalmentReductions }],
    instalments: subtractPortions(entries, portions).map(
      ({ dueDate, amount }) => ({
        dueDate,
        amount: amount.toFixed(fractionDigits),
      }),
    ),
  });
}

export function removeWriteOff(
  ledger: Ledger,
  invoiceId: string,
  writeOffId: string,
): Ledger {
  const invoice = getLedgerInvoice(ledger, invoiceId);
  const removed = invoice.writeOffs.find(
    writeOff => writeOff.id === writeOffId,
  );
  return replaceInvoice(ledger, {
    ...invoice,
    writeOffs: invoice.writeOffs.filter(writeOff => writeOff !== removed),
    instalments: addToSchedule(
      invoice.instalments,
      removed?.instalmentReductions ?? [],
      ledger.fractionDigits,
    ),
  });
}
