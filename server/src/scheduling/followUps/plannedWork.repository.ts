import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { FollowUpFilter } from './followUps.repository.js';
import type { FollowUp } from './followUps.schemas.js';

/** Selects the clinic's planned items that have the contact status of `filter`. */
function selectPlannedItems({
  clinicId,
  status,
  contactedSince,
}: FollowUpFilter): Sql {
  if (status === 'contacted') {
    return sql`
      SELECT items.*, contacted_at
      FROM planned_work_contacts contacts,
      LATERAL (SELECT * FROM plan_items WHERE id = plan_item_id AND status = 'planned' LIMIT 1) AS items
      WHERE contacts.clinic_id = ${clinicId} AND contacted_at > ${contactedSince}`;
  }
  return sql`
    SELECT *, NULL AS contacted_at FROM plan_items
    WHERE clinic_id = ${clinicId} AND status = 'planned'
      AND (SELECT contacted_at > ${contactedSince} FROM planned_work_contacts WHERE plan_item_id = id) IS NOT TRUE`;
}

/** Lists each patient who has planned work and is neither booked nor present, by their latest planned item, latest first. */
export function listUnbookedPlans(
  db: Database,
  filter: FollowUpFilter,
  now: Date,
): Promise<Page<FollowUp>> {
  const plannedItems = sql`plan_items WHERE patient_id = items.patient_id AND status = 'planned'`;
  return queryPage<FollowUp>(
    db,
    {
      columns: sql`
        items.id, items.patient_id, patients.name AS patient_name, patients.phone AS patient_phone,
        NULL AS dentist_name, items.created_at AS start, contacted_at, items.version,
        (SELECT string_agg(DISTINCT procedure, ' · ') FROM ${plannedItems}) AS reason`,
      from: sql`(${selectPlannedItems(filter)}) AS items JOIN patients ON patients.id = items.patient_id`,
      where: sql`
        NOT patients.archived
        AND (SELECT max(sequence_number) = items.sequence_number FROM ${plannedItems})
        AND (
          SELECT count(*) = 0 FROM appointments
          WHERE patient_id = items.patient_id AND status = 'confirmed'
            AND (ends_at > ${now} OR (arrived_at IS NOT NULL AND NOT precedes_waiting_room))
        )`,
      sortKey: sql`items.created_at`,
      sortKeySchema: instantSchema,
      id: sql`items.id`,
      direction: 'DESC',
    },
    filter,
  );
}

/** Keeps the item from being changed or deleted until the transaction ends. */
export function lockContactedPlanItem(
  db: Database,
  clinicId: string,
  id: string,
): Promise<{ version: number } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT version FROM plan_items WHERE clinic_id = ${clinicId} AND id = ${id} FOR SHARE`,
  );
}

export async function upsertPlanContact(
  db: Database,
  clinicId: string,
  planItemId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO planned_work_contacts (plan_item_id, clinic_id, contacted_at) VALUES (${planItemId}, ${clinicId}, ${now})
      ON CONFLICT (plan_item_id) DO UPDATE SET contacted_at = excluded.contacted_at`,
  );
}

export async function deletePlanContact(
  db: Database,
  planItemId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM planned_work_contacts WHERE plan_item_id = ${planItemId}`,
  );
}
