import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { Course, CourseValues, PeriodQuery } from './courses.schemas.js';

export const COURSE_COLUMNS = sql`
  courses.id, courses.academy_id, academies.name AS academy_name, academies.phone AS academy_phone,
  city, time_zone, currency, fraction_digits, title, courses.description, venue,
  starts_at AS start, ends_at AS end, seats, fee, enrolled_count, waitlisted_count`;

export const COURSE_TABLES = sql`courses JOIN organisations academies ON academies.id = courses.academy_id`;

/** Upcoming courses come soonest first, and past ones latest first. */
export function buildPeriodClauses({ period, cursor }: PeriodQuery, now: Date) {
  const position = decodeCursor(cursor, instantSchema);
  if (period === 'upcoming') {
    return {
      sortKey: sql`starts_at`,
      condition: sql`ends_at > ${now} ${buildCursorCondition(sql`starts_at, courses.id`, 'ASC', position)}`,
      order: sql`starts_at, courses.id`,
    };
  }
  return {
    sortKey: sql`ends_at`,
    condition: sql`ends_at <= ${now} ${buildCursorCondition(sql`ends_at, courses.id`, 'DESC', position)}`,
    order: sql`ends_at DESC, courses.id DESC`,
  };
}

export async function listCourses(
  db: Database,
  academyId: string,
  query: PeriodQuery,
  now: Date,
): Promise<Page<Course>> {
  const { sortKey, condition, order } = buildPeriodClauses(query, now);
  const rows = await queryRows<PageRow<Course>>(
    db,
    sql`
      SELECT ${COURSE_COLUMNS}, ${sortKey} AS sort_key FROM ${COURSE_TABLES}
      WHERE academy_id = ${academyId} AND ${condition}
      ORDER BY ${order}
      LIMIT ${query.limit + 1}`,
  );
  return buildPage(rows, query.limit);
}

export function findCourse(
  db: Database,
  academyId: string,
  id: string,
): Promise<Course | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${COURSE_COLUMNS} FROM ${COURSE_TABLES} WHERE academy_id = ${academyId} AND courses.id = ${id}`,
  );
}

export function lockCourse(
  db: Database,
  academyId: string,
  id: string,
): Promise<Course | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${COURSE_COLUMNS} FROM ${COURSE_TABLES}
      WHERE academy_id = ${academyId} AND courses.id = ${id}
      FOR NO KEY UPDATE OF courses`,
  );
}

export function insertCourse(
  db: Database,
  academy: OrganisationSettings,
  { title, description, venue, start, end, seats, fee }: CourseValues,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO courses (academy_id, title, description, venue, starts_at, ends_at, seats, fee, amount_currency)
      VALUES (${academy.id}, ${title}, ${description}, ${venue}, ${start}, ${end}, ${seats}, ${fee}, ${academy.currency})
      RETURNING id`,
  );
}

export async function updateCourse(
  db: Database,
  id: string,
  { title, description, venue, start, end, seats, fee }: CourseValues,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE courses SET
        title = ${title}, description = ${description}, venue = ${venue},
        starts_at = ${start}, ends_at = ${end}, seats = ${seats}, fee = ${fee}
      WHERE id = ${id}`,
  );
}

export async function updateEnrolmentCounts(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE courses SET (enrolled_count, waitlisted_count) = (
        SELECT count(*) FILTER (WHERE status = 'enrolled'), count(*) FILTER (WHERE status = 'waitlisted')
        FROM active_enrolments WHERE course_id = courses.id
      )
      WHERE id = ${id}`,
  );
}

export async function deleteCourse(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM courses WHERE id = ${id}`);
}
