import type { OrganisationSettings } from '../../accounts/index.js';
import { queryRows, sql, type Database, type Sql } from '../../db/query.js';
import type { PlannedWork } from './labCaseQueries.schemas.js';

const RECENT_CASE_COUNT = 200;

/** The clinic's latest lab cases, without try-ins and remakes, which take less time than new work. */
function buildRecentCaseTable(clinicId: string): Sql {
  return sql`(
    SELECT * FROM lab_cases
    WHERE clinic_id = ${clinicId} AND kind = 'lab_case' AND try_in_of_case_id IS NULL AND remake_cost_bearer IS NULL
    ORDER BY created_at DESC, id DESC LIMIT ${RECENT_CASE_COUNT}
  ) recent_cases`;
}

interface LastUsedLab {
  providerOrgId: string | null;
  providerName: string;
  leadDays: number;
}

/** Skips the labs to which the clinic can no longer send a case. */
export async function findLastUsedLab(
  db: Database,
  clinic: OrganisationSettings,
): Promise<LastUsedLab | undefined> {
  const [lab] = await queryRows<LastUsedLab>(
    db,
    sql`
      SELECT provider_org_id, coalesce(provider.name, external_provider_name) AS provider_name,
        due_date - (recent_cases.created_at AT TIME ZONE ${clinic.timeZone})::date AS lead_days
      FROM ${buildRecentCaseTable(clinic.id)}
      LEFT JOIN organisations provider ON provider.id = provider_org_id
      WHERE provider_org_id IS NULL OR (provider.published AND provider.country = ${clinic.country})
      ORDER BY recent_cases.created_at DESC, recent_cases.id DESC LIMIT 1`,
  );
  return lab;
}

export async function findPlannedWork(
  db: Database,
  clinicId: string,
  planItemId: string,
): Promise<PlannedWork | undefined> {
  const [work] = await queryRows<PlannedWork>(
    db,
    sql`
      SELECT item.patient_id, patients.name AS patient_name, item.procedure,
        array_remove(ARRAY[item.tooth], NULL) AS teeth, item.dentist_user_id, similar_case.work_type, similar_case.material,
        (
          SELECT number FROM lab_cases WHERE plan_item_id = item.id AND status <> 'cancelled'
          ORDER BY created_at DESC, id DESC LIMIT 1
        ) AS sent_case_number
      FROM plan_items item
      JOIN patients ON patients.id = item.patient_id
      LEFT JOIN LATERAL (
        SELECT work_type, material FROM ${buildRecentCaseTable(clinicId)}
        JOIN plan_items sent_item ON sent_item.id = plan_item_id
        WHERE sent_item.procedure = item.procedure
        ORDER BY recent_cases.created_at DESC, recent_cases.id DESC LIMIT 1
      ) similar_case ON true
      WHERE item.clinic_id = ${clinicId} AND item.id = ${planItemId}`,
  );
  return work;
}
