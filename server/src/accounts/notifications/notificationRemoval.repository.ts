import { executeStatement, sql, type Database } from '../../db/query.js';
import type { Organisation } from '../organisations/organisations.schemas.js';

/** Deletes everyone's notifications about the organisation and its records. */
export async function deleteOrganisationNotifications(
  db: Database,
  { id, name }: Pick<Organisation, 'id' | 'name'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      DELETE FROM notifications WHERE record_id IN (
        SELECT ${id}::uuid
        UNION ALL SELECT id FROM booking_requests WHERE clinic_id = ${id}
        UNION ALL SELECT id FROM lab_cases WHERE ${id} IN (clinic_id, provider_org_id)
        UNION ALL SELECT id FROM price_requests WHERE ${id} IN (from_clinic_id, to_org_id)
        UNION ALL SELECT id FROM orders WHERE ${id} IN (clinic_id, store_id)
        UNION ALL SELECT id FROM group_buys WHERE store_id = ${id}
        UNION ALL SELECT id FROM courses WHERE academy_id = ${id}
      )`,
  );
  await executeStatement(
    db,
    sql`DELETE FROM notifications USING patients WHERE patients.id = patient_id AND clinic_id = ${id}`,
  );
  // Other clinics share the group buy, so only the notifications that name this one go.
  await executeStatement(
    db,
    sql`
      DELETE FROM notifications USING group_buy_joins
      WHERE record_id = group_buy_id AND clinic_id = ${id} AND params ->> 'clinicName' = ${name}`,
  );
}

/** Clinics' notifications of a user's booking requests name the user or a dependant. */
export async function deleteRequesterNotifications(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM notifications WHERE record_id IN (SELECT id FROM booking_requests WHERE user_id = ${userId})`,
  );
}
