import { buildMonthCondition } from '../../db/monthCondition.js';
import { queryRow, queryRows, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { AccountSettings } from './partnerAccounts.schemas.js';
import { buildAccountBalance } from './partnerAccounts.sql.js';
import type {
  ChargedCase,
  PartnerStatementEntry,
} from './partnerStatements.schemas.js';
import { CHARGED_CASE_JSON } from './partnerStatements.sql.js';

export async function getOpeningBalance(
  db: Database,
  { id, fractionDigits }: AccountSettings,
  month: string,
): Promise<string> {
  const balance = buildAccountBalance(sql`${id}`, sql`date < ${`${month}-01`}`);
  const row = await queryRow<{ balance: string }>(
    db,
    sql`SELECT round(${balance}, ${fractionDigits}) AS balance`,
  );
  return row.balance;
}

/** Omits the work without a charge, such as a try-in. */
export function listMonthEntries(
  db: Database,
  accountId: string,
  month: string,
): Promise<PartnerStatementEntry[]> {
  const isListed = sql`account_id = ${accountId} AND ${buildMonthCondition(sql`date`, month)}`;
  return queryRows(
    db,
    sql`
      SELECT id, type, date, amount, reason, method,
        (SELECT ${CHARGED_CASE_JSON} FROM lab_cases WHERE lab_cases.id = case_id) AS lab_case,
        (SELECT json_build_object('id', id, 'number', number) FROM orders WHERE orders.id = order_id) AS "order"
      FROM (
        SELECT id, type, date, amount, reason, NULL AS method, case_id, order_id, created_at
        FROM partner_entries WHERE ${isListed} AND amount <> 0
        UNION ALL
        SELECT id, 'payment', date, -amount, '', method, NULL, NULL, created_at
        FROM partner_payments WHERE ${isListed} AND lowers_balance
      ) entries
      ORDER BY date DESC, created_at DESC, id`,
  );
}

export function listUnpricedCases(
  db: Database,
  accountId: string,
): Promise<ChargedCase[]> {
  return queryColumn(
    db,
    sql`
      SELECT ${CHARGED_CASE_JSON} FROM partner_entries JOIN lab_cases ON lab_cases.id = case_id
      WHERE account_id = ${accountId} AND amount IS NULL
      ORDER BY lab_cases.number`,
  );
}
