import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import * as repository from './instalments.repository.js';
import type { InstalmentSchedule } from './instalments.schemas.js';
import {
  allocatePayments,
  fitScheduleToTotal,
  type DatedAmount,
} from './instalmentSchedule.js';

/** A locked invoice, read after the last change to its total and payments. */
interface ScheduledInvoice {
  id: string;
  total: string;
  payments: DatedAmount[];
  instalments: InstalmentSchedule;
}

/** An empty `input` removes the instalments; any other must sum to the invoice's total. */
export async function replaceInstalments(
  { db, organisation }: MemberContext,
  invoice: ScheduledInvoice,
  input: InstalmentSchedule,
): Promise<void> {
  const { fractionDigits } = organisation;
  const schedule = input
    .map(({ dueDate, amount }, index) => ({
      dueDate,
      amount: parseAmountField(
        `instalments.${index}.amount`,
        amount,
        fractionDigits,
      ),
    }))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const sum = sumAmounts(schedule.map(instalment => instalment.amount));
  if (schedule.length > 0 && !sum.eq(invoice.total)) {
    throw new InvalidFieldError(
      'instalments',
      'instalment_sum_mismatch',
      `instalments must sum to ${invoice.total}, received ${sum.toFixed(fractionDigits)}`,
      { sum: sum.toFixed(fractionDigits), total: invoice.total },
    );
  }
  await repository.saveInstalments(
    db,
    organisation.id,
    invoice.id,
    allocatePayments(schedule, invoice.payments, fractionDigits),
  );
}

/** Brings the existing instalments in line with the invoice's total and payments. */
export function adjustInstalments(
  context: MemberContext,
  invoice: ScheduledInvoice,
): Promise<void> {
  return replaceInstalments(
    context,
    invoice,
    fitScheduleToTotal(
      invoice.instalments,
      invoice.total,
      context.organisation.fractionDigits,
    ),
  );
}
