// Turns cases and orders into entries. Call each function after the write, with the record's lock held.
import Big from 'big.js';
import type { Context, MemberContext } from '../../context.js';
import { getLocalDate } from '../../shared/time.js';
import {
  copyCurrencyToUnpricedWork,
  findChargedTotal,
  getChargeableCase,
  getChargeableOrder,
  lockCaseAccountRows,
  saveWorkEntry,
  updateCaseEntryAccount,
  type ChargeableWork,
} from './charges.repository.js';

function getEntryFields(
  { now }: Context,
  { accountId, timeZone, price }: ChargeableWork,
) {
  return {
    accountId,
    amount: price,
    date: getLocalDate(now, timeZone),
    createdAt: now,
  };
}

export async function chargeDeliveredOrder(
  context: Context,
  orderId: string,
): Promise<void> {
  const work = await getChargeableOrder(context.db, orderId);
  if (work.hasAccountCurrency) {
    await saveWorkEntry(context.db, {
      ...getEntryFields(context, work),
      type: 'order',
      orderId,
    });
  }
}

/** A case without a price gets an entry without an amount, which `chargePriceChange` completes. */
export async function chargeDeliveredCase(
  context: Context,
  caseId: string,
): Promise<void> {
  const work = await getChargeableCase(context.db, caseId);
  if (work.hasAccountCurrency) {
    await saveWorkEntry(context.db, {
      ...getEntryFields(context, work),
      type: 'case',
      caseId,
    });
  }
}

/** Does nothing for a case without entries, which is undelivered or was delivered before accounts existed. */
export async function chargePriceChange(
  context: Context,
  caseId: string,
): Promise<void> {
  const { db } = context;
  const charged = await findChargedTotal(db, caseId);
  if (!charged) {
    return;
  }
  if (charged.total === null) {
    await chargeDeliveredCase(context, caseId);
    return;
  }
  const work = await getChargeableCase(db, caseId);
  await saveWorkEntry(db, {
    ...getEntryFields(context, work),
    type: 'price_change',
    caseId,
    amount: new Big(work.price ?? 0)
      .minus(charged.total)
      .toFixed(work.fractionDigits),
  });
}

/**
 * Writing an entry locks its account, whose balance a trigger updates. A transaction that writes to several accounts
 * calls this first, with all its cases locked, so that it takes the accounts in id order.
 */
export function lockCaseAccounts(
  { db, organisation }: MemberContext,
  caseIds: string[],
): Promise<void> {
  return lockCaseAccountRows(db, organisation.id, caseIds);
}

/** Moves a case's entries to the account of its new `externalProviderName`. */
export async function moveCaseCharges(
  context: MemberContext,
  caseId: string,
): Promise<void> {
  const { db } = context;
  await lockCaseAccounts(context, [caseId]);
  const { accountId } = await getChargeableCase(db, caseId);
  await updateCaseEntryAccount(db, caseId, accountId);
}

/** Gives the organisation's new currency to the cases and requests that it has yet to price, so that its accounts can charge them. */
export function updateUnpricedWorkCurrency({
  db,
  organisation,
}: MemberContext): Promise<void> {
  return copyCurrencyToUnpricedWork(db, organisation.id);
}
