import Big from 'big.js';
import { calculateRunningTotal } from '../../../components/Invoice/invoiceForm';
import type { CreateCheckoutApiArg } from '../../../services/api/generated';
import {
  getLesserAmount,
  getRemainder,
  PERCENT_FORMAT,
  readAmountOrZero,
  sumAmounts,
  type CurrencyFormat,
} from '../../../utils/money';
import {
  listBilledLines,
  listSelectedDues,
  type CheckoutValues,
} from './checkoutForm';

// The figures shown while the user types, and the request that they lead to. The server allocates the money.

export interface CheckoutTotals {
  discount: Big;
  usedCredit: Big;
  /** The part of the deposit that the patient's own selection can take. */
  usableDeposit: Big;
  amountToPay: Big;
  firstAmount: Big;
  secondAmount: Big;
  paidAmount: Big;
  /** The patient's own dues that are not selected. An excess covers them before it becomes credit. */
  unselectedAmount: Big;
}

function calculateDiscount(
  { isFreeOfCharge, discountType, discount }: CheckoutValues,
  subtotal: Big,
  currencyFormat: CurrencyFormat,
): Big {
  if (isFreeOfCharge) {
    return subtotal;
  }
  const amount =
    discountType === 'percent'
      ? subtotal
          .times(readAmountOrZero(discount, PERCENT_FORMAT))
          .div(100)
          .round(currencyFormat.fractionDigits, Big.roundHalfUp)
      : readAmountOrZero(discount, currencyFormat);
  return getLesserAmount(amount, subtotal);
}

function splitBetweenMethods(
  values: CheckoutValues,
  amountToPay: Big,
  currencyFormat: CurrencyFormat,
) {
  const typedSecondAmount = readAmountOrZero(
    values.secondAmount,
    currencyFormat,
  );
  const firstAmount = values.amount
    ? readAmountOrZero(values.amount, currencyFormat)
    : getRemainder(amountToPay, typedSecondAmount);
  const secondAmount =
    values.secondMethod && !values.secondAmount
      ? getRemainder(amountToPay, firstAmount)
      : typedSecondAmount;
  return {
    firstAmount,
    secondAmount,
    paidAmount: firstAmount.plus(secondAmount),
  };
}

export function calculateCheckoutTotals(
  values: CheckoutValues,
  currencyFormat: CurrencyFormat,
): CheckoutTotals {
  const { account } = values.offer;
  const subtotal = calculateRunningTotal(
    { lines: listBilledLines(values), discount: '' },
    currencyFormat,
  );
  const discount = calculateDiscount(values, subtotal, currencyFormat);
  const usedCredit = getLesserAmount(account.credit, subtotal.minus(discount));
  const workAmount = subtotal.minus(discount).minus(usedCredit);

  const dues = listSelectedDues(values);
  const ownDueAmount = sumAmounts(
    dues
      .filter(due => due.patientId === account.patientId)
      .map(due => due.amount),
  );
  const usableDeposit = getLesserAmount(
    account.deposit,
    workAmount.plus(ownDueAmount),
  );
  const amountToPay = sumAmounts([
    workAmount,
    ...dues.map(due => due.amount),
  ]).minus(values.isDepositUsed ? usableDeposit : 0);
  return {
    discount,
    usedCredit,
    usableDeposit,
    amountToPay,
    ...splitBetweenMethods(values, amountToPay, currencyFormat),
    unselectedAmount: getRemainder(account.amountDue, ownDueAmount),
  };
}

/** Pay later records no payment, so it is not offered beside a typed amount. */
export function canPayLater(
  values: CheckoutValues,
  { amountToPay }: CheckoutTotals,
): boolean {
  const hasCharge =
    amountToPay.gt(0) ||
    listBilledLines(values).some(line => line.unitPrice === '');
  return (
    values.offer.appointment !== null &&
    hasCharge &&
    !values.amount &&
    !values.secondAmount
  );
}

/** `isPaidLater` stays set when Pay later fails and its button is then removed. */
export function isPaymentDeferred(
  values: CheckoutValues,
  totals: CheckoutTotals,
): boolean {
  return values.isPaidLater && canPayLater(values, totals);
}

function getInvoiceFields(
  values: CheckoutValues,
): CreateCheckoutApiArg['body'] {
  const lines = listBilledLines(values).map(
    ({ description, qty, unitPrice, planItemId, planItemVersion }) => ({
      description,
      qty: Number(qty),
      unitPrice,
      planItemId,
      planItemVersion: planItemVersion ?? undefined,
    }),
  );
  const discount = values.discount || undefined;
  if (lines.length === 0) {
    return {};
  }
  if (values.isFreeOfCharge) {
    return { lines, discountPercent: '100' };
  }
  return values.discountType === 'percent'
    ? { lines, discountPercent: discount }
    : { lines, discount };
}

export function getCheckoutBody(
  values: CheckoutValues,
  totals: CheckoutTotals,
): CreateCheckoutApiArg['body'] {
  const { account, appointment } = values.offer;
  const dues = listSelectedDues(values);
  const familyVersions = new Map(
    dues
      .filter(due => due.patientId !== account.patientId)
      .map(due => [due.patientId, due.accountVersion]),
  );
  const payments = [
    { method: values.method, amount: totals.firstAmount },
    ...(values.secondMethod
      ? [{ method: values.secondMethod, amount: totals.secondAmount }]
      : []),
  ];
  return {
    ...getInvoiceFields(values),
    version: account.version,
    appointmentId: appointment?.id,
    dues: dues.map(({ invoiceId, instalmentNumber }) => ({
      invoiceId,
      instalmentNumber,
    })),
    familyAccounts: Array.from(familyVersions, ([patientId, version]) => ({
      patientId,
      version,
    })),
    depositAmount: values.isDepositUsed
      ? totals.usableDeposit.toFixed()
      : undefined,
    payments: (isPaymentDeferred(values, totals) ? [] : payments)
      .filter(({ amount }) => amount.gt(0))
      .map(({ method, amount }) => ({ method, amount: amount.toFixed() })),
  };
}
