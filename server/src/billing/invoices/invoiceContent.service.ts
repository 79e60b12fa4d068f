import Big from 'big.js';
import { lockTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import * as repository from './invoiceReferences.repository.js';
import { replaceLines } from './invoices.repository.js';
import type {
  Invoice,
  InvoiceContent,
  InvoiceDetail,
  InvoiceLine,
} from './invoices.schemas.js';

type NewInvoiceLine = InvoiceLine & { planItemVersion?: number };

// Versions start at 1, so every `planItemVersion` of a cancelled or deleted item is stale.
const UNBILLABLE_ITEM = { version: 0 };

export function parseContent(content: InvoiceContent, fractionDigits: number) {
  const lines = content.lines.map((line, index) => ({
    ...line,
    planItemId: line.planItemId ?? null,
    dentistUserId: line.dentistUserId ?? null,
    unitPrice: parseAmountField(
      `lines.${index}.unitPrice`,
      line.unitPrice,
      fractionDigits,
    ),
  }));
  const subtotal = sumAmounts(
    lines.map(line => new Big(line.unitPrice).times(line.qty)),
  ).toFixed(fractionDigits);
  const discount = parseAmountField(
    'discount',
    content.discount ?? '0',
    fractionDigits,
  );
  if (new Big(discount).gt(subtotal)) {
    throw new InvalidFieldError(
      'discount',
      'exceeds_subtotal',
      `discount must not exceed ${subtotal}, received ${discount}`,
    );
  }
  return { lines, subtotal, discount };
}

/** Locks the plan items that `lines` refer to, and throws unless each may be billed on `invoice`. */
async function lockBilledPlanItems(
  { db }: MemberContext,
  invoice: Pick<Invoice, 'id' | 'patientId'>,
  lines: NewInvoiceLine[],
): Promise<repository.BilledPlanItem[]> {
  const planItemIds = lines.flatMap(line => line.planItemId ?? []);
  if (planItemIds.length === 0) {
    return [];
  }
  const items = await repository.lockBillablePlanItems(
    db,
    invoice.patientId,
    planItemIds,
  );
  const unusedIds = new Set(items.map(item => item.id));
  for (const [index, { planItemId, planItemVersion }] of lines.entries()) {
    assertCurrentVersion(
      items.find(item => item.id === planItemId) ?? UNBILLABLE_ITEM,
      planItemVersion,
    );
    if (planItemId && !unusedIds.delete(planItemId)) {
      throw new InvalidFieldError(
        `lines.${index}.planItemId`,
        'plan_item_not_billable',
        `planItemId must be an item of the patient that is neither cancelled nor on another line, received ${planItemId}`,
      );
    }
  }
  if (
    await repository.isAnyPlanItemOnOtherInvoice(db, invoice.id, planItemIds)
  ) {
    throw new ConflictError(
      'plan_item_already_invoiced',
      'a plan item is already on an invoice that is not void',
    );
  }
  return items;
}

/** The invoice's dentist, who saw the patient, takes precedence over the dentist of a planned item. */
function getInheritedDentistId(
  item: repository.BilledPlanItem | undefined,
  invoiceDentistId: string | null,
): string | null {
  return item && (item.status === 'done' || !invoiceDentistId)
    ? item.dentistUserId
    : null;
}

/** Replaces the lines of `invoice`. A dentist whom the invoice or a plan item already names is accepted even after leaving the clinic. */
export async function saveInvoiceLines(
  context: MemberContext,
  invoice: Pick<InvoiceDetail, 'id' | 'patientId' | 'dentistUserId' | 'lines'>,
  lines: NewInvoiceLine[],
): Promise<void> {
  const items = await lockBilledPlanItems(context, invoice, lines);
  const namedDentistIds = [invoice, ...invoice.lines, ...items].map(
    record => record.dentistUserId,
  );
  for (const [index, { dentistUserId }] of lines.entries()) {
    if (
      dentistUserId &&
      !namedDentistIds.includes(dentistUserId) &&
      !(await lockTreatingDentist(context, dentistUserId))
    ) {
      throw new InvalidFieldError(
        `lines.${index}.dentistUserId`,
        'not_a_dentist',
        'dentistUserId must be a member who treats patients',
      );
    }
  }
  const attributedLines = lines.map(line => ({
    ...line,
    dentistUserId:
      line.dentistUserId ??
      getInheritedDentistId(
        items.find(item => item.id === line.planItemId),
        invoice.dentistUserId,
      ),
  }));
  await replaceLines(
    context.db,
    context.organisation.id,
    invoice.id,
    attributedLines,
  );
}
