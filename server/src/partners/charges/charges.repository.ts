import {
  executeStatement,
  executeStatements,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';

/** A case or an order, with the account of its parties. */
export interface ChargeableWork {
  accountId: string;
  timeZone: string;
  fractionDigits: number;
  price: string | null;
  /** False for work that was priced or quoted, before accounts existed, in a former currency of its provider. */
  hasAccountCurrency: boolean;
}

interface WorkEntry {
  accountId: string;
  type: 'case' | 'price_change' | 'order';
  caseId?: string;
  orderId?: string;
  amount: string | null;
  date: string;
  createdAt: Date;
}

/** Matches the row of `accounts` that belongs to the parties of `work`. */
const IS_WORK_ACCOUNT = sql`
  accounts.customer_id = work.customer_id OR (
    accounts.clinic_id = work.clinic_id AND (
      accounts.provider_org_id = work.provider_org_id
      OR build_search_key(accounts.external_provider_name) = build_search_key(work.external_provider_name)
    )
  )`;

/** `work` selects the parties, the price and the currency of one case or order. */
function getChargeableWork(db: Database, work: Sql): Promise<ChargeableWork> {
  return queryRow(
    db,
    sql`
      SELECT accounts.id AS account_id, time_zone, fraction_digits,
        price, work.currency = issuer.currency AS has_account_currency
      FROM (${work}) work (provider_org_id, external_provider_name, clinic_id, customer_id, price, currency)
      JOIN organisations issuer ON issuer.id = coalesce(work.provider_org_id, work.clinic_id)
      JOIN partner_accounts accounts ON ${IS_WORK_ACCOUNT}`,
  );
}

export function getChargeableCase(
  db: Database,
  id: string,
): Promise<ChargeableWork> {
  return getChargeableWork(
    db,
    sql`SELECT provider_org_id, external_provider_name, clinic_id, customer_id, price, currency FROM lab_cases WHERE id = ${id}`,
  );
}

export function getChargeableOrder(
  db: Database,
  id: string,
): Promise<ChargeableWork> {
  return getChargeableWork(
    db,
    sql`SELECT store_id, NULL::text, clinic_id, customer_id, total, currency FROM orders WHERE id = ${id}`,
  );
}

/** Locks the accounts of the cases' parties, and any other account that holds one of their entries. */
export async function lockCaseAccountRows(
  db: Database,
  organisationId: string,
  caseIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH work AS (SELECT * FROM lab_cases WHERE id = ANY(${caseIds}) AND ${organisationId} IN (clinic_id, provider_org_id))
      SELECT FROM partner_accounts
      WHERE id IN (
        SELECT accounts.id FROM work JOIN partner_accounts accounts ON ${IS_WORK_ACCOUNT}
        UNION ALL
        SELECT account_id FROM work JOIN partner_entries ON case_id = work.id
      )
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Returns undefined for a case without entries, and a null `total` for one that has never had a price. */
export function findChargedTotal(
  db: Database,
  caseId: string,
): Promise<{ total: string | null } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT sum(amount) AS total FROM partner_entries WHERE case_id = ${caseId} GROUP BY case_id`,
  );
}

/** Replaces the entry of a case that was delivered without a price. */
export async function saveWorkEntry(
  db: Database,
  entry: WorkEntry,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO partner_entries (account_id, type, case_id, order_id, amount, date, created_at)
      VALUES (${entry.accountId}, ${entry.type}, ${entry.caseId}, ${entry.orderId}, ${entry.amount}, ${entry.date}, ${entry.createdAt})
      ON CONFLICT (case_id) WHERE type = 'case'
      DO UPDATE SET amount = excluded.amount, date = excluded.date, created_at = excluded.created_at`,
  );
}

export async function updateCaseEntryAccount(
  db: Database,
  caseId: string,
  accountId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE partner_entries SET account_id = ${accountId} WHERE case_id = ${caseId} AND account_id <> ${accountId}`,
  );
}

export function copyCurrencyToUnpricedWork(
  db: Database,
  organisationId: string,
): Promise<void> {
  const assignment = sql`(currency, fraction_digits) = (SELECT currency, fraction_digits FROM organisations WHERE id = ${organisationId})`;
  return executeStatements(db, [
    sql`UPDATE lab_cases SET ${assignment} WHERE coalesce(provider_org_id, clinic_id) = ${organisationId} AND price IS NULL`,
    sql`UPDATE price_requests SET ${assignment} WHERE to_org_id = ${organisationId} AND quote_price IS NULL`,
  ]);
}
