// Cancels what people had booked with a deleted organisation, or an erased user with an academy.
import type { Context } from '../../context.js';
import { cancelFutureAppointments } from '../../scheduling/appointments/appointmentRemoval.repository.js';
import { notifyViewers } from '../../scheduling/appointments/viewers.service.js';
import { cancelPendingRequests } from '../../scheduling/bookingRequests/requestRemoval.repository.js';
import { buildCourseNotification } from '../../directory/courses/courseNotification.js';
import { updateEnrolmentCounts } from '../../directory/courses/courses.repository.js';
import {
  fillFreeSeats,
  lockCourse,
} from '../../directory/courses/courses.service.js';
import {
  cancelCourseEnrolments,
  listUnfinishedAcademyCourses,
  listUnfinishedUserCourses,
} from '../../directory/courses/enrolmentRemoval.repository.js';
import { listActiveUserIds } from '../../directory/courses/enrolments.repository.js';
import {
  notifyMembers,
  notifyUsers,
} from '../../accounts/notifications/notifications.service.js';
import type { Organisation } from '../../accounts/organisations/organisations.schemas.js';

export async function cancelClinicBookings(
  context: Context,
  { id, name }: Organisation,
): Promise<void> {
  const { db, now } = context;
  await notifyUsers(context, await cancelPendingRequests(db, id), {
    code: 'booking_request_cancelled_by_clinic',
    recordId: id,
    params: { name },
  });
  // Unlike appointment_cancelled, this code does not lead to the appointment, which is hidden.
  await notifyViewers(
    context,
    await cancelFutureAppointments(db, id, now),
    'appointment_deleted',
  );
}

export async function cancelAcademyEnrolments(
  context: Context,
  academyId: string,
): Promise<void> {
  const { db, now } = context;
  for (const { id } of await listUnfinishedAcademyCourses(db, academyId, now)) {
    const course = await lockCourse(context, academyId, id);
    await notifyUsers(
      context,
      await listActiveUserIds(db, id),
      buildCourseNotification('course_deleted', course),
    );
    await cancelCourseEnrolments(db, id);
    await updateEnrolmentCounts(db, id);
  }
}

export async function cancelUserEnrolments(
  context: Context,
  userId: string,
): Promise<void> {
  const { db, now } = context;
  const courses = await listUnfinishedUserCourses(db, userId, now);
  for (const { id, academyId } of courses) {
    const course = await lockCourse(context, academyId, id);
    await cancelCourseEnrolments(db, id, userId);
    await fillFreeSeats(context, course);
    await notifyMembers(
      context,
      academyId,
      'records.write',
      buildCourseNotification('enrolment_cancelled', course),
    );
  }
}
