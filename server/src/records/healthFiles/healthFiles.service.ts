// The caller establishes that the user may access the clinic of `patient`: as a member, or through a patient link.
import { recordAuditEntry } from '../../accounts/index.js';
import type { MemberContext, UserContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import {
  assertBelowLimit,
  NotFoundError,
  requireFound,
} from '../../http/errors.js';
import {
  assertFilesAttachable,
  createFileResponse,
  deleteFiles,
  type FileVariant,
} from '../../platform/index.js';
import {
  isCurrentOrDeletedPatient,
  lockPatient,
} from '../patients/patients.repository.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { createNextRevision } from '../patients/revisions.js';
import type { HealthFileChanges } from './healthFileChanges.schemas.js';
import * as repository from './healthFiles.repository.js';
import type { HealthFile } from './healthFiles.schemas.js';

const MAX_FILE_COUNT = 200;

function recordAccess(
  context: UserContext,
  patient: PatientKey,
  action: 'health_file_read' | 'health_file_changed',
): Promise<void> {
  return recordAuditEntry(context, {
    organisationId: patient.clinicId,
    action,
    patientId: patient.id,
  });
}

async function getHealthFile(
  { db }: UserContext,
  patient: PatientKey,
): Promise<HealthFile> {
  return requireFound(await repository.findHealthFile(db, patient), 'patient');
}

/** Locks the patient, because the health file has no row before its first save. */
async function lockHealthFile(
  context: UserContext,
  patient: PatientKey,
): Promise<HealthFile> {
  await lockPatient(context.db, patient.clinicId, patient.id);
  return getHealthFile(context, patient);
}

/** Returns the health file and records the read in the audit log. */
export async function readHealthFile(
  context: UserContext,
  patient: PatientKey,
): Promise<HealthFile> {
  const healthFile = await getHealthFile(context, patient);
  await recordAccess(context, patient, 'health_file_read');
  return healthFile;
}

/** Records no read. The files are for a phone to store, and it reports those that the user opens. */
export function listHealthFiles(
  { db, organisation }: MemberContext,
  patientIds: string[],
): Promise<HealthFile[]> {
  return repository.listHealthFiles(db, organisation.id, patientIds);
}

/** Records a read of a phone's copy, also when the patient has been deleted since. */
export async function recordOfflineRead(
  context: UserContext,
  patient: PatientKey,
  readAt: string,
): Promise<void> {
  if (!(await isCurrentOrDeletedPatient(context.db, patient))) {
    throw new NotFoundError('patient');
  }
  // The phone's clock can be ahead of the server's.
  const now = new Date(Math.min(Date.parse(readAt), context.now.getTime()));
  await recordAccess({ ...context, now }, patient, 'health_file_read');
}

/** Streams an attached file and records the read in the audit log. */
export async function readHealthFileAttachment(
  context: UserContext,
  patient: PatientKey,
  fileId: string,
  variant: FileVariant,
): Promise<BinaryResponse> {
  if (!(await repository.hasAttachment(context.db, patient, fileId))) {
    throw new NotFoundError('file');
  }
  await recordAccess(context, patient, 'health_file_read');
  return createFileResponse(context, fileId, variant);
}

export async function updateHealthFile(
  context: UserContext,
  patient: PatientKey,
  changes: HealthFileChanges,
): Promise<HealthFile> {
  const healthFile = await lockHealthFile(context, patient);
  await repository.upsertHealthFile(
    context.db,
    patient,
    { ...healthFile, ...changes },
    createNextRevision(context, healthFile.version, changes.version),
  );
  await recordAccess(context, patient, 'health_file_changed');
  return getHealthFile(context, patient);
}

/** Does not increment the version, because an attachment cannot overwrite a concurrent edit. */
export async function attachFileToHealthFile(
  context: UserContext,
  patient: PatientKey,
  fileId: string,
): Promise<void> {
  const { files } = await lockHealthFile(context, patient);
  assertBelowLimit(files.length, MAX_FILE_COUNT, 'health file attachments');
  await assertFilesAttachable(
    context,
    { organisationId: patient.clinicId },
    [fileId],
    { field: 'fileId' },
  );
  if (
    await repository.insertAttachment(context.db, patient, fileId, context.now)
  ) {
    await recordAccess(context, patient, 'health_file_changed');
  }
}

export async function deleteHealthFileAttachment(
  context: UserContext,
  patient: PatientKey,
  fileId: string,
): Promise<void> {
  if (!(await repository.deleteAttachment(context.db, patient, fileId))) {
    throw new NotFoundError('file');
  }
  await deleteFiles(context, [fileId]);
  await recordAccess(context, patient, 'health_file_changed');
}
