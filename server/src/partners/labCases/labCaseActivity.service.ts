import { notifyMembers, type NewNotification } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { getPartnerId } from './labCaseAccess.js';
import { insertEvent } from './labCaseEvents.repository.js';
import { findPatientId } from './labCases.repository.js';
import type {
  LabCase,
  LabCaseEvent,
  LabCaseEventType,
} from './labCases.schemas.js';

type NotifiedEventType = Exclude<LabCaseEventType, 'cancelled'>;

type CaseActivity =
  | NotifiedEventType
  | 'commented'
  | 'comment_edited'
  | 'comment_deleted'
  | 'withdrawn'
  | 'cancelled_by_clinic';

type PriceChange = Pick<LabCaseEvent, 'oldPrice' | 'newPrice'>;

/**
 * In a clinic, notifies the case's dentist, the front desk and the owners. Notifies every member of
 * a provider, and of a clinic whose case names no dentist.
 */
export function notifyCaseParty(
  context: Context,
  partyId: string,
  { clinicId, dentistUserId }: Pick<LabCase, 'clinicId' | 'dentistUserId'>,
  notification: NewNotification,
): Promise<void> {
  return partyId === clinicId && dentistUserId !== null
    ? notifyMembers(context, partyId, 'operations.manage', notification, [
        dentistUserId,
      ])
    : notifyMembers(context, partyId, 'records.read', notification);
}

/** Sends the other party, if it has joined, the notification `case_<activity>`. */
export async function notifyPartner(
  context: MemberContext,
  labCase: LabCase,
  activity: CaseActivity,
): Promise<void> {
  const partnerId = getPartnerId(context, labCase);
  if (partnerId === null) {
    return;
  }
  const patientName =
    partnerId === labCase.clinicId ? labCase.patientName : null;
  await notifyCaseParty(context, partnerId, labCase, {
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

export function addEvent(
  { db, userId, now }: MemberContext,
  caseId: string,
  type: LabCaseEventType,
  priceChange: PriceChange = { oldPrice: null, newPrice: null },
): Promise<void> {
  return insertEvent(db, {
    caseId,
    type,
    ...priceChange,
    actorUserId: userId,
    createdAt: now,
  });
}

/** Adds an event to the timeline, and notifies the other party of it. */
export async function recordEvent(
  context: MemberContext,
  labCase: LabCase,
  type: NotifiedEventType,
  priceChange?: PriceChange,
): Promise<void> {
  await addEvent(context, labCase.id, type, priceChange);
  await notifyPartner(context, labCase, type);
}
