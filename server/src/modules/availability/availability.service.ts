import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { addTime } from '../../shared/time.js';
import type { Slot } from '../appointments/appointments.schemas.js';
import * as repository from './availability.repository.js';

const SEARCH_HORIZON = { days: 14 };

async function findNextFreeStart(
  { db }: MemberContext,
  slot: Slot,
  ignoredAppointmentId: string | null,
): Promise<string> {
  const busyIntervals = await repository.listBusyIntervals(db, {
    dentistUserId: slot.dentistUserId,
    range: {
      start: new Date(slot.start),
      end: addTime(slot.start, SEARCH_HORIZON),
    },
    ignoredAppointmentId,
  });
  let start = slot.start;
  for (const interval of busyIntervals) {
    if (
      addTime(start, { minutes: slot.durationMin }) <= new Date(interval.start)
    ) {
      break;
    }
    start = interval.end;
  }
  return start;
}

/**
 * Checks that the dentist works at this clinic and is free at every clinic, and
 * keeps both true until the transaction ends.
 */
export async function reserveSlot(
  context: MemberContext,
  slot: Slot,
  ignoredAppointmentId: string | null = null,
): Promise<void> {
  const { db, organisation } = context;
  const { dentistUserId, start, durationMin } = slot;
  await repository.lockDentistTime(db, dentistUserId);
  const { treatsPatients, isBusy } = await repository.getDentistState(
    db,
    organisation.id,
    {
      dentistUserId,
      range: {
        start: new Date(start),
        end: addTime(start, { minutes: durationMin }),
      },
      ignoredAppointmentId,
    },
  );
  if (!treatsPatients) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must be a member who treats patients',
    );
  }
  if (isBusy) {
    throw new ConflictError(
      'appointment_conflict',
      `the dentist has an appointment within ${durationMin} minutes from ${start}`,
      {
        nextFreeStart: await findNextFreeStart(
          context,
          slot,
          ignoredAppointmentId,
        ),
      },
    );
  }
}
