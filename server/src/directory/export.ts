import type { OrganisationSettings } from '../accounts/index.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';

export function buildOrganisationExport({
  id,
  type,
}: OrganisationSettings): ExportPart {
  if (type !== 'academy') {
    return { tables: {} };
  }
  return {
    tables: {
      courses: sql`
      SELECT id, title, description, venue, starts_at, ends_at, seats, fee
      FROM courses WHERE academy_id = ${id} ORDER BY starts_at, id`,
      enrolments: sql`
      SELECT enrolments.id, course_id, title AS course, coalesce(display_name, guest_name) AS name,
        coalesce(phone, guest_phone) AS phone, email, status, paid, requested_at, agreed_fee AS fee
      FROM courses
      JOIN active_enrolments enrolments ON course_id = courses.id
      LEFT JOIN users ON users.id = user_id
      WHERE courses.academy_id = ${id} ORDER BY starts_at, course_id, sequence_number`,
    },
  };
}

export function buildUserExport(userId: string): ExportPart {
  return {
    tables: {
      enrolments: sql`
      SELECT enrolments.id, title AS course, name AS academy, starts_at AT TIME ZONE time_zone AS starts_at,
        time_zone, currency, agreed_fee AS fee, status, paid
      FROM active_enrolments enrolments
      JOIN courses ON courses.id = course_id
      JOIN organisations ON organisations.id = courses.academy_id
      WHERE user_id = ${userId} ORDER BY sequence_number`,
      dentist_profile: sql`
      SELECT slug, bio, skills, photo_file_id, published FROM dentist_profiles WHERE user_id = ${userId}`,
      profile_cases: sql`
      SELECT id, caption, before_file_id, after_file_id, consent_confirmed_at, created_at
      FROM profile_cases WHERE user_id = ${userId} ORDER BY created_at, id`,
    },
    fileIds: sql`
      SELECT photo_file_id FROM dentist_profiles WHERE user_id = ${userId}
      UNION ALL
      SELECT unnest(ARRAY[before_file_id, after_file_id]) FROM profile_cases WHERE user_id = ${userId}`,
  };
}
