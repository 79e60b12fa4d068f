import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  ConflictError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { recordInvoiceAuditEntry } from '../invoices/invoiceAudit.service.js';
import type { WriteOff } from '../invoices/invoices.schemas.js';
import {
  getInvoice,
  lockInvoiceForAction,
} from '../invoices/invoices.service.js';
import { saveLedger } from '../ledger/ledger.service.js';
import { parseAmountWithinDue } from '../ledger/ledgerRules.js';
import { addWriteOff, removeWriteOff } from '../ledger/writeOffEntries.js';
import type {
  NewWriteOff,
  WriteOffChanges,
  WriteOffParams,
} from './writeOffs.schemas.js';

const MAX_WRITE_OFF_COUNT = 300;

async function getWriteOff(
  context: MemberContext,
  { id, writeOffId }: WriteOffParams,
): Promise<WriteOff> {
  const { writeOffs } = await getInvoice(context, id);
  return requireFound(
    writeOffs.find(writeOff => writeOff.id === writeOffId),
    'write-off',
  );
}

async function lockWriteOff(context: MemberContext, params: WriteOffParams) {
  const { invoice, ledger } = await lockInvoiceForAction(
    context,
    params.id,
    'correctWriteOff',
  );
  const writeOff = await getWriteOff(context, params);
  if (writeOff.refundId) {
    throw new ConflictError(
      'illegal_transition',
      `the write-off changes only with refund ${writeOff.refundId}`,
    );
  }
  return { invoice, ledger, writeOff };
}

export async function createWriteOff(
  context: MemberContext,
  invoiceId: string,
  input: NewWriteOff,
): Promise<WriteOff> {
  const { invoice, ledger } = await lockInvoiceForAction(
    context,
    invoiceId,
    'writeOff',
    input.version,
  );
  const id = randomUUID();
  const amount = parseAmountWithinDue(
    'amount',
    input.amount,
    ledger,
    invoiceId,
  );
  assertBelowLimit(invoice.writeOffs.length, MAX_WRITE_OFF_COUNT, 'write-offs');
  await saveLedger(
    context,
    ledger,
    addWriteOff(ledger, invoiceId, {
      id,
      refundId: null,
      amount,
      reason: input.reason,
      writtenOffAt: context.now.toISOString(),
      version: 1,
    }),
  );
  const writeOff = await getWriteOff(context, {
    id: invoiceId,
    writeOffId: id,
  });
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'debt_written_off',
    newAmount: writeOff.amount,
  });
  return writeOff;
}

export async function updateWriteOff(
  context: MemberContext,
  params: WriteOffParams,
  changes: WriteOffChanges,
): Promise<WriteOff> {
  const {
    invoice,
    ledger,
    writeOff: previous,
  } = await lockWriteOff(context, params);
  assertCurrentVersion(previous, changes.version);
  const values = { ...previous, ...changes, version: previous.version + 1 };
  const restoredLedger = removeWriteOff(ledger, invoice.id, previous.id);
  const amount = parseAmountWithinDue(
    'amount',
    values.amount,
    restoredLedger,
    invoice.id,
  );
  await saveLedger(
    context,
    ledger,
    addWriteOff(restoredLedger, invoice.id, { ...values, amount }),
  );
  const writeOff = await getWriteOff(context, params);
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'write_off_corrected',
    oldAmount: previous.amount,
    newAmount: writeOff.amount,
  });
  return writeOff;
}

export async function deleteWriteOff(
  context: MemberContext,
  params: WriteOffParams,
): Promise<void> {
  const { invoice, ledger, writeOff } = await lockWriteOff(context, params);
  await saveLedger(
    context,
    ledger,
    removeWriteOff(ledger, invoice.id, writeOff.id),
  );
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'write_off_deleted',
    oldAmount: writeOff.amount,
  });
}
