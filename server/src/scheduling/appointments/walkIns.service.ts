import {
  assertBookableDentist,
  assertTreatingDentist,
} from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { listBookableDentistIds } from '../workingHours/workingHours.repository.js';
import { insertAppointment } from './appointments.repository.js';
import type {
  Appointment,
  AppointmentDetail,
  NewWalkIn,
} from './appointments.schemas.js';
import { notifyDentists } from './dentistNotifications.service.js';

// Every appointment has a duration. That of a walk-in reserves no time.
const WALK_IN_DURATION_MIN = 30;

export async function createWalkIn(
  context: MemberContext,
  { dentistUserId = null, ...input }: NewWalkIn,
): Promise<AppointmentDetail> {
  if (dentistUserId !== null) {
    await assertBookableDentist(context, dentistUserId);
  }
  const { appointment: walkIn } = requireFound(
    await insertAppointment(context.db, context.organisation.id, {
      ...input,
      dentistUserId,
      start: context.now.toISOString(),
      durationMin: WALK_IN_DURATION_MIN,
      isWalkIn: true,
    }),
    'patient',
  );
  await notifyDentists(context, { next: walkIn });
  return walkIn;
}

/** Returns the caller when they treat patients, or else the only dentist who can be booked. */
async function getCallingDentistId({
  db,
  organisation,
  userId,
}: MemberContext): Promise<string> {
  const dentistIds = await listBookableDentistIds(db, organisation.id);
  const dentistId =
    dentistIds.length === 1
      ? dentistIds[0]
      : dentistIds.find(id => id === userId);
  if (!dentistId) {
    throw new InvalidFieldError(
      'dentistUserId',
      'required',
      'dentistUserId is required to seat a walk-in who waits for any dentist',
    );
  }
  return dentistId;
}

/** Validates a changed walk-in's dentist, and chooses one for a walk-in who is seated without one. */
export async function resolveWalkInDentistId(
  context: MemberContext,
  previous: Appointment,
  { dentistUserId, seatedAt, status }: Appointment,
): Promise<string | null> {
  if (dentistUserId === null) {
    return seatedAt === null ? null : getCallingDentistId(context);
  }
  if (dentistUserId === previous.dentistUserId) {
    return dentistUserId;
  }
  // An attended walk-in records past work, which a dentist who can no longer be booked may have done.
  if (status === 'attended') {
    await assertTreatingDentist(context, dentistUserId);
  } else {
    await assertBookableDentist(context, dentistUserId);
  }
  return dentistUserId;
}
