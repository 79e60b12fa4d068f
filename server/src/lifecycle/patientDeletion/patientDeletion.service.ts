import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { lockPatientForDeletion } from '../../records/index.js';
import { notifyPatientDeletion } from '../../scheduling/index.js';
import { MANIFESTS_IN_ERASURE_ORDER } from '../domainManifests.js';
import { deleteCompletedImports } from '../imports/imports.repository.js';

/** Deletes a patient permanently. */
export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  await lockPatientForDeletion(context, patientId);
  await notifyPatientDeletion(context, patientId);
  for (const manifest of MANIFESTS_IN_ERASURE_ORDER) {
    await manifest.erasePatient?.(context, patientId);
  }
  // Their previews and problems quote cells that are not linked to a patient, and can be this patient's.
  await deleteCompletedImports(context.db, context.organisation.id);
  await recordAuditEntry(context, {
    organisationId: context.organisation.id,
    action: 'patient_deleted',
    patientId,
  });
}
