import { deleteRecordNotifications } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import { lockProduct } from '../products/products.service.js';
import { endGroupBuy } from './ending.service.js';
import { hasFixedTerms, isGroupBuyActive } from './groupBuyRules.js';
import * as repository from './groupBuys.repository.js';
import type {
  GroupBuy,
  GroupBuyChanges,
  GroupBuyTerms,
  NewGroupBuy,
} from './groupBuys.schemas.js';
import { lockGroupBuyParties } from './joins.repository.js';

function parseTerms(
  { now, organisation }: MemberContext,
  { unitPrice, minQty, deadline }: GroupBuyTerms,
): GroupBuyTerms {
  if (new Date(deadline) <= now) {
    throw new InvalidFieldError(
      'deadline',
      'in_past',
      `deadline must be in the future, received ${deadline}`,
    );
  }
  const { fractionDigits } = organisation;
  return {
    unitPrice: parseAmountField('unitPrice', unitPrice, fractionDigits),
    minQty,
    deadline,
  };
}

function assertNobodyJoined(groupBuy: GroupBuy): void {
  if (hasFixedTerms(groupBuy)) {
    throw new ConflictError(
      'group_buy_terms_fixed',
      `cannot change or delete a group buy whose clinicCount is ${groupBuy.clinicCount}`,
    );
  }
}

function createEndedError({ status, deadline }: GroupBuy): ConflictError {
  return new ConflictError(
    'group_buy_ended',
    `the group buy has ended: status is ${status} and deadline is ${deadline}`,
  );
}

export async function getGroupBuy(
  { db, organisation }: MemberContext,
  id: string,
): Promise<GroupBuy> {
  return requireFound(
    await repository.findGroupBuy(db, organisation, id),
    'group buy',
  );
}

async function lockGroupBuy(
  context: MemberContext,
  id: string,
): Promise<GroupBuy> {
  await repository.lockGroupBuy(context.db, context.organisation, id);
  return getGroupBuy(context, id);
}

/** Locks the group buy until the transaction ends. Throws a 409 from its deadline on, even before the job has ended it. */
export async function lockActiveGroupBuy(
  context: MemberContext,
  id: string,
): Promise<GroupBuy> {
  const groupBuy = await lockGroupBuy(context, id);
  if (!isGroupBuyActive(groupBuy, context.now)) {
    throw createEndedError(groupBuy);
  }
  return groupBuy;
}

export async function createGroupBuy(
  context: MemberContext,
  input: NewGroupBuy,
): Promise<GroupBuy> {
  const { id } = await repository.insertGroupBuy(
    context.db,
    context.organisation,
    await lockProduct(context, input.productId),
    parseTerms(context, input),
    context.now,
  );
  return getGroupBuy(context, id);
}

export async function updateGroupBuy(
  context: MemberContext,
  id: string,
  changes: GroupBuyChanges,
): Promise<GroupBuy> {
  const groupBuy = await lockActiveGroupBuy(context, id);
  assertNobodyJoined(groupBuy);
  assertCurrentVersion(groupBuy, changes.version);
  const terms = parseTerms(context, { ...groupBuy, ...changes });
  await repository.updateTerms(context.db, id, terms);
  return getGroupBuy(context, id);
}

export async function closeGroupBuy(
  context: MemberContext,
  id: string,
  { version }: Decision,
): Promise<GroupBuy> {
  await lockGroupBuyParties(context.db, id);
  const groupBuy = await lockGroupBuy(context, id);
  if (groupBuy.endedAt) {
    throw createEndedError(groupBuy);
  }
  assertCurrentVersion(groupBuy, version);
  await endGroupBuy(context, groupBuy);
  return getGroupBuy(context, id);
}

export async function deleteGroupBuy(
  context: MemberContext,
  id: string,
): Promise<void> {
  assertNobodyJoined(await lockGroupBuy(context, id));
  await repository.deleteGroupBuy(context.db, id);
  await deleteRecordNotifications(context, [id]);
}
