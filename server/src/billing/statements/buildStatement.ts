import Big from 'big.js';
import { allocate } from '../ledger/allocate.js';
import {
  getLedgerInvoice,
  type Ledger,
  type LedgerInvoice,
  type LedgerPayment,
} from '../ledger/ledger.js';
import { getPaidTotal } from '../ledger/ledgerFigures.js';
import {
  statementEntryTypeSchema,
  type StatementEntry,
  type StatementEntryType,
} from './statements.schemas.js';

interface Movement {
  id: string;
  type: StatementEntryType;
  occurredAt: string;
  amount: Big;
  note?: string;
  invoice?: LedgerInvoice;
  payment?: LedgerPayment;
}

/** A void invoice appears only as the money that it keeps, without its lines, which may have been another patient's. */
function listInvoiceMovements(
  ledger: Ledger,
  invoice: LedgerInvoice,
): Movement[] {
  if (!invoice.issue) {
    return [];
  }
  const issue = { id: invoice.id, occurredAt: invoice.issue.instant, invoice };
  if (invoice.isVoid) {
    return [
      {
        ...issue,
        type: 'kept_on_void',
        amount: getPaidTotal(ledger, invoice.id),
      },
    ];
  }
  return [
    {
      ...issue,
      type: 'invoice',
      amount: invoice.subtotal.minus(invoice.discount),
    },
    ...invoice.writeOffs.map(
      ({ id, writtenOffAt, amount, reason }): Movement => ({
        id,
        type: 'write_off',
        occurredAt: writtenOffAt,
        amount: amount.neg(),
        note: reason,
        invoice,
      }),
    ),
  ];
}

function listDepositApplications(
  ledger: Ledger,
  deposit: LedgerPayment,
): Movement[] {
  const appliedAmount = deposit.amount.minus(deposit.heldAmount);
  return allocate(
    appliedAmount,
    deposit.allocations,
    allocation => allocation.amount,
  ).map(({ item, amount }, index) => ({
    id: `${deposit.id}:${index}`,
    type: 'deposit_applied',
    occurredAt: item.allocatedAt,
    amount: amount.neg(),
    invoice: getLedgerInvoice(ledger, item.invoiceId),
  }));
}

function listPaymentMovements(
  ledger: Ledger,
  payment: LedgerPayment,
): Movement[] {
  const { id, amount, heldAmount } = payment;
  const fields = {
    id,
    occurredAt: payment.paidAt,
    note: payment.reason ?? payment.note,
    payment,
  };
  if (amount.lt(0)) {
    return [
      { ...fields, type: 'refund', amount: heldAmount.minus(amount) },
      { ...fields, type: 'deposit_refund', amount: heldAmount },
    ];
  }
  return payment.isDeposit
    ? [
        { ...fields, type: 'deposit', amount },
        ...listDepositApplications(ledger, payment),
      ]
    : [{ ...fields, type: 'payment', amount: amount.neg() }];
}

function compareMovements(first: Movement, second: Movement): number {
  const types = statementEntryTypeSchema.options;
  return (
    first.occurredAt.localeCompare(second.occurredAt) ||
    types.indexOf(first.type) - types.indexOf(second.type)
  );
}

/** Returns the entries earliest first. The last balance is the account's amount due less its credit. */
export function buildStatement(
  ledger: Ledger,
  descriptionsByInvoiceId: Map<string, string>,
): StatementEntry[] {
  const movements = [
    ...ledger.invoices.flatMap(invoice =>
      listInvoiceMovements(ledger, invoice),
    ),
    ...ledger.payments.flatMap(payment =>
      listPaymentMovements(ledger, payment),
    ),
  ]
    .filter(({ type, amount }) => type === 'invoice' || !amount.eq(0))
    .sort(compareMovements);

  let balance = new Big(0);
  return movements.map(
    ({ id, type, occurredAt, amount, note = '', invoice, payment }) => {
      const changesBalance = type !== 'deposit' && type !== 'deposit_refund';
      balance = changesBalance ? balance.plus(amount) : balance;
      return {
        id: `${type}:${id}`,
        type,
        occurredAt,
        amount: amount.toFixed(ledger.fractionDigits),
        balance: changesBalance ? balance.toFixed(ledger.fractionDigits) : null,
        description:
          type === 'invoice' ? (descriptionsByInvoiceId.get(id) ?? '') : '',
        note,
        invoiceId: invoice?.id ?? null,
        invoiceNumber: invoice?.issue?.number.toString() ?? null,
        paymentId: payment?.id ?? null,
        method: payment?.method ?? null,
        receiptNumber: payment?.receiptNumber ?? null,
      };
    },
  );
}
