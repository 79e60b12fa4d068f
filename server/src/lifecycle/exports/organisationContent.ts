import { sql, type Sql } from '../../db/query.js';
import { buildAuditLogQuery } from '../../accounts/auditLog/auditLog.repository.js';
import type {
  OrganisationSettings,
  OrganisationType,
} from '../../accounts/organisations/organisations.schemas.js';
import {
  buildMoneyTables,
  buildRecordTables,
  buildScheduleTables,
} from './clinicTables.js';
import type { ExportContent, ExportTables } from './exports.schemas.js';
import { buildUserName } from '../../db/exportColumns.js';
import {
  buildCaseTables,
  buildCourseTables,
  buildOrderTables,
  buildOwnCaseCondition,
  buildPriceRequestTables,
  buildProductTables,
} from './partnerTables.js';

type TableBuilder = (viewer: OrganisationSettings, now: Date) => ExportTables;

const TABLE_BUILDERS: Record<OrganisationType, TableBuilder[]> = {
  clinic: [
    buildRecordTables,
    buildScheduleTables,
    buildMoneyTables,
    buildCaseTables,
    buildPriceRequestTables,
    buildOrderTables,
  ],
  lab: [buildCaseTables, buildPriceRequestTables],
  imaging: [buildCaseTables, buildPriceRequestTables],
  store: [buildProductTables, buildOrderTables, buildPriceRequestTables],
  academy: [buildCourseTables],
};

function buildCommonTables({ id }: OrganisationSettings): ExportTables {
  return {
    organisation: sql`
      SELECT id, type, name, description, country, city, address, lat, lng, phone, time_zone, currency, published
      FROM organisations WHERE id = ${id}`,
    organisation_photos: sql`
      SELECT photo_index + 1 AS number, file_id
      FROM organisation_photos WHERE organisation_id = ${id} ORDER BY photo_index`,
    members: sql`
      SELECT user_id, display_name AS name, role, treats_patients, memberships.created_at AS joined_at
      FROM memberships JOIN users ON users.id = user_id
      WHERE organisation_id = ${id} ORDER BY joined_at, user_id`,
    invitations: sql`
      SELECT id, destination, role, expires_at FROM invitations WHERE organisation_id = ${id} ORDER BY expires_at, id`,
    weekly_hours: sql`
      SELECT ${buildUserName(sql`dentist_user_id`)} AS dentist, weekday AS iso_weekday, start, "end"
      FROM weekly_hours, json_to_recordset(shifts) AS shift (weekday integer, start time, "end" time)
      WHERE organisation_id = ${id} ORDER BY dentist NULLS FIRST, weekday, start`,
    audit_log: buildAuditLogQuery(id),
  };
}

/** Selects only attached files, which leaves out abandoned uploads and lists awaiting import. */
function buildFileIdQuery(viewer: OrganisationSettings): Sql {
  return sql`
    SELECT file_id FROM organisation_photos WHERE organisation_id = ${viewer.id}
    UNION ALL SELECT file_id FROM health_file_attachments WHERE clinic_id = ${viewer.id}
    UNION ALL SELECT photo_file_id FROM products WHERE store_id = ${viewer.id}
    UNION ALL SELECT file_id FROM lab_cases JOIN lab_case_files ON case_id = lab_cases.id
      WHERE ${buildOwnCaseCondition(viewer)}`;
}

export function buildOrganisationContent(
  organisation: OrganisationSettings,
  now: Date,
): ExportContent {
  const builders = [buildCommonTables, ...TABLE_BUILDERS[organisation.type]];
  return {
    tables: Object.fromEntries(
      builders.flatMap(build => Object.entries(build(organisation, now))),
    ),
    fileIds: buildFileIdQuery(organisation),
    timeZone: organisation.timeZone,
  };
}
