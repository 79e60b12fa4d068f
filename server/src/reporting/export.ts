import type { OrganisationSettings } from '../accounts/index.js';
import { CLINIC_COLUMN, DENTIST_COLUMN } from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';

const TERMS_COLUMNS = sql`start_month, percent, lab_cost_deduction`;

export function buildOrganisationExport({
  id,
  type,
}: OrganisationSettings): ExportPart {
  if (type !== 'clinic') {
    return { tables: {} };
  }
  return {
    tables: {
      commission_terms: sql`
        SELECT dentist_user_id, ${DENTIST_COLUMN}, ${TERMS_COLUMNS}
        FROM commission_terms WHERE clinic_id = ${id} ORDER BY dentist_user_id, start_month`,
      payouts: sql`
        SELECT id, dentist_user_id, ${DENTIST_COLUMN}, date, amount FROM payouts WHERE clinic_id = ${id} ORDER BY date, id`,
      case_costs: sql`
        SELECT case_id, number AS case_number, amount FROM case_costs JOIN lab_cases ON id = case_id
        WHERE case_costs.clinic_id = ${id} ORDER BY created_at, id`,
    },
  };
}

export function buildUserExport(userId: string): ExportPart {
  const isOwnRow = sql`
    dentist_user_id = ${userId} AND clinic_id IN (SELECT clinic_id FROM commission_dentists WHERE dentist_user_id = ${userId})`;
  return {
    tables: {
      commission_terms: sql`
        SELECT ${CLINIC_COLUMN}, ${TERMS_COLUMNS} FROM commission_terms WHERE ${isOwnRow} ORDER BY clinic_id, start_month`,
      payouts: sql`
        SELECT ${CLINIC_COLUMN}, date, amount_currency AS currency, amount FROM payouts WHERE ${isOwnRow} ORDER BY date, id`,
    },
  };
}
