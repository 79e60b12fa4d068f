import type { Context } from '../../context.js';
import { deleteAllComments } from './labCaseComments.repository.js';
import { deleteCaseFiles } from './labCaseFiles.service.js';
import { clearFreeText } from './labCases.repository.js';

/**
 * Removes the free text, comments and files of a patient's cases, which keep their
 * status and price. Call it in the transaction that deletes the patient, before the DELETE.
 */
export async function erasePatientFromLabCases(
  context: Context,
  patientId: string,
): Promise<void> {
  const caseIds = await clearFreeText(context.db, patientId);
  await deleteCaseFiles(context, caseIds);
  await deleteAllComments(context.db, caseIds);
}
