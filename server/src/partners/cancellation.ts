// Cancels the open records that a deleted organisation shares with other organisations.
import { notifyMembers, type Organisation } from '../accounts/index.js';
import { publishChange } from '../changes/publishChange.js';
import type { Context } from '../context.js';
import { sql, type Sql } from '../db/query.js';
import type { OpenRecordQueries } from '../domain.js';
import { requireFound } from '../http/errors.js';
import { lockActiveGroupBuys } from './groupBuys/groupBuyRemoval.repository.js';
import { markEnded } from './groupBuys/groupBuys.repository.js';
import {
  deleteJoin,
  listJoinedQuantities,
} from './groupBuys/joins.repository.js';
import { notifyCaseParty } from './labCases/labCaseActivity.service.js';
import { cancelUndeliveredCases } from './labCases/labCaseRemoval.repository.js';
import { lockUnshippedOrders } from './orders/orderRemoval.repository.js';
import { listStockLines } from './orders/orderRules.js';
import { findOrder, updateStatus } from './orders/orders.repository.js';
import { deleteComparisonIfEmpty } from './priceRequests/priceComparisons.repository.js';
import { deleteUnclosedPriceRequests } from './priceRequests/priceRequestRemoval.repository.js';
import { returnStock } from './products/stock.service.js';

async function cancelLabCases(
  context: Context,
  { id, name }: Organisation,
): Promise<void> {
  for (const labCase of await cancelUndeliveredCases(context.db, id)) {
    await notifyCaseParty(context, labCase.partnerId, labCase, {
      code: 'case_cancelled',
      recordId: labCase.id,
      params: { name, number: labCase.number },
    });
  }
}

async function cancelPriceRequests(
  context: Context,
  { id, name }: Organisation,
): Promise<void> {
  for (const request of await deleteUnclosedPriceRequests(context.db, id)) {
    await deleteComparisonIfEmpty(context.db, request.comparisonId);
    await notifyMembers(context, request.partnerId, 'operations.manage', {
      code: 'price_request_cancelled',
      recordId: id,
      params: { name },
    });
  }
}

async function cancelGroupBuys(
  context: Context,
  store: Organisation,
): Promise<void> {
  const { db, now } = context;
  for (const { id, productName } of await lockActiveGroupBuys(db, store.id)) {
    await markEnded(db, id, 'failed', now);
    await publishChange(context, { resources: ['groupBuys'], recordId: id });
    for (const { clinicId } of await listJoinedQuantities(db, id)) {
      await notifyMembers(context, clinicId, 'operations.manage', {
        code: 'group_buy_cancelled',
        recordId: id,
        params: { name: store.name, productName },
      });
    }
  }
}

/** A reached group buy keeps its status, because the other clinics depend on its price. */
async function leaveGroupBuys(
  context: Context,
  { id, name }: Organisation,
): Promise<void> {
  for (const groupBuy of await lockActiveGroupBuys(context.db, id)) {
    await deleteJoin(context.db, groupBuy.id, id);
    await publishChange(context, {
      resources: ['groupBuys'],
      recordId: groupBuy.id,
    });
    await notifyMembers(context, groupBuy.storeId, 'operations.manage', {
      code: 'group_buy_left',
      recordId: id,
      params: { name, productName: groupBuy.productName },
    });
  }
}

async function cancelOrders(
  context: Context,
  organisation: Organisation,
): Promise<void> {
  const { db, now } = context;
  const party = organisation.type === 'store' ? 'store' : 'clinic';
  for (const { id } of await lockUnshippedOrders(db, organisation.id)) {
    const order = requireFound(await findOrder(db, organisation, id), 'order');
    if (order.status === 'confirmed') {
      await returnStock(context, order.storeId, listStockLines(order));
    }
    await updateStatus(db, id, 'cancelled', now, { party, reason: null });
    const partnerId = party === 'store' ? order.clinicId : order.storeId;
    if (partnerId !== null) {
      await notifyMembers(context, partnerId, 'operations.manage', {
        code: 'order_cancelled',
        recordId: id,
        params: { name: organisation.name, number: order.number },
      });
    }
  }
}

export async function cancelOpenRecords(
  context: Context,
  organisation: Organisation,
): Promise<void> {
  await cancelLabCases(context, organisation);
  await cancelPriceRequests(context, organisation);
  if (organisation.type === 'store') {
    await cancelGroupBuys(context, organisation);
  } else {
    await leaveGroupBuys(context, organisation);
  }
  await cancelOrders(context, organisation);
}

export function selectNotifiedRecordIds(id: string): Sql {
  return sql`
    SELECT id FROM lab_cases WHERE ${id} IN (clinic_id, provider_org_id)
    UNION ALL SELECT id FROM price_requests WHERE ${id} IN (from_clinic_id, to_org_id)
    UNION ALL SELECT id FROM orders WHERE ${id} IN (clinic_id, store_id)
    UNION ALL SELECT id FROM group_buys WHERE store_id = ${id}`;
}

export function selectOpenRecords(id: string): OpenRecordQueries {
  return {
    labCases: sql`
      SELECT FROM lab_cases
      WHERE ${id} IN (clinic_id, provider_org_id)
        AND clinic_id IS NOT NULL AND provider_org_id IS NOT NULL AND status IN ('received', 'in_work', 'ready')`,
    priceRequests: sql`SELECT FROM price_requests WHERE ${id} IN (from_clinic_id, to_org_id) AND status <> 'closed'`,
    orders: sql`SELECT FROM orders WHERE ${id} IN (clinic_id, store_id) AND clinic_id IS NOT NULL AND status IN ('new', 'confirmed')`,
    groupBuys: sql`
      SELECT FROM group_buys
      WHERE ended_at IS NULL AND (store_id = ${id} OR id IN (SELECT group_buy_id FROM group_buy_joins WHERE clinic_id = ${id}))`,
  };
}
