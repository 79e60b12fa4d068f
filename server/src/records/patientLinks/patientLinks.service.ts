import {
  deleteLinkNotifications,
  notifyOtherManagers,
  recordAuditEntry,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { buildWholePage } from '../../http/pagination.js';
import { indexByKey } from '../../shared/collections.js';
import type { FamilyMember } from '../dependants/dependants.schemas.js';
import { lockPatient } from '../patients/patients.repository.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { getPatient } from '../patients/patients.service.js';
import {
  countUsableLinkCodes,
  deleteLinkCodes,
} from './linkCodes.repository.js';
import * as repository from './patientLinks.repository.js';
import type { LinkedAccountList, PatientLink } from './patientLinks.schemas.js';

export const MAX_GUARDIAN_COUNT = 2;

async function assertFamilyMemberUnlinked(
  { db }: Context,
  { id: patientId, clinicId }: PatientKey,
  { userId, dependantId }: FamilyMember,
): Promise<void> {
  const links = await repository.listPatientLinks(db, userId);
  if (links.some(link => link.patientId === patientId)) {
    throw new ConflictError(
      'record_already_linked',
      'the user is already linked to this patient',
    );
  }
  if (
    links.some(
      link => link.clinic.id === clinicId && link.dependantId === dependantId,
    )
  ) {
    throw new ConflictError(
      'family_member_already_linked',
      'the family member is linked to another patient of this clinic',
    );
  }
}

async function assertLinkCapacity(
  { db }: Context,
  patientId: string,
  isGuardian: boolean,
): Promise<void> {
  const accounts = await repository.listLinkedAccounts(db, patientId);
  const guardians = accounts.filter(account => account.relation !== null);
  if (isGuardian && guardians.length >= MAX_GUARDIAN_COUNT) {
    throw new ConflictError(
      'guardian_limit_reached',
      `a patient can have at most ${MAX_GUARDIAN_COUNT} guardians`,
    );
  }
  if (!isGuardian && accounts.some(account => account.relation === null)) {
    throw new ConflictError(
      'own_account_exists',
      'another user has linked this patient as their own record',
    );
  }
}

export async function createPatientLink(
  context: UserContext,
  patient: PatientKey,
  familyMember: FamilyMember,
): Promise<{ id: string }> {
  const { id: patientId, clinicId } = patient;
  // The lock keeps concurrent links from exceeding the guardian limit.
  await lockPatient(context.db, clinicId, patientId);
  await assertFamilyMemberUnlinked(context, patient, familyMember);
  await assertLinkCapacity(
    context,
    patientId,
    familyMember.dependantId !== null,
  );
  await recordAuditEntry(context, {
    organisationId: clinicId,
    action: 'account_linked',
    patientId,
    memberUserId: familyMember.userId,
  });
  return repository.insertPatientLink(
    context.db,
    patient,
    familyMember,
    context.now,
  );
}

export async function getPatientLink(
  { db, userId }: UserContext,
  id: string,
): Promise<PatientLink> {
  return requireFound(
    await repository.findPatientLink(db, userId, id),
    'patient link',
  );
}

async function deletePatientLink(
  context: UserContext,
  id: string,
): Promise<void> {
  const { clinicId, patientId, userId } = requireFound(
    await repository.deletePatientLink(context.db, id),
    'patient link',
  );
  // A grant can predate the link.
  await repository.deleteAppointmentGrants(context.db, userId, patientId);
  await deleteLinkNotifications(context, userId, [patientId]);
  await recordAuditEntry(context, {
    organisationId: clinicId,
    action: 'account_unlinked',
    patientId,
    memberUserId: userId,
  });
}

export async function endPatientLink(
  context: UserContext,
  id: string,
): Promise<void> {
  await getPatientLink(context, id);
  await deletePatientLink(context, id);
}

export async function listLinkedAccounts(
  context: MemberContext,
  patientId: string,
): Promise<LinkedAccountList> {
  const { db, now } = context;
  await getPatient(context, patientId);
  return {
    ...buildWholePage(await repository.listLinkedAccounts(db, patientId)),
    unusedCodeCount: await countUsableLinkCodes(db, patientId, now),
  };
}

/** Also revokes the patient's unused codes, with which the account could otherwise link again. */
export async function unlinkAccount(
  context: MemberContext,
  patientId: string,
  linkId: string,
): Promise<void> {
  const { items } = await listLinkedAccounts(context, patientId);
  requireFound(
    items.find(account => account.id === linkId),
    'patient link',
  );
  await deleteLinkCodes(context.db, patientId);
  await publishChange(context, {
    resources: ['patientLinks', 'appointments', 'bookingRequests'],
    recordId: linkId,
  });
  await deletePatientLink(context, linkId);
}

/** Notifies each of the user's linked clinics once that the user no longer receives notifications. */
export async function notifyLinkedClinics(
  context: Context,
  userId: string,
): Promise<void> {
  const links = await repository.listPatientLinks(context.db, userId);
  // The first link of each clinic is the user's own record, when they have one.
  const firstLinks = indexByKey(links.toReversed(), link => link.clinic.id);
  for (const [clinicId, { patientId, patientName }] of firstLinks) {
    await notifyOtherManagers(
      context,
      clinicId,
      {
        code: 'linked_account_leaving',
        recordId: userId,
        patientId,
        params: { patientId, patientName },
      },
      userId,
    );
  }
}
