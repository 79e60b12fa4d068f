// Courses as people outside the academy see them, each with that user's enrolment.
import { formatJsonInstant } from '../../db/json.js';
import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import {
  buildPeriodClauses,
  COURSE_COLUMNS,
  COURSE_TABLES,
} from './courses.repository.js';
import type {
  Course,
  OpenCourseQuery,
  PeriodQuery,
} from './courses.schemas.js';
import { WAITLIST_POSITION } from './enrolments.repository.js';
import type { CourseListing, MyEnrolment } from './enrolments.schemas.js';

type EnrolledListing = Course & { enrolment: Omit<MyEnrolment, 'course'> };

const LISTING_COLUMNS = sql`
  ${COURSE_COLUMNS},
  CASE WHEN enrolments.id IS NOT NULL THEN json_build_object(
    'id', enrolments.id, 'courseId', course_id, 'userId', user_id, 'status', status, 'paid', paid,
    'waitlistPosition', ${WAITLIST_POSITION}, 'requestedAt', ${formatJsonInstant(sql`requested_at`)}
  ) END AS enrolment`;

function buildListingTables(userId: string): Sql {
  return sql`${COURSE_TABLES} LEFT JOIN active_enrolments enrolments ON course_id = courses.id AND user_id = ${userId}`;
}

function convertToMyEnrolment({
  enrolment,
  ...course
}: EnrolledListing): MyEnrolment {
  return { ...enrolment, course };
}

/** Lists the courses of published academies that have not started, soonest first. */
export async function listOpenCourses(
  db: Database,
  userId: string,
  { academyId, country, cursor, limit }: OpenCourseQuery,
  now: Date,
): Promise<Page<CourseListing>> {
  const position = decodeCursor(cursor, instantSchema);
  const scope = academyId
    ? sql`academies.id = ${academyId}`
    : sql`academies.country = coalesce(${country ?? null}, (SELECT country FROM users WHERE id = ${userId}))`;
  const rows = await queryRows<PageRow<CourseListing>>(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, starts_at AS sort_key FROM ${buildListingTables(userId)}
      WHERE published AND ${scope} AND starts_at > ${now}
        ${buildCursorCondition(sql`starts_at, courses.id`, 'ASC', position)}
      ORDER BY starts_at, courses.id
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

/** A user with an enrolment keeps access when the academy is unpublished. */
export function findCourseListing(
  db: Database,
  userId: string,
  courseId: string,
): Promise<CourseListing | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${LISTING_COLUMNS} FROM ${buildListingTables(userId)}
      WHERE courses.id = ${courseId} AND (published OR enrolments.id IS NOT NULL)`,
  );
}

export function findPublishedCourse(
  db: Database,
  courseId: string,
): Promise<Course | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${COURSE_COLUMNS} FROM ${COURSE_TABLES} WHERE courses.id = ${courseId} AND published`,
  );
}

export async function listMyEnrolments(
  db: Database,
  userId: string,
  query: PeriodQuery,
  now: Date,
): Promise<Page<MyEnrolment>> {
  const { sortKey, condition, order } = buildPeriodClauses(query, now);
  const rows = await queryRows<PageRow<EnrolledListing>>(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, ${sortKey} AS sort_key FROM ${buildListingTables(userId)}
      WHERE enrolments.id IS NOT NULL AND ${condition}
      ORDER BY ${order}
      LIMIT ${query.limit + 1}`,
  );
  const { items, nextCursor } = buildPage(rows, query.limit);
  return { items: items.map(convertToMyEnrolment), nextCursor };
}

export async function findMyEnrolment(
  db: Database,
  userId: string,
  enrolmentId: string,
): Promise<MyEnrolment | undefined> {
  const listing = await queryOptionalRow<EnrolledListing>(
    db,
    sql`SELECT ${LISTING_COLUMNS} FROM ${buildListingTables(userId)} WHERE enrolments.id = ${enrolmentId}`,
  );
  return listing && convertToMyEnrolment(listing);
}
