import { notifyMembers } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { assertExpectedPrice } from '../orders/expectedPrice.js';
import { hasFixedJoins } from './groupBuyRules.js';
import { markReached } from './groupBuys.repository.js';
import type {
  GroupBuy,
  GroupBuyJoin,
  NewGroupBuyJoin,
} from './groupBuys.schemas.js';
import { getGroupBuy, lockActiveGroupBuy } from './groupBuys.service.js';
import * as repository from './joins.repository.js';

function assertJoinChangeable(groupBuy: GroupBuy): void {
  if (hasFixedJoins(groupBuy)) {
    throw new ConflictError(
      'group_buy_join_fixed',
      `cannot change or withdraw a join when status is ${groupBuy.status}`,
    );
  }
}

async function notifyReached(
  context: MemberContext,
  { id, storeId, productName }: GroupBuy,
): Promise<void> {
  const joins = await repository.listJoinedQuantities(context.db, id);
  for (const recipientId of [storeId, ...joins.map(join => join.clinicId)]) {
    await notifyMembers(context, recipientId, 'operations.manage', {
      code: 'group_buy_reached',
      recordId: id,
      params: { name: productName },
    });
  }
}

export async function listJoins(
  context: MemberContext,
  groupBuyId: string,
  query: PageQuery,
): Promise<Page<GroupBuyJoin>> {
  const { id } = await getGroupBuy(context, groupBuyId);
  return repository.listJoins(context.db, id, query);
}

/** Sets the clinic's quantity, whether or not it has joined before. */
export async function joinGroupBuy(
  context: MemberContext,
  groupBuyId: string,
  { qty, expectedUnitPrice, version }: NewGroupBuyJoin,
): Promise<GroupBuy> {
  const { db, now, organisation } = context;
  const groupBuy = await lockActiveGroupBuy(context, groupBuyId);
  const { productName, unitPrice, status, minQty, ownQty } = groupBuy;
  if (ownQty !== null) {
    assertJoinChangeable(groupBuy);
  }
  assertCurrentVersion(groupBuy, version);
  assertExpectedPrice(productName, unitPrice, expectedUnitPrice);
  const join = { groupBuyId, clinicId: organisation.id, qty };
  await repository.upsertJoin(db, join, now);

  const joinedQty = groupBuy.joinedQty - (ownQty ?? 0) + qty;
  if (status === 'open' && joinedQty >= minQty) {
    await markReached(db, groupBuyId);
    await notifyReached(context, groupBuy);
  } else if (ownQty === null) {
    await notifyMembers(context, groupBuy.storeId, 'operations.manage', {
      code: 'group_buy_joined',
      recordId: groupBuyId,
      params: { name: productName, clinicName: organisation.name, qty },
    });
  }
  return getGroupBuy(context, groupBuyId);
}

export async function withdrawFromGroupBuy(
  context: MemberContext,
  groupBuyId: string,
): Promise<void> {
  const groupBuy = await lockActiveGroupBuy(context, groupBuyId);
  if (groupBuy.ownQty === null) {
    throw new NotFoundError('join');
  }
  assertJoinChangeable(groupBuy);
  await repository.deleteJoin(context.db, groupBuyId, context.organisation.id);
}
