import type { MemberContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { copyFile } from '../files/fileCreation.service.js';
import { attachFileToHealthFile } from '../healthFiles/healthFiles.service.js';
import { assertPatientExists, lockLabCase } from './labCaseAccess.js';
import { recordEvent } from './labCaseActivity.service.js';
import {
  listUnsavedResultIds,
  markResultSaved,
} from './labCaseFiles.repository.js';
import { replaceGroupFiles } from './labCaseFiles.service.js';
import type { LabCaseDetail } from './labCases.schemas.js';
import { getLabCaseDetail } from './labCases.service.js';

export async function replaceResults(
  context: MemberContext,
  caseId: string,
  fileIds: string[],
): Promise<LabCaseDetail> {
  const labCase = await lockLabCase(context, caseId);
  assertPatientExists(labCase);
  const { addedIds } = await replaceGroupFiles(
    context,
    { caseId, purpose: 'result' },
    'fileIds',
    fileIds,
  );
  if (addedIds.length > 0) {
    await recordEvent(context, labCase, 'results_added');
  }
  return getLabCaseDetail(context, caseId);
}

/** The health file gets copies, which stay when the provider removes a result or is deleted. */
export async function saveResultsToHealthFile(
  context: MemberContext,
  caseId: string,
): Promise<LabCaseDetail> {
  const { db } = context;
  const { clinicId, patientId } = await lockLabCase(context, caseId);
  if (patientId === null) {
    throw new NotFoundError('patient');
  }
  for (const fileId of await listUnsavedResultIds(db, caseId)) {
    const copy = await copyFile(context, { organisationId: clinicId }, fileId);
    await attachFileToHealthFile(context, { id: patientId, clinicId }, copy.id);
    await markResultSaved(db, {
      caseId,
      fileId,
      savedPatientId: patientId,
      savedFileId: copy.id,
    });
  }
  return getLabCaseDetail(context, caseId);
}
