import Big from 'big.js';
import type { InvoiceLine } from '../../services/api/generated';
import { readAmountOrZero, type CurrencyFormat } from '../../utils/money';

export interface InvoiceContentValues {
  lines: (Omit<InvoiceLine, 'qty' | 'dentistName'> & { qty: string })[];
  discount: string;
}

export function getLineValues({
  description = '',
  qty = 1,
  unitPrice = '',
  planItemId = null,
  dentistUserId = null,
}: Partial<InvoiceLine>) {
  return {
    description,
    qty: String(qty),
    unitPrice,
    planItemId,
    dentistUserId,
  };
}

export function getInvoiceContentBody({
  lines,
  discount,
}: InvoiceContentValues) {
  return {
    lines: lines.map(line => ({ ...line, qty: Number(line.qty) })),
    discount: discount || '0',
  };
}

/** The total shown while typing. The server calculates the one that is saved. */
export function calculateRunningTotal(
  { lines, discount }: InvoiceContentValues,
  currencyFormat: CurrencyFormat,
): Big {
  const subtotal = lines.reduce(
    (sum, line) =>
      sum.plus(
        readAmountOrZero(line.unitPrice, currencyFormat).times(
          parseInt(line.qty, 10) || 0,
        ),
      ),
    new Big(0),
  );
  return subtotal.minus(readAmountOrZero(discount, currencyFormat));
}
