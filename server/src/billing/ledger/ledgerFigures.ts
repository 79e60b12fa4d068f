import Big from 'big.js';
import { sumAmounts } from '../../shared/money.js';
import type { InstalmentValues } from '../instalments/instalments.schemas.js';
import {
  coverInstalments,
  fitScheduleToTotal,
} from '../instalments/instalmentSchedule.js';
import { allocate, subtractPortions, sumEntries } from './allocate.js';
import type {
  Allocation,
  Ledger,
  LedgerInvoice,
  LedgerPayment,
} from './ledger.js';

/** An unpaid instalment, or an unpaid invoice without instalments. */
export interface Due {
  invoiceId: string;
  invoiceNumber: number;
  instalmentNumber: number | null;
  dueDate: string;
  amount: Big;
}

/** The part of a payment that can still be allocated. */
export interface Fund {
  payment: LedgerPayment;
  amount: Big;
}

export function getInvoiceTotal({
  subtotal,
  discount,
  writeOffs,
}: LedgerInvoice): Big {
  return subtotal.minus(discount).minus(sumEntries(writeOffs));
}

/** Returns each invoice's allocations in chronological order, by invoice id. */
export function groupAllocations({
  payments,
}: Ledger): Map<string, Allocation[]> {
  const allocations = payments
    .flatMap(payment => payment.allocations)
    .sort(
      (first, second) =>
        first.allocatedAt.localeCompare(second.allocatedAt) ||
        second.amount.cmp(first.amount),
    );
  const groups = new Map<string, Allocation[]>();
  for (const allocation of allocations) {
    groups.set(allocation.invoiceId, [
      ...(groups.get(allocation.invoiceId) ?? []),
      allocation,
    ]);
  }
  return groups;
}

export function getAllocatedAmount(
  { allocations }: LedgerPayment,
  invoiceId: string,
): Big {
  return sumEntries(
    allocations.filter(allocation => allocation.invoiceId === invoiceId),
  );
}

export function getPaidTotal({ payments }: Ledger, invoiceId: string): Big {
  return sumAmounts(
    payments.map(payment => getAllocatedAmount(payment, invoiceId)),
  );
}

/** Returns the invoice's instalments, fitted to its total and covered by `allocations`. */
export function listInstalmentValues(
  invoice: LedgerInvoice,
  allocations: Allocation[],
  fractionDigits: number,
): InstalmentValues[] {
  const schedule = fitScheduleToTotal(
    invoice.instalments,
    getInvoiceTotal(invoice).toFixed(),
    fractionDigits,
  );
  return coverInstalments(schedule, allocations, fractionDigits);
}

/** Lists the amounts due, earliest due date and then oldest invoice first. */
export function listDues(ledger: Ledger): Due[] {
  const allocationsByInvoiceId = groupAllocations(ledger);
  return ledger.invoices
    .flatMap((invoice): Due | Due[] => {
      const { id: invoiceId, issue, isVoid } = invoice;
      if (!issue || isVoid) {
        return [];
      }
      const allocations = allocationsByInvoiceId.get(invoiceId) ?? [];
      if (invoice.instalments.length === 0) {
        return {
          invoiceId,
          invoiceNumber: issue.number,
          instalmentNumber: null,
          dueDate: issue.date,
          amount: getInvoiceTotal(invoice).minus(sumEntries(allocations)),
        };
      }
      return listInstalmentValues(
        invoice,
        allocations,
        ledger.fractionDigits,
      ).map(({ dueDate, amountDue }, index) => ({
        invoiceId,
        invoiceNumber: issue.number,
        instalmentNumber: index + 1,
        dueDate,
        amount: new Big(amountDue),
      }));
    })
    .filter(due => due.amount.gt(0))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

export function getAmountDue(ledger: Ledger, invoiceId: string): Big {
  return sumEntries(
    listDues(ledger).filter(due => due.invoiceId === invoiceId),
  );
}

function getUnallocatedAmount({
  amount,
  heldAmount,
  allocations,
}: LedgerPayment): Big {
  return amount.minus(heldAmount).minus(sumEntries(allocations));
}

export function getCredit({ payments }: Ledger): Big {
  return sumAmounts(payments.map(getUnallocatedAmount));
}

export function getDeposit({ payments }: Ledger): Big {
  return sumAmounts(payments.map(payment => payment.heldAmount));
}

export function sortByPaidAt(payments: LedgerPayment[]): LedgerPayment[] {
  return payments.toSorted((first, second) =>
    first.paidAt.localeCompare(second.paidAt),
  );
}

/** Lists the positive remainders, oldest first. The negative ones are refunds, which use up the oldest. */
function listFunds(
  { payments }: Ledger,
  getRemainder: (payment: LedgerPayment) => Big,
): Fund[] {
  const remainders = sortByPaidAt(payments).map(payment => ({
    payment,
    amount: getRemainder(payment),
  }));
  const funds = remainders.filter(remainder => remainder.amount.gt(0));
  const refundedAmount = sumEntries(funds).minus(sumEntries(remainders));
  return subtractPortions(
    funds,
    allocate(refundedAmount, funds, fund => fund.amount),
  );
}

export function listCreditFunds(ledger: Ledger): Fund[] {
  return listFunds(ledger, getUnallocatedAmount);
}

export function listDepositFunds(ledger: Ledger): Fund[] {
  return listFunds(ledger, payment => payment.heldAmount);
}
