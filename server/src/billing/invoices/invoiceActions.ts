import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import {
  invoiceActionSchema,
  type InvoiceAction,
  type InvoiceStatus,
  type StoredInvoice,
} from './invoices.schemas.js';

interface ActionRule {
  statuses: InvoiceStatus[];
  isForOwners?: boolean;
  /** Whether the action applies to the invoice's current amounts. */
  isApplicable?(invoice: StoredInvoice): boolean;
}

const ISSUED_STATUSES: InvoiceStatus[] = ['issued', 'partly_paid', 'paid'];

function isPositive(amount: string): boolean {
  return new Big(amount).gt(0);
}

const ACTION_RULES: Record<InvoiceAction, ActionRule> = {
  edit: { statuses: ['draft', ...ISSUED_STATUSES] },
  issue: { statuses: ['draft'] },
  delete: { statuses: ['draft'] },
  pay: {
    statuses: ISSUED_STATUSES,
    isApplicable: ({ amountDue }) => isPositive(amountDue),
  },
  applyDeposit: {
    statuses: ISSUED_STATUSES,
    isApplicable: ({ amountDue, patientDeposit }) =>
      isPositive(amountDue) && isPositive(patientDeposit),
  },
  refund: {
    statuses: [...ISSUED_STATUSES, 'void'],
    isForOwners: true,
    isApplicable: ({ paidTotal }) => isPositive(paidTotal),
  },
  correctPayment: {
    statuses: [...ISSUED_STATUSES, 'void'],
    isApplicable: ({ payments }) => payments.length > 0,
  },
  writeOff: {
    statuses: ISSUED_STATUSES,
    isForOwners: true,
    isApplicable: ({ amountDue }) => isPositive(amountDue),
  },
  correctWriteOff: {
    statuses: ISSUED_STATUSES,
    isForOwners: true,
    isApplicable: ({ writeOffs }) =>
      writeOffs.some(writeOff => !writeOff.refundId),
  },
  void: { statuses: ISSUED_STATUSES },
  voidAndRefund: {
    statuses: ISSUED_STATUSES,
    isForOwners: true,
    isApplicable: ({ paidTotal }) => isPositive(paidTotal),
  },
};

export function listInvoiceActions(
  { role, organisation }: MemberContext,
  invoice: StoredInvoice,
): InvoiceAction[] {
  const isOwner = hasPermission(
    role,
    organisation.type,
    'organisation.administer',
  );
  return invoiceActionSchema.options.filter(action => {
    const rule = ACTION_RULES[action];
    return (
      rule.statuses.includes(invoice.status) &&
      (isOwner || !rule.isForOwners) &&
      (rule.isApplicable?.(invoice) ?? true)
    );
  });
}

/** Throws a 409 unless the invoice's status allows `action`. */
export function assertInvoiceStatusAllows(
  { status }: StoredInvoice,
  action: InvoiceAction,
): void {
  if (!ACTION_RULES[action].statuses.includes(status)) {
    throw new ConflictError(
      'illegal_transition',
      `the action ${action} is not allowed on an invoice whose status is ${status}`,
    );
  }
}
