import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { clampAmount } from '../../shared/money.js';
import type { InvoiceDetail } from '../invoices/invoices.schemas.js';
import {
  getInvoice,
  lockInvoiceForAction,
} from '../invoices/invoices.service.js';
import { saveLedger } from '../ledger/ledger.service.js';
import { getAmountDue, getDeposit } from '../ledger/ledgerFigures.js';
import { parseAmountWithinDue } from '../ledger/ledgerRules.js';
import { applyDeposit } from '../ledger/paymentEntries.js';
import type { DepositApplication } from './payments.schemas.js';

export async function applyDepositToInvoice(
  context: MemberContext,
  invoiceId: string,
  input: DepositApplication,
): Promise<InvoiceDetail> {
  const { ledger } = await lockInvoiceForAction(
    context,
    invoiceId,
    'applyDeposit',
    input.version,
  );
  const deposit = getDeposit(ledger);
  const amount = input.amount
    ? parseAmountWithinDue('amount', input.amount, ledger, invoiceId)
    : clampAmount(deposit, getAmountDue(ledger, invoiceId));
  if (amount.gt(deposit)) {
    throw new InvalidFieldError(
      'amount',
      'exceeds_deposit',
      `amount must not exceed the deposit of ${deposit.toFixed()}, received ${input.amount}`,
    );
  }
  if (amount.eq(0)) {
    throw new ConflictError(
      'illegal_transition',
      'the patient has no deposit, or the invoice has no amount due',
    );
  }
  await saveLedger(
    context,
    ledger,
    applyDeposit(ledger, invoiceId, amount, context.now.toISOString()),
  );
  return getInvoice(context, invoiceId);
}
