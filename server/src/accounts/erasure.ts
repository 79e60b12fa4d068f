// An erased organisation or user keeps an anonymous row, because other parties' records refer to it.
import { eraseChanges } from '../changes/deleteChanges.js';
import type { Context } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatements, sql } from '../db/query.js';
import { eraseStoredResponses } from '../http/idempotency.js';
import { deleteCodesAndAttempts } from './auth/codes.repository.js';
import { deleteDestinationInvitations } from './invitations/invitations.repository.js';
import { deleteRecordNotifications } from './notifications/notificationRemoval.service.js';
import { getUser } from './users/users.repository.js';

// Partners see this name on their past orders and cases, so it must need no translation.
const ERASED_NAME = '—';
// The code that Unicode's locale data uses for an unknown region.
const UNKNOWN_COUNTRY = 'ZZ';

export async function eraseOrganisation(
  context: Context,
  id: string,
): Promise<void> {
  const { db } = context;
  await eraseStoredResponses(context, [id]);
  await eraseChanges(context, id);
  await executeStatements(db, [
    sql`DELETE FROM invitations WHERE organisation_id = ${id}`,
    sql`DELETE FROM organisation_photos WHERE organisation_id = ${id}`,
    sql`DELETE FROM memberships WHERE organisation_id = ${id}`,
    sql`
      UPDATE organisations
      SET name = ${ERASED_NAME}, description = '', city = '', address = '', lat = NULL, lng = NULL, phone = NULL
      WHERE id = ${id}`,
  ]);
  // A trigger rejects this while the organisation has members.
  await deleteInBatches(db, sql`audit_entries`, sql`organisation_id = ${id}`);
}

async function eraseDestinations(
  context: Context,
  userId: string,
): Promise<void> {
  const { db } = context;
  const { phone, email } = await getUser(db, userId);
  for (const destination of [phone, email].filter(value => value !== null)) {
    const invitations = await deleteDestinationInvitations(db, destination);
    await eraseStoredResponses(
      context,
      invitations.map(invitation => invitation.id),
    );
    await deleteCodesAndAttempts(db, destination);
  }
}

export async function eraseUser(context: Context, id: string): Promise<void> {
  await deleteRecordNotifications(context, [id]);
  await eraseDestinations(context, id);
  await eraseStoredResponses(context, [id]);
  await eraseChanges(context, id);
  await executeStatements(context.db, [
    sql`DELETE FROM sessions WHERE user_id = ${id}`,
    sql`DELETE FROM idempotency_keys WHERE user_id = ${id}`,
    sql`DELETE FROM notifications WHERE user_id = ${id}`,
    sql`DELETE FROM notification_counters WHERE user_id = ${id}`,
    sql`DELETE FROM memberships WHERE user_id = ${id}`,
    sql`
      UPDATE users
      SET phone = NULL, email = NULL, display_name = '', locale = 'en', country = ${UNKNOWN_COUNTRY},
        lock_enabled = false, deletion_requested_at = NULL
      WHERE id = ${id}`,
  ]);
}
