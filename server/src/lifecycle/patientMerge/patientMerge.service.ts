import { recordAuditEntry } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  combinePatientRows,
  listUnretainedLinks,
  lockPatientForDeletion,
} from '../../records/index.js';
import { endAccountLink } from '../../scheduling/index.js';
import { DOMAIN_MANIFESTS } from '../domainManifests.js';
import type { MergeInput } from './patientMerge.schemas.js';

/** Moves every record of the duplicate to `patientId`, and deletes the duplicate. */
export async function mergePatients(
  context: MemberContext,
  patientId: string,
  input: MergeInput,
): Promise<void> {
  const { duplicatePatientId: duplicateId, retainedLinkIds = [] } = input;
  if (duplicateId === patientId) {
    throw new InvalidFieldError(
      'duplicatePatientId',
      'invalid',
      'duplicatePatientId must differ from id',
    );
  }
  // Patients are locked in id order, so that two merges cannot deadlock.
  for (const id of [patientId, duplicateId].sort()) {
    const patient = await lockPatientForDeletion(context, id);
    assertCurrentVersion(
      patient,
      id === patientId ? input.version : input.duplicateVersion,
    );
  }

  // An offline copy compares only the patients whom the change feed names, and the route names only `patientId`.
  await publishChange(context, {
    resources: ['patients'],
    recordId: duplicateId,
  });

  const merge = { patientId, duplicateId };
  const endedLinks = await listUnretainedLinks(context, merge, retainedLinkIds);
  for (const link of endedLinks) {
    await endAccountLink(context, link.patientId, link.id);
  }
  for (const manifest of DOMAIN_MANIFESTS) {
    await manifest.mergePatients?.(context, merge);
  }
  await combinePatientRows(context, merge);
  await recordAuditEntry(context, {
    organisationId: context.organisation.id,
    action: 'patients_merged',
    patientId,
  });
}
