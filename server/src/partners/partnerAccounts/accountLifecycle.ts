// The accounts' part of export, the currency lock and erasure.
import type { OrganisationSettings } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { deleteInBatches } from '../../db/deleteInBatches.js';
import { executeStatements, sql, type Sql } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { ExportTables } from '../../domain.js';
import {
  ACCOUNT_PARTNER_NAME,
  buildAccountTables,
  buildNotErasedCondition,
  buildOwnAccountCondition,
} from './partnerAccounts.sql.js';

export function buildAccountExportTables(
  viewer: OrganisationSettings,
): ExportTables {
  const tables = buildAccountTables(viewer);
  const isOwnAccount = buildOwnAccountCondition(viewer);
  const partnerColumn = sql`${ACCOUNT_PARTNER_NAME} AS partner`;
  return {
    partner_accounts: sql`
      SELECT accounts.id, ${partnerColumn}, issuer.currency,
        round(accounts.balance, issuer.fraction_digits) AS balance
      FROM ${tables} WHERE ${isOwnAccount} ORDER BY 2, accounts.id`,
    partner_entries: sql`
      SELECT entries.id, account_id, ${partnerColumn}, date, entries.type, case_id, order_id, issuer.currency, amount, reason
      FROM ${tables} JOIN partner_entries entries ON account_id = accounts.id
      WHERE ${isOwnAccount} ORDER BY date, entries.created_at, entries.id`,
    partner_payments: sql`
      SELECT payments.id, account_id, ${partnerColumn}, date, issuer.currency, amount, method, recorded_by, status, dispute_reason
      FROM ${tables} JOIN partner_payments payments ON account_id = accounts.id
      WHERE ${isOwnAccount} ORDER BY date, payments.created_at, payments.id`,
  };
}

/** Holds when an account in the organisation's currency has an amount. */
export function buildAccountAmountCondition(id: string): Sql {
  return sql`EXISTS (
    SELECT FROM partner_accounts accounts
    WHERE (provider_org_id = ${id} OR (provider_org_id IS NULL AND clinic_id = ${id})) AND (
      EXISTS (SELECT FROM partner_entries WHERE account_id = accounts.id AND amount IS NOT NULL)
      OR EXISTS (SELECT FROM partner_payments WHERE account_id = accounts.id)
    )
  )`;
}

/** Deletes the accounts that no other party reads. The others keep their figures, without the erased party's text. */
export async function erasePartnerAccounts(
  { db }: Context,
  id: string,
): Promise<void> {
  const otherPartyId = sql`CASE WHEN clinic_id = ${id} THEN provider_org_id ELSE clinic_id END`;
  const unsharedIds = await queryColumn<string>(
    db,
    sql`SELECT id FROM partner_accounts WHERE ${id} IN (clinic_id, provider_org_id) AND NOT ${buildNotErasedCondition(otherPartyId)}`,
  );
  await deleteInBatches(
    db,
    sql`partner_entries`,
    sql`account_id = ANY(${unsharedIds})`,
  );
  await executeStatements(db, [
    sql`DELETE FROM partner_payments WHERE account_id = ANY(${unsharedIds})`,
    sql`DELETE FROM partner_accounts WHERE id = ANY(${unsharedIds})`,
    sql`
      UPDATE partner_entries SET reason = '' FROM partner_accounts accounts
      WHERE accounts.id = account_id AND provider_org_id = ${id} AND reason <> ''`,
    sql`
      UPDATE partner_payments SET dispute_reason = '' FROM partner_accounts accounts
      WHERE accounts.id = account_id AND dispute_reason <> ''
        AND ((clinic_id = ${id} AND recorded_by = 'provider') OR (provider_org_id = ${id} AND recorded_by = 'clinic'))`,
  ]);
}
