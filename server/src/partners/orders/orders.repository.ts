import type { OrganisationSettings } from '../../accounts/index.js';
import { buildCounterIncrement } from '../../db/counters.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type {
  Order,
  OrderCounts,
  OrderLineValues,
  OrderParty,
  OrderQuery,
  OrderStatus,
} from './orders.schemas.js';

const TIMESTAMP_COLUMNS: Record<OrderStatus, Sql> = {
  new: sql`created_at`,
  confirmed: sql`confirmed_at`,
  shipped: sql`shipped_at`,
  delivered: sql`delivered_at`,
  cancelled: sql`cancelled_at`,
};

function buildPartyCondition(reader: OrganisationSettings): Sql {
  return reader.type === 'store'
    ? sql`orders.store_id = ${reader.id}`
    : sql`orders.clinic_id = ${reader.id}`;
}

function buildContact(organisationIdColumn: Sql): Sql {
  return sql`(
    SELECT json_build_object('name', name, 'city', city, 'address', address, 'phone', phone, 'deleted', deleted)
    FROM organisations WHERE id = ${organisationIdColumn}
  )`;
}

const CUSTOMER_CONTACT = sql`(
  SELECT json_build_object('name', name, 'city', '', 'address', '', 'phone', phone, 'deleted', false)
  FROM customers WHERE id = orders.customer_id
)`;

function buildOrderColumns(reader: OrganisationSettings): Sql {
  const stock =
    reader.type === 'store'
      ? sql`CASE WHEN price_request_id IS NULL THEN coalesce((SELECT stock FROM products WHERE id = product_id), 0) END`
      : sql`NULL`;
  return sql`
    id, number, clinic_id, customer_id, store_id, group_buy_id, price_request_id, status,
    total, currency, fraction_digits, note,
    created_at, confirmed_at, shipped_at, delivered_at, cancelled_at, cancelled_by, cancellation_reason, orders.version,
    coalesce(${buildContact(sql`orders.clinic_id`)}, ${CUSTOMER_CONTACT}) AS clinic,
    ${buildContact(sql`orders.store_id`)} AS store,
    (
      SELECT json_agg(json_build_object(
        'productId', product_id, 'sku', sku, 'name', name, 'qty', qty, 'unitPrice', unit_price::text, 'stock', ${stock}
      ) ORDER BY line_index)
      FROM order_lines WHERE order_id = orders.id
    ) AS lines`;
}

export function listOrders(
  db: Database,
  reader: OrganisationSettings,
  { status, cartKey, ...page }: OrderQuery,
): Promise<Page<Order>> {
  return queryPage<Order>(
    db,
    {
      columns: buildOrderColumns(reader),
      from: sql`orders`,
      where: sql`
        ${buildPartyCondition(reader)}
        ${status ? sql`AND status = ${status}` : empty}
        ${cartKey ? sql`AND cart_key = ${cartKey}` : empty}`,
      sortKey: sql`created_at`,
      sortKeySchema: instantSchema,
      direction: 'DESC',
    },
    page,
  );
}

export function countOpenOrders(
  db: Database,
  storeId: string,
): Promise<OrderCounts> {
  return queryRow(
    db,
    sql`
      SELECT
        count(*) FILTER (WHERE status = 'new')::int AS new,
        count(*) FILTER (WHERE status = 'confirmed')::int AS confirmed,
        count(*) FILTER (WHERE status = 'shipped')::int AS shipped
      FROM orders
      WHERE store_id = ${storeId} AND status IN ('new', 'confirmed', 'shipped')`,
  );
}

export function findOrder(
  db: Database,
  reader: OrganisationSettings,
  id: string,
): Promise<Order | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${buildOrderColumns(reader)} FROM orders WHERE ${buildPartyCondition(reader)} AND id = ${id}`,
  );
}

export function findCartOrder(
  db: Database,
  clinic: OrganisationSettings,
  cartKey: string,
): Promise<Order | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${buildOrderColumns(clinic)} FROM orders WHERE clinic_id = ${clinic.id} AND cart_key = ${cartKey}`,
  );
}

export async function lockOrder(
  db: Database,
  reader: OrganisationSettings,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM orders WHERE ${buildPartyCondition(reader)} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export interface OrderValues extends Pick<
  Order,
  'storeId' | 'currency' | 'fractionDigits' | 'note'
> {
  lines: OrderLineValues[];
  clinicId?: string;
  customerId?: string;
  groupBuyId?: string;
  priceRequestId?: string;
  cartKey?: string;
}

/** Gives the order the store's next number, and the sum of its lines as its total. */
export function insertOrder(
  db: Database,
  { storeId, lines, ...values }: OrderValues,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      WITH lines AS (
        SELECT * FROM unnest(
          ${lines.map(line => line.productId)}::uuid[],
          ${lines.map(line => line.sku)}::text[],
          ${lines.map(line => line.name)}::text[],
          ${lines.map(line => line.qty)}::int[],
          ${lines.map(line => line.unitPrice)}::numeric[]
        ) WITH ORDINALITY AS line (product_id, sku, name, qty, unit_price, line_index)
      ), counter AS (${buildCounterIncrement('order', storeId)}), new_order AS (
        INSERT INTO orders (
          store_id, clinic_id, customer_id, group_buy_id, price_request_id,
          number, currency, fraction_digits, total, note, cart_key, created_at
        ) VALUES (
          ${storeId}, ${values.clinicId}, ${values.customerId}, ${values.groupBuyId}, ${values.priceRequestId},
          (SELECT last_number FROM counter), ${values.currency},
          ${values.fractionDigits}, (SELECT sum(qty * unit_price) FROM lines), ${values.note}, ${values.cartKey}, ${now}
        )
        RETURNING id, store_id
      ), new_lines AS (
        INSERT INTO order_lines (store_id, order_id, product_id, sku, name, qty, unit_price, line_index)
        SELECT new_order.store_id, new_order.id, lines.* FROM new_order, lines
      )
      SELECT id FROM new_order`,
  );
}

export async function updateStatus(
  db: Database,
  id: string,
  status: OrderStatus,
  now: Date,
  cancellation?: { party: OrderParty; reason: string | null },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE orders SET
        status = ${status}, ${TIMESTAMP_COLUMNS[status]} = ${now},
        cancelled_by = ${cancellation?.party}, cancellation_reason = ${cancellation?.reason}
      WHERE id = ${id}`,
  );
}
