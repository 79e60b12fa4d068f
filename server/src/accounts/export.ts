import { buildOrganisationName } from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';
import { buildAuditLogQuery } from './auditLog/auditLog.repository.js';
import type { OrganisationSettings } from './organisations/organisations.schemas.js';

export function buildOrganisationExport({
  id,
}: OrganisationSettings): ExportPart {
  return {
    tables: {
      organisation: sql`
      SELECT id, type, name, description, country, city, address, lat, lng, phone, time_zone, currency, published, chair_count,
        accepts_new_patients
      FROM organisations WHERE id = ${id}`,
      organisation_photos: sql`
      SELECT photo_index + 1 AS number, file_id
      FROM organisation_photos WHERE organisation_id = ${id} ORDER BY photo_index`,
      members: sql`
      SELECT user_id, display_name AS name, role, treats_patients, memberships.created_at AS joined_at
      FROM active_memberships memberships JOIN users ON users.id = user_id
      WHERE organisation_id = ${id} ORDER BY joined_at, user_id`,
      invitations: sql`
      SELECT id, destination, role, expires_at FROM invitations WHERE organisation_id = ${id} ORDER BY expires_at, id`,
      audit_log: buildAuditLogQuery(id),
    },
    fileIds: sql`SELECT file_id FROM organisation_photos WHERE organisation_id = ${id}`,
  };
}

export function buildUserExport(userId: string): ExportPart {
  return {
    tables: {
      account: sql`
      SELECT id, display_name AS name, phone, email, locale, country, lock_enabled, created_at
      FROM users WHERE id = ${userId}`,
      memberships: sql`
      SELECT ${buildOrganisationName(sql`organisation_id`)} AS organisation, role, created_at AS joined_at
      FROM active_memberships memberships WHERE user_id = ${userId} ORDER BY joined_at`,
      devices: sql`
      SELECT name, platform, sessions.created_at AS signed_in_at, last_opened_at
      FROM sessions LEFT JOIN devices ON session_id = sessions.id
      WHERE user_id = ${userId} ORDER BY signed_in_at`,
      // A member's notifications are about the organisation's patients and partners, not about the user.
      notifications: sql`
      SELECT code, params AS details, created_at, read_at
      FROM notifications WHERE user_id = ${userId} AND organisation_id IS NULL ORDER BY created_at`,
    },
  };
}
