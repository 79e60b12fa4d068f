import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { lockPatientForDeletion } from '../../records/index.js';
import { MANIFESTS_IN_ERASURE_ORDER } from '../domainManifests.js';

/** Deletes a patient permanently. */
export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  await lockPatientForDeletion(context, patientId);
  for (const manifest of MANIFESTS_IN_ERASURE_ORDER) {
    await manifest.erasePatient?.(context, patientId);
  }
  await recordAuditEntry(context, {
    organisationId: context.organisation.id,
    action: 'patient_deleted',
    patientId,
  });
}
