import { notifyMembers } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context } from '../../context.js';
import { insertOrder } from '../orders/orders.repository.js';
import * as repository from './groupBuys.repository.js';
import {
  listJoinedQuantities,
  lockGroupBuyParties,
} from './joins.repository.js';

/**
 * Closes a reached group buy with one order per clinic, or fails an open one,
 * and notifies the clinics. The caller holds the group buy's row lock.
 */
export async function endGroupBuy(
  context: Context,
  groupBuy: repository.GroupBuyToEnd,
): Promise<void> {
  const { db, now } = context;
  const { id, storeId, unitPrice, currency, fractionDigits } = groupBuy;
  const isReached = groupBuy.status === 'reached';
  const product = await repository.getOfferedProduct(db, id);
  await repository.markEnded(db, id, isReached ? 'closed' : 'failed', now);

  for (const { clinicId, qty } of await listJoinedQuantities(db, id)) {
    if (isReached) {
      const values = {
        storeId,
        clinicId,
        groupBuyId: id,
        currency,
        fractionDigits,
        lines: [{ ...product, qty, unitPrice }],
        note: '',
      };
      await insertOrder(db, values, now);
    }
    await notifyMembers(context, clinicId, 'operations.manage', {
      code: isReached ? 'group_buy_closed' : 'group_buy_failed',
      recordId: id,
      params: { name: product.name },
    });
  }
}

/** Also notifies the store, which took no action itself. Does nothing to a group buy that has already ended. */
export async function endExpiredGroupBuy(
  context: Context,
  id: string,
): Promise<void> {
  const { db, now } = context;
  await lockGroupBuyParties(db, id);
  const groupBuy = await repository.lockExpiredGroupBuy(db, id, now);
  if (!groupBuy) {
    return;
  }
  const { name } = await repository.getOfferedProduct(db, id);
  await endGroupBuy(context, groupBuy);
  await publishChange(context, {
    resources: ['groupBuys', 'orders'],
    recordId: id,
  });
  await notifyMembers(context, groupBuy.storeId, 'operations.manage', {
    code:
      groupBuy.status === 'reached'
        ? 'group_buy_orders_created'
        : 'group_buy_failed',
    recordId: id,
    params: { name },
  });
}
