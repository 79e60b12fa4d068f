import {
  deleteSourcedExpense,
  saveSourcedExpense,
} from '../../billing/index.js';
import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import { assertDateNotInFuture } from '../../shared/pastDate.js';
import {
  assertCommissionDentist,
  notifyCommissionDentist,
} from './commissionDentists.service.js';
import * as repository from './payouts.repository.js';
import type {
  NewPayout,
  Payout,
  PayoutChanges,
  PayoutParams,
} from './payouts.schemas.js';

function parsePayout(
  { now, organisation }: MemberContext,
  { amount, date }: NewPayout,
): NewPayout {
  assertDateNotInFuture('date', date, now, organisation.timeZone);
  return {
    amount: parseAmountField('amount', amount, organisation.fractionDigits),
    date,
  };
}

async function lockPayout(
  { db, organisation }: MemberContext,
  params: PayoutParams,
): Promise<Payout> {
  return requireFound(
    await repository.lockPayout(db, organisation.id, params),
    'payout',
  );
}

function savePayoutExpense(
  context: MemberContext,
  { id, amount, date }: Payout,
): Promise<void> {
  return saveSourcedExpense(
    context,
    { type: 'payout', id },
    { category: 'salaries', amount, date },
  );
}

function notifyPayee(
  context: MemberContext,
  dentistUserId: string,
  event: 'recorded' | 'corrected' | 'deleted',
  { amount, date }: Payout,
): Promise<void> {
  const { currency, fractionDigits } = context.organisation;
  return notifyCommissionDentist(context, dentistUserId, {
    code: `payout_${event}`,
    params: { amount, currency, fractionDigits, date },
  });
}

/** A payout can exceed the balance, as an advance. */
export async function createPayout(
  context: MemberContext,
  dentistUserId: string,
  input: NewPayout,
): Promise<Payout> {
  const { db, organisation } = context;
  await assertCommissionDentist(context, dentistUserId);
  const payout = await repository.insertPayout(
    db,
    organisation,
    dentistUserId,
    parsePayout(context, input),
  );
  await savePayoutExpense(context, payout);
  await notifyPayee(context, dentistUserId, 'recorded', payout);
  return payout;
}

export async function updatePayout(
  context: MemberContext,
  params: PayoutParams,
  { version, ...changes }: PayoutChanges,
): Promise<Payout> {
  const previous = await lockPayout(context, params);
  assertCurrentVersion(previous, version);
  const values = parsePayout(context, { ...previous, ...changes });
  if (values.amount === previous.amount && values.date === previous.date) {
    return previous;
  }
  const payout = await repository.updatePayout(context.db, previous.id, values);
  await savePayoutExpense(context, payout);
  await notifyPayee(context, params.userId, 'corrected', payout);
  return payout;
}

export async function deletePayout(
  context: MemberContext,
  params: PayoutParams,
): Promise<void> {
  const payout = await lockPayout(context, params);
  await deleteSourcedExpense(context, { type: 'payout', id: payout.id });
  await repository.deletePayout(context.db, payout.id);
  await notifyPayee(context, params.userId, 'deleted', payout);
}
