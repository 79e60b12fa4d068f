import type { OrganisationSettings } from '../../accounts/index.js';
import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { getAccountParty } from './partnerAccountRules.js';
import type {
  AccountSettings,
  PartnerAccount,
} from './partnerAccounts.schemas.js';
import {
  ACCOUNT_PARTNER_ID,
  ACCOUNT_PARTNER_NAME,
  buildAccountTables,
  buildNotErasedCondition,
  buildOwnAccountCondition,
} from './partnerAccounts.sql.js';

const SETTINGS_COLUMNS = sql`
  accounts.id, ${ACCOUNT_PARTNER_ID} AS partner_id, ${ACCOUNT_PARTNER_NAME} AS partner_name,
  coalesce(partner.type, CASE WHEN customers.id IS NULL THEN 'external_provider' ELSE 'customer' END) AS partner_type,
  coalesce(partner.phone, customers.phone) AS partner_phone, ${buildNotErasedCondition(sql`partner.id`)} AS is_shared,
  issuer.currency, issuer.fraction_digits, issuer.time_zone`;

/** Excludes the empty account of an erased partner, and that of an external provider whom no case names any longer. */
const IS_IN_USE = sql`(
  accounts.customer_id IS NOT NULL
  OR ${buildNotErasedCondition(sql`partner.id`)}
  OR EXISTS (SELECT FROM partner_entries WHERE account_id = accounts.id)
  OR EXISTS (SELECT FROM partner_payments WHERE account_id = accounts.id)
  OR EXISTS (
    SELECT FROM lab_cases
    WHERE clinic_id = accounts.clinic_id AND external_provider_name IS NOT NULL
      AND build_search_key(external_provider_name) = build_search_key(accounts.external_provider_name)
  )
)`;

function selectAccounts(viewer: OrganisationSettings): Sql {
  return sql`
    SELECT ${SETTINGS_COLUMNS},
      round(accounts.balance, issuer.fraction_digits) AS balance,
      (
        SELECT count(*)::integer FROM partner_payments
        WHERE account_id = accounts.id AND status = 'unconfirmed' AND recorded_by <> ${getAccountParty(viewer)}
      ) AS payment_to_confirm_count,
      (SELECT count(*)::integer FROM partner_payments WHERE account_id = accounts.id AND status = 'disputed') AS disputed_payment_count,
      (SELECT count(*)::integer FROM partner_entries WHERE account_id = accounts.id AND amount IS NULL) AS unpriced_case_count
    FROM ${buildAccountTables(viewer)}
    WHERE ${buildOwnAccountCondition(viewer)}`;
}

function selectSettings(viewer: OrganisationSettings, partnerId: string): Sql {
  return sql`
    SELECT ${SETTINGS_COLUMNS} FROM ${buildAccountTables(viewer)}
    WHERE ${buildOwnAccountCondition(viewer)} AND ${ACCOUNT_PARTNER_ID} = ${partnerId}`;
}

export function listPartnerAccounts(
  db: Database,
  viewer: OrganisationSettings,
): Promise<PartnerAccount[]> {
  return queryRows(
    db,
    sql`${selectAccounts(viewer)} AND ${IS_IN_USE} ORDER BY issuer.currency, accounts.balance DESC, partner_name, accounts.id`,
  );
}

export async function findPartnerAccount(
  db: Database,
  viewer: OrganisationSettings,
  partnerId: string,
): Promise<PartnerAccount | undefined> {
  const [account] = await queryRows<PartnerAccount>(
    db,
    sql`${selectAccounts(viewer)} AND ${ACCOUNT_PARTNER_ID} = ${partnerId}`,
  );
  return account;
}

export function findAccountSettings(
  db: Database,
  viewer: OrganisationSettings,
  partnerId: string,
): Promise<AccountSettings | undefined> {
  return queryOptionalRow(db, selectSettings(viewer, partnerId));
}

/** The lock keeps the account's currency from changing while its first amount is written. */
export function lockAccountSettings(
  db: Database,
  viewer: OrganisationSettings,
  partnerId: string,
): Promise<AccountSettings | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectSettings(viewer, partnerId)} FOR SHARE OF issuer`,
  );
}
