import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import type { Page } from '../../http/pagination.js';
import type {
  Customer,
  CustomerQuery,
  NewCustomer,
} from './customers.schemas.js';

const CUSTOMER_COLUMNS = sql`id, name, phone, version`;

export function listCustomers(
  db: Database,
  providerId: string,
  { query, ...page }: CustomerQuery,
): Promise<Page<Customer>> {
  const lists = buildSearchLists(
    {
      columns: CUSTOMER_COLUMNS,
      from: sql`customers`,
      where: sql`provider_org_id = ${providerId}`,
    },
    query,
  );
  return queryConcatenatedPage<Customer>(db, lists, page);
}

export async function countCustomers(
  db: Database,
  providerId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    sql`SELECT count(*)::integer FROM customers WHERE provider_org_id = ${providerId}`,
  );
  return count;
}

export function lockCustomerRow(
  db: Database,
  providerId: string,
  id: string,
): Promise<Customer | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE provider_org_id = ${providerId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

/** Finds the customer with the same phone number and any spelling of the same name. */
export function findEqualCustomer(
  db: Database,
  providerId: string,
  { name, phone }: NewCustomer,
): Promise<Customer | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${CUSTOMER_COLUMNS} FROM customers
      WHERE provider_org_id = ${providerId} AND phone = ${phone} AND build_search_key(name) = build_search_key(${name})`,
  );
}

export function insertCustomer(
  db: Database,
  providerId: string,
  { name, phone }: NewCustomer,
  now: Date,
): Promise<Customer> {
  return queryRow(
    db,
    sql`
      INSERT INTO customers (provider_org_id, name, phone, created_at)
      VALUES (${providerId}, ${name}, ${phone}, ${now})
      RETURNING ${CUSTOMER_COLUMNS}`,
  );
}

export function updateCustomer(
  db: Database,
  id: string,
  { name, phone }: NewCustomer,
): Promise<Customer> {
  return queryRow(
    db,
    sql`UPDATE customers SET name = ${name}, phone = ${phone} WHERE id = ${id} RETURNING ${CUSTOMER_COLUMNS}`,
  );
}

export async function deleteCustomer(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM customers WHERE id = ${id}`);
}
