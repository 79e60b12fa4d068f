import { FileGrid } from '../../../components/File/FileGrid';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { FileSummary } from '../../../services/api/generated';
import { getCaseAttachments } from './caseFiles';

interface CaseFileGridProps {
  caseId: string;
  files: FileSummary[];
  onRemove?(file: FileSummary): unknown;
}

export function CaseFileGrid({ caseId, files, onRemove }: CaseFileGridProps) {
  const { id: organisationId } = useOrganisation();
  return (
    <FileGrid
      files={getCaseAttachments(organisationId, caseId, files)}
      onRemove={onRemove}
    />
  );
}
