// Reads courses for users who are not members of the academy, each with that user's enrolment.
import { formatJsonInstant } from '../../db/json.js';
import {
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import {
  buildPeriodOptions,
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
    'fee', agreed_fee::text, 'version', enrolments.version,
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
export function listOpenCourses(
  db: Database,
  userId: string,
  { academyId, country, ...page }: OpenCourseQuery,
  now: Date,
): Promise<Page<CourseListing>> {
  const scope = academyId
    ? sql`academies.id = ${academyId}`
    : sql`academies.country = coalesce(${country ?? null}, (SELECT country FROM users WHERE id = ${userId}))`;
  return queryPage<CourseListing>(
    db,
    {
      columns: LISTING_COLUMNS,
      from: buildListingTables(userId),
      where: sql`published AND ${scope} AND starts_at > ${now}`,
      sortKey: sql`starts_at`,
      sortKeySchema: instantSchema,
      id: sql`courses.id`,
      direction: 'ASC',
    },
    page,
  );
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
  { period, ...page }: PeriodQuery,
  now: Date,
): Promise<Page<MyEnrolment>> {
  const { items, nextCursor } = await queryPage<EnrolledListing>(
    db,
    {
      columns: LISTING_COLUMNS,
      from: buildListingTables(userId),
      ...buildPeriodOptions(period, sql`enrolments.id IS NOT NULL`, now),
    },
    page,
  );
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
