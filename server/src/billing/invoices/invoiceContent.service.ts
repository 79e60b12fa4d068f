import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import * as repository from './invoiceReferences.repository.js';
import type {
  Invoice,
  InvoiceContent,
  InvoiceLine,
} from './invoices.schemas.js';

export function parseContent(content: InvoiceContent, fractionDigits: number) {
  const lines = content.lines.map((line, index) => ({
    ...line,
    planItemId: line.planItemId ?? null,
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
export async function assertPlanItemsBillable(
  { db }: MemberContext,
  invoice: Pick<Invoice, 'id' | 'patientId'>,
  lines: InvoiceLine[],
): Promise<void> {
  const planItemIds = lines.flatMap(line => line.planItemId ?? []);
  if (planItemIds.length === 0) {
    return;
  }
  const unusedIds = new Set(
    await repository.lockBillablePlanItems(db, invoice.patientId, planItemIds),
  );
  for (const [index, { planItemId }] of lines.entries()) {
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
}
