import type { Attachment } from '../../../components/File/attachment';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { FileSummary } from '../../../services/api/generated';

/** Gives each file the path at which `organisationId` reads it through the case. */
export function getCaseAttachments(
  organisationId: string,
  caseId: string,
  files: FileSummary[],
): Attachment[] {
  return files.map(file => ({
    ...file,
    path: buildApiPath('getLabCaseFile', {
      organisationId,
      id: caseId,
      fileId: file.id,
    }),
  }));
}
