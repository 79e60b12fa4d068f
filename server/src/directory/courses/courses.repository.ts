import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage, type PagedList } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { Course, CourseValues, PeriodQuery } from './courses.schemas.js';

export const COURSE_COLUMNS = sql`
  courses.id, courses.academy_id, academies.name AS academy_name, academies.phone AS academy_phone,
  academies.address AS academy_address, academies.published AS is_academy_published,
  city, time_zone, currency, fraction_digits, title, courses.description, venue,
  starts_at AS start, ends_at AS end, seats, fee, enrolled_count, waitlisted_count, courses.version`;

export const COURSE_TABLES = sql`courses JOIN organisations academies ON academies.id = courses.academy_id`;

/** The `queryPage` options of a period: upcoming courses soonest first, and past ones latest first. */
export function buildPeriodOptions(
  period: PeriodQuery['period'],
  condition: Sql,
  now: Date,
): Omit<PagedList, 'columns' | 'from'> {
  const isUpcoming = period === 'upcoming';
  return {
    where: sql`${condition} AND ${isUpcoming ? sql`ends_at > ${now}` : sql`ends_at <= ${now}`}`,
    sortKey: isUpcoming ? sql`starts_at` : sql`ends_at`,
    sortKeySchema: instantSchema,
    id: sql`courses.id`,
    direction: isUpcoming ? 'ASC' : 'DESC',
  };
}

export function listCourses(
  db: Database,
  academyId: string,
  { period, ...page }: PeriodQuery,
  now: Date,
): Promise<Page<Course>> {
  return queryPage<Course>(
    db,
    {
      columns: COURSE_COLUMNS,
      from: COURSE_TABLES,
      ...buildPeriodOptions(period, sql`academy_id = ${academyId}`, now),
    },
    page,
  );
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
