import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { createNextRevision } from '../../records/index.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import * as repository from './visits.repository.js';
import type { VisitNote, VisitNoteInput } from './visits.schemas.js';

export async function getVisitNote(
  { db, organisation }: MemberContext,
  appointmentId: string,
): Promise<VisitNote> {
  return requireFound(
    await repository.findVisitNote(db, organisation.id, appointmentId),
    'appointment',
  );
}

export function listVisitNotes(
  { db, organisation }: MemberContext,
  appointmentIds: string[],
): Promise<(VisitNote & { appointmentId: string })[]> {
  return repository.listVisitNotes(db, organisation.id, appointmentIds);
}

export async function saveVisitNote(
  context: MemberContext,
  appointmentId: string,
  { text, version }: VisitNoteInput,
): Promise<VisitNote> {
  const appointment = await lockAppointment(context, appointmentId);
  const note = await getVisitNote(context, appointmentId);
  await repository.upsertVisitNote(
    context.db,
    appointment,
    text,
    createNextRevision(context, note.version, version),
  );
  if (text === '' && note.text !== '') {
    await recordAuditEntry(context, {
      organisationId: appointment.clinicId,
      action: 'visit_note_removed',
      patientId: appointment.patientId,
    });
  }
  return getVisitNote(context, appointmentId);
}
