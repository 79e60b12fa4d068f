import { publishChange } from '../../changes/publishChange.js';
import type { Context } from '../../context.js';
import { sql, type Sql } from '../../db/query.js';
import * as repository from './notifications.repository.js';
import type { NewNotification } from './notifications.schemas.js';

/** Also refreshes the inboxes and unread counts of their users. */
async function deleteNotifications(
  context: Context,
  condition: Sql,
): Promise<void> {
  const userIds = await repository.deleteNotifications(context.db, condition);
  await publishChange(context, { resources: ['notifications'], userIds });
}

export function deleteRecordNotifications(
  context: Context,
  recordIds: string[],
): Promise<void> {
  return deleteNotifications(context, sql`record_id = ANY(${recordIds})`);
}

/** Deletes the notifications of an event that was undone. */
export function retractNotifications(
  context: Context,
  recordId: string,
  code: NewNotification['code'],
): Promise<void> {
  return deleteNotifications(
    context,
    sql`record_id = ${recordId} AND code = ${code}`,
  );
}

/** Deletes the notifications that concern any record, patient or organisation whose id `recordIdQuery` selects. */
export async function deleteSelectedRecordNotifications(
  context: Context,
  recordIdQuery: Sql,
): Promise<void> {
  for (const column of [
    sql`record_id`,
    sql`patient_id`,
    sql`named_organisation_id`,
  ]) {
    await deleteNotifications(context, sql`${column} IN (${recordIdQuery})`);
  }
}

/**
 * Deletes the notifications that `userId` received through a link to one of `patientIds`, but not
 * those received as a member.
 */
export function deleteLinkNotifications(
  context: Context,
  userId: string,
  patientIds: string[],
): Promise<void> {
  return deleteNotifications(
    context,
    sql`user_id = ${userId} AND patient_id = ANY(${patientIds}) AND organisation_id IS NULL`,
  );
}

/** Deletes the notifications that users received as members of the organisation. */
export function deleteMemberNotifications(
  context: Context,
  organisationId: string,
): Promise<void> {
  return deleteNotifications(context, sql`organisation_id = ${organisationId}`);
}
