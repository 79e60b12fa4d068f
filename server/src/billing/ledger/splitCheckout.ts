import Big from 'big.js';
import {
  allocate,
  subtractPortions,
  sumEntries,
  type Portion,
} from './allocate.js';
import type { Due } from './ledgerFigures.js';
import type { PaymentTarget } from './paymentEntries.js';
import type { PaymentMethod } from './paymentMethod.schemas.js';

export interface PatientDue extends Due {
  patientId: string;
}

export interface MethodAmount {
  method: PaymentMethod;
  amount: Big;
}

/** One patient's part of what was paid by one method. */
export interface CheckoutShare extends MethodAmount {
  patientId: string;
  targets: PaymentTarget[];
}

export interface CheckoutAmounts {
  /** The patient who is checking out. */
  patientId: string;
  dues: PatientDue[];
  depositAmount: Big;
  payments: MethodAmount[];
}

function listTargets(portions: Portion<PatientDue>[]): PaymentTarget[] {
  return portions.map(({ item, amount }) => ({
    invoiceId: item.invoiceId,
    amount,
  }));
}

/**
 * Covers `dues`, earliest first: with the deposit, which covers only its own patient's,
 * and then with each payment. An excess belongs to the patient who is checking out.
 */
export function splitCheckout({
  patientId,
  dues,
  depositAmount,
  payments,
}: CheckoutAmounts): {
  depositTargets: PaymentTarget[];
  shares: CheckoutShare[];
} {
  let openDues = dues.toSorted(
    (first, second) =>
      first.dueDate.localeCompare(second.dueDate) ||
      first.invoiceNumber - second.invoiceNumber,
  );
  const depositPortions = allocate(depositAmount, openDues, due =>
    due.patientId === patientId ? due.amount : 0,
  );
  openDues = subtractPortions(openDues, depositPortions);

  const patientIds = new Set([patientId, ...dues.map(due => due.patientId)]);
  const shares: CheckoutShare[] = [];
  for (const { method, amount } of payments) {
    const portions = allocate(amount, openDues, due => due.amount);
    const excess = amount.minus(sumEntries(portions));
    openDues = subtractPortions(openDues, portions);
    for (const id of patientIds) {
      const targets = listTargets(
        portions.filter(({ item }) => item.patientId === id),
      );
      shares.push({
        patientId: id,
        method,
        amount: sumEntries(targets).plus(id === patientId ? excess : 0),
        targets,
      });
    }
  }
  return {
    depositTargets: listTargets(depositPortions),
    shares: shares.filter(share => share.amount.gt(0)),
  };
}
