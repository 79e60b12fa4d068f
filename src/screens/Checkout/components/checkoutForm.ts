import {
  getLineValues,
  type InvoiceContentValues,
} from '../../../components/Invoice/invoiceForm';
import { formatLineDescription } from '../../../components/Plan/planBilling';
import type {
  Checkout,
  CheckoutDue,
  PaymentMethod,
  SuggestedLine,
} from '../../../services/api/generated';

export type CheckoutLine = InvoiceContentValues['lines'][number] & {
  /** Identifies a line that was offered with a price, when a stale save is merged. */
  mergeKey: string | null;
  planItemVersion: number | null;
  isSelected: boolean;
  /** Shows the line's fields. */
  isExpanded: boolean;
  /** The same work is already on an invoice. */
  isInvoiced: boolean;
  /** The dentist who did the line's plan item. */
  performerName: string | null;
};

export interface CheckoutValues {
  /** What the user sees. As a form value, it changes only when a stale save is merged. */
  offer: Checkout;
  lines: CheckoutLine[];
  isFreeOfCharge: boolean;
  /** Empty until a discount is added. */
  discountType: '' | 'amount' | 'percent';
  discount: string;
  selectedDueKeys: string[];
  isDepositUsed: boolean;
  /** A blank amount means the remainder after the other method. */
  amount: string;
  method: PaymentMethod;
  secondAmount: string;
  /** Empty until a second method is added. */
  secondMethod: PaymentMethod | '';
  isPaidLater: boolean;
}

export const NEW_CHECKOUT_LINE: CheckoutLine = {
  ...getLineValues({}),
  mergeKey: null,
  planItemVersion: null,
  isSelected: true,
  isExpanded: true,
  isInvoiced: false,
  performerName: null,
};

export function getDueKey({
  invoiceId,
  instalmentNumber,
}: CheckoutDue): string {
  return `${invoiceId}:${instalmentNumber}`;
}

function getCheckoutLine({
  planItemId,
  planItemVersion,
  price,
  isSelected,
  isInvoiced,
  performerName,
  ...work
}: SuggestedLine): CheckoutLine {
  return {
    ...getLineValues({
      planItemId,
      description: formatLineDescription(work),
      unitPrice: price ?? '',
    }),
    mergeKey: planItemId ?? (price === null ? null : 'reason'),
    planItemVersion,
    isSelected,
    isExpanded: price === null,
    isInvoiced,
    performerName,
  };
}

export function getCheckoutValues(offer: Checkout): CheckoutValues {
  return {
    offer,
    lines: offer.suggestedLines.map(getCheckoutLine),
    isFreeOfCharge: false,
    discountType: '',
    discount: '',
    selectedDueKeys: offer.dues.filter(due => due.isSelected).map(getDueKey),
    isDepositUsed: false,
    amount: '',
    method: 'cash',
    secondAmount: '',
    secondMethod: '',
    isPaidLater: false,
  };
}

export function hasWorkToBill({ appointment }: Checkout): boolean {
  return appointment?.invoiceId === null;
}

/** Free plan items are invoiced with a full discount, so that a later checkout does not offer them again. */
export function listBilledLines({
  offer,
  lines,
  isFreeOfCharge,
}: CheckoutValues): CheckoutLine[] {
  return hasWorkToBill(offer)
    ? lines.filter(
        line =>
          line.isSelected && (!isFreeOfCharge || line.planItemId !== null),
      )
    : [];
}

export function listSelectedDues({
  offer,
  selectedDueKeys,
}: CheckoutValues): CheckoutDue[] {
  return offer.dues.filter(due => selectedDueKeys.includes(getDueKey(due)));
}
