import { notifyMembers } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { getPartnerId } from './labCaseAccess.js';
import { insertEvent } from './labCaseEvents.repository.js';
import { findPatientId } from './labCases.repository.js';
import type { LabCase, LabCaseEventType } from './labCases.schemas.js';

/** Sends the other party the notification `case_<activity>`. */
export async function notifyPartner(
  context: MemberContext,
  labCase: LabCase,
  activity: LabCaseEventType | 'commented' | 'withdrawn',
): Promise<void> {
  const partnerId = getPartnerId(context, labCase);
  if (partnerId === null) {
    return;
  }
  const patientName =
    partnerId === labCase.clinicId ? labCase.patientName : null;
  await notifyMembers(context, partnerId, 'records.read', {
    code: `case_${activity}`,
    recordId: labCase.id,
    params: {
      number: labCase.number,
      partnerName: context.organisation.name,
      ...(patientName && { patientName }),
    },
    // The provider's view of the case has no patientId.
    patientId: patientName && (await findPatientId(context.db, labCase.id)),
  });
}

/** Adds an event to the timeline, and notifies the other party of it. */
export async function recordEvent(
  context: MemberContext,
  labCase: LabCase,
  type: LabCaseEventType,
): Promise<void> {
  await insertEvent(context.db, {
    caseId: labCase.id,
    type,
    actorUserId: context.userId,
    createdAt: context.now,
  });
  await notifyPartner(context, labCase, type);
}
