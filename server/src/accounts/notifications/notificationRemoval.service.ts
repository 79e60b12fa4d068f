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

/** For a link that has ended. What the user received as a member of the clinic is kept. */
export function deleteLinkNotifications(
  { db }: Context,
  userId: string,
  patientIds: string[],
): Promise<void> {
  return repository.deleteLinkNotifications(db, userId, patientIds);
}
