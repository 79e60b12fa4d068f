import type { Context } from '../../context.js';
import type { Sql } from '../../db/query.js';
import * as repository from './notifications.repository.js';

export function deleteRecordNotifications(
  { db }: Context,
  recordIds: string[],
): Promise<void> {
  return repository.deleteRecordNotifications(db, recordIds);
}

/** Deletes the notifications that concern any record, patient or organisation whose id `recordIdQuery` selects. */
export function deleteSelectedRecordNotifications(
  { db }: Context,
  recordIdQuery: Sql,
): Promise<void> {
  return repository.deleteSelectedRecordNotifications(db, recordIdQuery);
}

/**
 * Deletes the notifications that `userId` received through a link to one of `patientIds`, but not
 * those received as a member.
 */
export function deleteLinkNotifications(
  { db }: Context,
  userId: string,
  patientIds: string[],
): Promise<void> {
  return repository.deleteLinkNotifications(db, userId, patientIds);
}
