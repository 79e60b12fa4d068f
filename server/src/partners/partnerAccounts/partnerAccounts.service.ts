import { notifyMembers, type NewNotification } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { parseAmountField } from '../../shared/money.js';
import { assertDateNotInFuture } from '../../shared/pastDate.js';
import {
  findAccountSettings,
  lockAccountSettings,
} from './partnerAccounts.repository.js';
import type { AccountSettings } from './partnerAccounts.schemas.js';

/** Throws a 404 unless the organisation has an account with `partnerId`. */
export async function getAccountSettings(
  { db, organisation }: MemberContext,
  partnerId: string,
): Promise<AccountSettings> {
  return requireFound(
    await findAccountSettings(db, organisation, partnerId),
    'account',
  );
}

/** `getAccountSettings` for a write. Take this lock before that of a payment or an adjustment. */
export async function lockPartnerAccount(
  { db, organisation }: MemberContext,
  partnerId: string,
): Promise<AccountSettings> {
  return requireFound(
    await lockAccountSettings(db, organisation, partnerId),
    'account',
  );
}

/** Checks the amount and the date of a payment or an adjustment, and scales the amount to the account's currency. */
export function parseDatedAmount<
  Values extends { amount: string; date: string },
>(
  { now }: Context,
  { fractionDigits, timeZone }: AccountSettings,
  values: Values,
): Values {
  assertDateNotInFuture('date', values.date, now, timeZone);
  return {
    ...values,
    amount: parseAmountField('amount', values.amount, fractionDigits),
  };
}

/** Notifies the other party of a payment or an adjustment. For that party, `recordId` is the account's partnerId. */
export async function notifyAccountPartner(
  context: MemberContext,
  { partnerId, isShared, currency, fractionDigits }: AccountSettings,
  code: NewNotification['code'],
  { amount, date }: { amount: string; date: string },
): Promise<void> {
  const { id, name } = context.organisation;
  if (isShared) {
    await notifyMembers(context, partnerId, 'money.manage', {
      code,
      recordId: id,
      params: { name, amount, currency, fractionDigits, date },
    });
  }
}
