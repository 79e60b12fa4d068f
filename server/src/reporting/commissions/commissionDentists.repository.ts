import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRows, sql, type Database, type Sql } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type {
  CommissionClinic,
  DentistCommission,
} from './commissions.schemas.js';

export type CommissionDentist = Pick<
  DentistCommission,
  'dentistUserId' | 'dentistName' | 'isMember' | 'canSetTerms'
>;

export type EarningsClinic = CommissionClinic &
  Pick<OrganisationSettings, 'name'> & { isMember: boolean };

/** Selects the members who treat patients, and everyone else who has terms or payouts. */
function selectDentistIds(clinicId: string): Sql {
  return sql`
    SELECT user_id FROM active_memberships WHERE organisation_id = ${clinicId} AND treats_patients
    UNION SELECT dentist_user_id FROM commission_dentists WHERE clinic_id = ${clinicId}`;
}

export function listCommissionDentistIds(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(db, selectDentistIds(clinicId));
}

/** Lists the clinic's dentists and `otherUserIds`: the members first, each group by name. */
export function listCommissionDentists(
  db: Database,
  clinicId: string,
  otherUserIds: string[],
): Promise<CommissionDentist[]> {
  return queryRows(
    db,
    sql`
      WITH dentists AS (${selectDentistIds(clinicId)})
      SELECT id AS dentist_user_id, display_name AS dentist_name, id IN (TABLE dentists) AS can_set_terms,
        EXISTS (SELECT FROM active_memberships WHERE organisation_id = ${clinicId} AND user_id = users.id) AS is_member
      FROM users
      WHERE id = ANY(ARRAY(TABLE dentists) || ${otherUserIds}::uuid[])
      ORDER BY is_member DESC, display_name, id`,
  );
}

/** Lists the clinics at which the user has terms or payouts: the current ones first, each group by name. */
export function listEarningsClinics(
  db: Database,
  userId: string,
): Promise<EarningsClinic[]> {
  return queryRows(
    db,
    sql`
      SELECT id, name, currency, fraction_digits, time_zone,
        EXISTS (SELECT FROM active_memberships WHERE organisation_id = clinic_id AND user_id = dentist_user_id) AS is_member
      FROM commission_dentists JOIN organisations ON id = clinic_id
      WHERE dentist_user_id = ${userId}
      ORDER BY is_member DESC, name, id`,
  );
}

export function listClinicsWithTerms(
  db: Database,
): Promise<CommissionClinic[]> {
  return queryRows(
    db,
    sql`SELECT id, currency, fraction_digits, time_zone FROM organisations WHERE id IN (SELECT clinic_id FROM commission_terms) AND NOT deleted`,
  );
}
