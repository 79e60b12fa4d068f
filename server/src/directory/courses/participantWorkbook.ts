import type { MemberContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import {
  createAmountCell,
  createDateCell,
  createHeaderRow,
  createTextCell,
  WORKBOOK_CONTENT_TYPE,
  type WorkbookContent,
} from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate, shiftToWallClock } from '../../shared/time.js';
import type { Course } from './courses.schemas.js';
import { getCourse } from './courses.service.js';
import { listAllParticipants } from './enrolments.repository.js';
import type { Participant } from './enrolments.schemas.js';

const ENGLISH_LABELS = {
  sheet: 'Participants',
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  status: 'Status',
  fee: 'Fee',
  paid: 'Paid',
  requestedAt: 'Signed up',
  yes: 'Yes',
  no: 'No',
  enrolled: 'Enrolled',
  waitlisted: 'Waitlisted',
  cancelled: 'Cancelled',
};

const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    sheet: 'المشاركون',
    name: 'الاسم',
    phone: 'الهاتف',
    email: 'البريد الإلكتروني',
    status: 'الحالة',
    fee: 'الرسوم',
    paid: 'تم الدفع',
    requestedAt: 'تاريخ التسجيل',
    yes: 'نعم',
    no: 'لا',
    enrolled: 'مسجّل',
    waitlisted: 'في الانتظار',
    cancelled: 'ملغى',
  },
};

function buildWorkbook(
  course: Course,
  participants: Participant[],
  locale: Locale,
): WorkbookContent {
  const labels = LABELS[locale];
  const header = createHeaderRow(
    labels.name,
    labels.phone,
    labels.email,
    labels.status,
    `${labels.fee} (${course.currency})`,
    labels.paid,
    labels.requestedAt,
  );
  const rows = participants.map(participant => [
    createTextCell(participant.displayName),
    createTextCell(participant.phone),
    createTextCell(participant.email),
    createTextCell(labels[participant.status]),
    createAmountCell(participant.fee, course),
    createTextCell(participant.paid ? labels.yes : labels.no),
    createDateCell(
      shiftToWallClock(participant.requestedAt, course.timeZone),
      'yyyy-mm-dd',
    ),
  ]);
  return {
    locale,
    sheets: [
      {
        name: labels.sheet,
        rows: [header, ...rows],
        columnWidths: [30, 18, 30, 14, 14, 10, 14],
      },
    ],
  };
}

export async function createParticipantWorkbook(
  context: MemberContext,
  courseId: string,
  locale: Locale,
): Promise<BinaryResponse> {
  const course = await getCourse(context, courseId);
  const participants = await listAllParticipants(context.db, course.id);
  return new BinaryResponse({
    contentType: WORKBOOK_CONTENT_TYPE,
    fileName: `participants-${getLocalDate(course.start, course.timeZone)}.xlsx`,
    body: await context.dependencies.renderWorkbook(
      buildWorkbook(course, participants, locale),
    ),
  });
}
