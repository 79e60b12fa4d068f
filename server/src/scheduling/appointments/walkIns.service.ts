import { assertTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { listDentistHours } from '../workingHours/workingHours.repository.js';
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
    await assertTreatingDentist(context, dentistUserId);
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

/** Returns the caller when they treat patients, or else the clinic's only dentist. */
async function getCallingDentistId({
  db,
  organisation,
  userId,
}: MemberContext): Promise<string> {
  const dentists = await listDentistHours(db, organisation.id);
  const dentist =
    dentists.length === 1
      ? dentists[0]
      : dentists.find(candidate => candidate.userId === userId);
  if (!dentist) {
    throw new InvalidFieldError(
      'dentistUserId',
      'required',
      'dentistUserId is required to seat a walk-in who waits for any dentist',
    );
  }
  return dentist.userId;
}

/** Validates a changed walk-in's dentist, and chooses one for a walk-in who is seated without one. */
export async function resolveWalkInDentistId(
  context: MemberContext,
  previous: Appointment,
  { dentistUserId, seatedAt }: Appointment,
): Promise<string | null> {
  if (dentistUserId === null) {
    return seatedAt === null ? null : getCallingDentistId(context);
  }
  if (dentistUserId !== previous.dentistUserId) {
    await assertTreatingDentist(context, dentistUserId);
  }
  return dentistUserId;
}
