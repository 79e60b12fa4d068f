import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { createNextRevision } from '../../records/index.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import { findVisitNote, upsertVisitNote } from './visits.repository.js';
import type { VisitNote, VisitNoteInput } from './visits.schemas.js';

export async function getVisitNote(
  { db, organisation }: MemberContext,
  appointmentId: string,
): Promise<VisitNote> {
  return requireFound(
    await findVisitNote(db, organisation.id, appointmentId),
    'appointment',
  );
}

export async function saveVisitNote(
  context: MemberContext,
  appointmentId: string,
  { text, version }: VisitNoteInput,
): Promise<VisitNote> {
  const appointment = await lockAppointment(context, appointmentId);
  const note = await getVisitNote(context, appointmentId);
  await upsertVisitNote(
    context.db,
    appointment,
    text,
    createNextRevision(context, note.version, version),
  );
  return getVisitNote(context, appointmentId);
}
