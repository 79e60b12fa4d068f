import type { Context, MemberContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { requireFound } from '../../http/errors.js';
import {
  assertFilesAttachable,
  createFileResponse,
  deleteFiles,
  type FileVariant,
} from '../../platform/index.js';
import { getLabCase } from './labCaseAccess.js';
import * as repository from './labCaseFiles.repository.js';

/** Makes `fileIds`, from the request field `field`, the files of `group`. Returns whether the group changed. */
export async function replaceGroupFiles(
  context: MemberContext,
  group: repository.FileGroup,
  field: string,
  fileIds: string[],
): Promise<boolean> {
  const { db, organisation } = context;
  await assertFilesAttachable(
    context,
    { organisationId: organisation.id },
    fileIds,
    { field },
  );
  const addedIds = await repository.linkFiles(db, group, fileIds);
  const removedIds = await repository.unlinkOtherFiles(db, group, fileIds);
  await deleteFiles(context, removedIds);
  return addedIds.length > 0 || removedIds.length > 0;
}

export async function deleteCaseFiles(
  context: Context,
  caseIds: string[],
): Promise<void> {
  await deleteFiles(
    context,
    await repository.unlinkAllFiles(context.db, caseIds),
  );
}

export async function createCaseFileResponse(
  context: MemberContext,
  caseId: string,
  fileId: string,
  variant: FileVariant,
): Promise<BinaryResponse> {
  const labCase = await getLabCase(context, caseId);
  requireFound(
    await repository.findCaseFile(context.db, labCase.id, fileId),
    'file',
  );
  return createFileResponse(context, fileId, variant);
}
