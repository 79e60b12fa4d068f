import { FileGrid } from '../../../components/File/FileGrid';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { FileSummary } from '../../../services/api/generated';
import { getCaseAttachments } from './caseFiles';

export function CaseFileGrid({
  caseId,
  files,
}: {
  caseId: string;
  files: FileSummary[];
}) {
  const { id: organisationId } = useOrganisation();
  if (files.length === 0) {
    return null;
  }
  return <FileGrid files={getCaseAttachments(organisationId, caseId, files)} />;
}
