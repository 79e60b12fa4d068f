import type { MemberContext } from '../../context.js';
import { assertBelowLimit, NotFoundError } from '../../http/errors.js';
import { copyFile } from '../../platform/index.js';
import { attachFileToHealthFile } from '../../records/index.js';
import { addTime } from '../../shared/time.js';
import { assertPatientExists, lockLabCase } from './labCaseAccess.js';
import {
  addEvent,
  notifyPartner,
  recordEvent,
} from './labCaseActivity.service.js';
import { listEvents } from './labCaseEvents.repository.js';
import {
  listGroupFiles,
  listUnsavedResultIds,
  markResultSaved,
} from './labCaseFiles.repository.js';
import { replaceGroupFiles } from './labCaseFiles.service.js';
import type { LabCaseDetail } from './labCases.schemas.js';
import { getLabCaseDetail } from './labCases.service.js';

const MAX_RESULT_COUNT = 50;

/** Files are added one request at a time. Those of one batch share an event in the timeline. */
const BATCH_DURATION = { minutes: 2 };

async function listResultIds(
  { db }: MemberContext,
  caseId: string,
): Promise<string[]> {
  const results = await listGroupFiles(db, { caseId, purpose: 'result' });
  return results.map(file => file.id);
}

async function replaceResults(
  context: MemberContext,
  caseId: string,
  fileIds: string[],
): Promise<void> {
  await replaceGroupFiles(
    context,
    { caseId, purpose: 'result' },
    'fileId',
    fileIds,
  );
}

async function isBatchOpen(
  { db, now }: MemberContext,
  caseId: string,
): Promise<boolean> {
  const lastEvent = (await listEvents(db, caseId)).at(-1);
  return (
    lastEvent?.type === 'results_added' &&
    now < addTime(lastEvent.createdAt, BATCH_DURATION)
  );
}

/** Adding a file again changes nothing, so that a retry is safe. */
export async function addResult(
  context: MemberContext,
  caseId: string,
  fileId: string,
): Promise<LabCaseDetail> {
  const labCase = await lockLabCase(context, caseId);
  assertPatientExists(labCase);
  const resultIds = await listResultIds(context, caseId);
  if (resultIds.includes(fileId)) {
    return getLabCaseDetail(context, caseId);
  }
  assertBelowLimit(resultIds.length, MAX_RESULT_COUNT, 'results');
  await replaceResults(context, caseId, [...resultIds, fileId]);
  if (!(await isBatchOpen(context, caseId))) {
    await addEvent(context, caseId, 'results_added');
  }
  await notifyPartner(context, labCase, 'results_added');
  return getLabCaseDetail(context, caseId);
}

export async function removeResult(
  context: MemberContext,
  caseId: string,
  fileId: string,
): Promise<void> {
  const labCase = await lockLabCase(context, caseId);
  const resultIds = await listResultIds(context, caseId);
  if (!resultIds.includes(fileId)) {
    throw new NotFoundError('result');
  }
  await replaceResults(
    context,
    caseId,
    resultIds.filter(id => id !== fileId),
  );
  await recordEvent(context, labCase, 'result_removed');
}

/** The health file gets copies, which stay when the provider removes a result or is deleted. */
export async function saveResultsToHealthFile(
  context: MemberContext,
  caseId: string,
): Promise<LabCaseDetail> {
  const { db } = context;
  const { clinicId, patientId } = await lockLabCase(context, caseId);
  if (clinicId === null || patientId === null) {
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
