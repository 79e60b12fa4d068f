// Converts a ledger to the rows that store it. A row that equals its previous value is not written.
import { sumEntries } from './allocate.js';
import type { Ledger } from './ledger.js';
import {
  getCredit,
  getDeposit,
  groupAllocations,
  listDues,
  listInstalmentValues,
} from './ledgerFigures.js';

export function listInvoiceRows(ledger: Ledger) {
  const { fractionDigits } = ledger;
  const allocationsByInvoiceId = groupAllocations(ledger);
  return ledger.invoices.map(invoice => {
    const allocations = allocationsByInvoiceId.get(invoice.id) ?? [];
    const instants = [
      ...allocations.map(allocation => allocation.allocatedAt),
      ...invoice.writeOffs.map(writeOff => writeOff.writtenOffAt),
    ];
    return {
      id: invoice.id,
      subtotal: invoice.subtotal.toFixed(fractionDigits),
      discount: invoice.discount.toFixed(fractionDigits),
      writeOffTotal: sumEntries(invoice.writeOffs).toFixed(fractionDigits),
      paidTotal: sumEntries(allocations).toFixed(fractionDigits),
      lastPaidAt: instants.sort().at(-1) ?? null,
      writeOffs: invoice.writeOffs.map(writeOff => ({
        ...writeOff,
        amount: writeOff.amount.toFixed(fractionDigits),
      })),
      instalments: listInstalmentValues(invoice, allocations, fractionDigits),
    };
  });
}

export function listPaymentRows({
  payments,
  patientId,
  fractionDigits,
}: Ledger) {
  return payments.map(payment => ({
    ...payment,
    patientId,
    amount: payment.amount.toFixed(fractionDigits),
    heldAmount: payment.heldAmount.toFixed(fractionDigits),
    allocations: payment.allocations.map(allocation => ({
      ...allocation,
      amount: allocation.amount.toFixed(fractionDigits),
    })),
  }));
}

export function buildAccountRow(ledger: Ledger) {
  const { fractionDigits } = ledger;
  const dues = listDues(ledger);
  return {
    amountDue: sumEntries(dues).toFixed(fractionDigits),
    credit: getCredit(ledger).toFixed(fractionDigits),
    deposit: getDeposit(ledger).toFixed(fractionDigits),
    earliestDueDate: dues[0]?.dueDate ?? null,
  };
}

export type InvoiceRow = ReturnType<typeof listInvoiceRows>[number];
export type PaymentRow = ReturnType<typeof listPaymentRows>[number];
export type AccountRow = ReturnType<typeof buildAccountRow>;
