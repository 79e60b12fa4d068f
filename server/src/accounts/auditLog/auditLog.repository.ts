import { z } from 'zod';
import {
  empty,
  executeStatement,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import type { TimeRange } from '../../shared/time.js';
import {
  ACTIONS_BY_CATEGORY,
  type AuditEntry,
  type AuditQuery,
  type NewAuditEntry,
} from './auditLog.schemas.js';

const IS_PATIENT_DELETED = sql`(patient_id IS NOT NULL AND patients.id IS NULL)`;

const ENTRY_COLUMNS = sql`
  entry.id, action, actor.id AS actor_user_id, actor.display_name AS actor_name,
  patient_id, patients.name AS patient_name, invoice_number, old_amount, new_amount,
  member.display_name AS member_name, old_role, new_role, entry.created_at`;

/** Omits the names of a deleted patient's linked accounts, because they would identify the patient. */
const NAME_JOINS = sql`
  LEFT JOIN patients ON patients.clinic_id = organisation_id
    AND patients.id = coalesce((SELECT merged_into_id FROM deleted_patients WHERE id = patient_id), patient_id)
  LEFT JOIN users actor ON actor.id = actor_user_id AND (is_actor_member OR NOT ${IS_PATIENT_DELETED})
  LEFT JOIN users member ON member.id = member_user_id AND NOT ${IS_PATIENT_DELETED}`;

export async function insertAuditEntry(
  db: Database,
  entry: NewAuditEntry & { actorUserId: string; createdAt: Date },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO audit_entries (
        organisation_id, actor_user_id, action, patient_id, is_actor_member, invoice_number,
        old_amount, new_amount, member_user_id, old_role, new_role, created_at
      ) VALUES (
        ${entry.organisationId}, ${entry.actorUserId}, ${entry.action}, ${entry.patientId ?? null},
        EXISTS (SELECT FROM active_memberships WHERE organisation_id = ${entry.organisationId} AND user_id = ${entry.actorUserId}),
        (SELECT number FROM invoices WHERE id = ${entry.invoiceId ?? null}),
        ${entry.oldAmount ?? null}, ${entry.newAmount ?? null}, ${entry.memberUserId ?? null},
        ${entry.oldRole ?? null}, ${entry.newRole ?? null}, ${entry.createdAt}
      )`,
  );
}

export async function hasReadHealthFile(
  db: Database,
  actorUserId: string,
  patientId: string,
  { start, end }: TimeRange,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    sql`
      SELECT EXISTS (
        SELECT FROM audit_entries
        WHERE action = 'health_file_read'
          AND patient_id = ${patientId} AND actor_user_id = ${actorUserId}
          AND created_at > ${start} AND created_at < ${end}
      )`,
  );
  return exists;
}

export function listAuditEntries(
  db: Database,
  organisationId: string,
  { category, ...page }: AuditQuery,
): Promise<Page<AuditEntry>> {
  return queryPage<AuditEntry>(
    db,
    {
      columns: ENTRY_COLUMNS,
      from: sql`audit_entries entry ${NAME_JOINS}`,
      where: sql`
        organisation_id = ${organisationId}
        ${category ? sql`AND action = ANY(${ACTIONS_BY_CATEGORY[category]})` : empty}`,
      sortKey: sql`sequence_number`,
      sortKeySchema: z.coerce.number().int(),
      id: sql`entry.id`,
      direction: 'DESC',
    },
    page,
  );
}

/** Selects the whole log, earliest entry first. */
export function buildAuditLogQuery(organisationId: string): Sql {
  return sql`
    SELECT ${ENTRY_COLUMNS} FROM audit_entries entry ${NAME_JOINS}
    WHERE organisation_id = ${organisationId} ORDER BY sequence_number`;
}
