import type { OrganisationSettings } from '../../accounts/index.js';
import { sql, type Sql } from '../../db/query.js';

/** The accounts with their parties. `issuer` sets the currency and the time zone, and `partner` is the viewer's other party. */
export function buildAccountTables(viewer: OrganisationSettings): Sql {
  const partnerColumn =
    viewer.type === 'clinic'
      ? sql`accounts.provider_org_id`
      : sql`accounts.clinic_id`;
  return sql`
    partner_accounts accounts
    JOIN organisations issuer ON issuer.id = coalesce(accounts.provider_org_id, accounts.clinic_id)
    LEFT JOIN organisations partner ON partner.id = ${partnerColumn}
    LEFT JOIN customers ON customers.id = accounts.customer_id`;
}

export function buildOwnAccountCondition({
  id,
  type,
}: OrganisationSettings): Sql {
  return type === 'clinic'
    ? sql`accounts.clinic_id = ${id}`
    : sql`accounts.provider_org_id = ${id}`;
}

export const ACCOUNT_PARTNER_ID = sql`coalesce(partner.id, customers.id, accounts.id)`;

export const ACCOUNT_PARTNER_NAME = sql`coalesce(partner.name, customers.name, accounts.external_provider_name)`;

/** Matches an organisation that has not been erased. A deleted one can still be restored. */
export function buildNotErasedCondition(idColumn: Sql): Sql {
  return sql`coalesce((
    SELECT NOT party.deleted OR party.id IN (SELECT organisation_id FROM organisation_deletions)
    FROM organisations party WHERE party.id = ${idColumn}
  ), false)`;
}

/** Sums the entries and payments of an account whose `date` satisfies `dateCondition`. */
export function buildAccountBalance(accountId: Sql, dateCondition: Sql): Sql {
  return sql`
    (SELECT coalesce(sum(amount), 0) FROM partner_entries WHERE account_id = ${accountId} AND ${dateCondition})
    - (SELECT coalesce(sum(amount), 0) FROM partner_payments WHERE account_id = ${accountId} AND ${dateCondition} AND lowers_balance)`;
}
