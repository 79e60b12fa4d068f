import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import * as repository from './labCases.repository.js';
import type { LabCase } from './labCases.schemas.js';
import { findLabCase } from './labCaseViews.repository.js';

/** Throws a 404 unless the organisation is the case's clinic or its provider. */
export async function getLabCase(
  { db, organisation, now }: MemberContext,
  id: string,
): Promise<LabCase> {
  return requireFound(await findLabCase(db, organisation, id, now), 'lab case');
}

/** Every write to a case, its comments or its files takes this lock first. */
export async function lockLabCase(
  context: MemberContext,
  id: string,
): Promise<LabCase> {
  await repository.lockLabCases(context.db, context.organisation.id, [id]);
  return getLabCase(context, id);
}

/** Returns null when the other party has not joined. */
export function getPartnerId(
  { organisation }: MemberContext,
  labCase: LabCase,
): string | null {
  return organisation.id === labCase.clinicId
    ? labCase.providerOrgId
    : labCase.clinicId;
}

/** Text or files added after the patient's deletion would never be erased. */
export function assertPatientExists({ patientName }: LabCase): void {
  if (patientName === null) {
    throw new ConflictError(
      'case_patient_deleted',
      'the patient of the case has been deleted',
    );
  }
}
