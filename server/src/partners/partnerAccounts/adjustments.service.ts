import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../../context.js';
import { ForbiddenError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import * as repository from './adjustments.repository.js';
import type {
  Adjustment,
  AdjustmentChanges,
  NewAdjustment,
} from './adjustments.schemas.js';
import { canAdjustAccount } from './partnerAccountRules.js';
import type {
  AccountRecordParams,
  AccountSettings,
} from './partnerAccounts.schemas.js';
import {
  lockPartnerAccount,
  notifyAccountPartner,
  parseDatedAmount,
} from './partnerAccounts.service.js';

async function lockAdjustableAccount(
  context: MemberContext,
  partnerId: string,
): Promise<AccountSettings> {
  const account = await lockPartnerAccount(context, partnerId);
  if (!canAdjustAccount(context.organisation, account)) {
    throw new ForbiddenError(
      'only the provider can change charges and credits',
    );
  }
  return account;
}

async function lockAdjustment(
  context: MemberContext,
  { partnerId, id }: AccountRecordParams,
) {
  const account = await lockAdjustableAccount(context, partnerId);
  const adjustment = requireFound(
    await repository.lockAdjustment(context.db, account.id, id),
    'adjustment',
  );
  return { account, adjustment };
}

export async function createAdjustment(
  context: MemberContext,
  partnerId: string,
  input: NewAdjustment,
): Promise<Adjustment> {
  const account = await lockAdjustableAccount(context, partnerId);
  const values = parseDatedAmount(context, account, input);
  await notifyAccountPartner(
    context,
    account,
    `account_${values.type}_added`,
    values,
  );
  return repository.insertAdjustment(
    context.db,
    account.id,
    values,
    context.now,
  );
}

export async function updateAdjustment(
  context: MemberContext,
  params: AccountRecordParams,
  { version, ...changes }: AdjustmentChanges,
): Promise<Adjustment> {
  const { account, adjustment } = await lockAdjustment(context, params);
  assertCurrentVersion(adjustment, version);
  const values = parseDatedAmount(context, account, {
    ...adjustment,
    ...changes,
  });
  if (isDeepStrictEqual(values, adjustment)) {
    return adjustment;
  }
  await notifyAccountPartner(
    context,
    account,
    'account_adjustment_corrected',
    values,
  );
  return repository.updateAdjustment(context.db, adjustment.id, values);
}

export async function deleteAdjustment(
  context: MemberContext,
  params: AccountRecordParams,
): Promise<void> {
  const { account, adjustment } = await lockAdjustment(context, params);
  await repository.deleteAdjustment(context.db, adjustment.id);
  await notifyAccountPartner(
    context,
    account,
    'account_adjustment_deleted',
    adjustment,
  );
}
