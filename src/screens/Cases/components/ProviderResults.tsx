import { useTranslation } from 'react-i18next';
import { AppText, TitledCard } from '../../../components/common';
import { getRemoveFileConfirmation } from '../../../components/File/attachment';
import { UploadButton } from '../../../components/File/UploadButton';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useAddLabCaseResultMutation,
  useRemoveLabCaseResultMutation,
  type FileSummary,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { CaseFileGrid } from './CaseFileGrid';

export function ProviderResults({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const showToast = useToast();
  const runAction = useAction();
  const [addResult] = useAddLabCaseResultMutation();
  const [removeResult] = useRemoveLabCaseResultMutation();
  const canReturnResults = labCase.allowedActions.includes('returnResults');
  const { id, kind, clinicId, results } = labCase;
  if (!canReturnResults && results.length === 0) {
    return null;
  }

  async function handleUploaded(file: FileSummary) {
    await addResult({ organisationId, id, body: { fileId: file.id } }).unwrap();
    showToast(clinicId ? t('cases.results.sent') : t('common.saved'));
  }

  function handleRemove(file: FileSummary) {
    return runAction({
      confirmation: getRemoveFileConfirmation(file),
      run: () => removeResult({ organisationId, id, fileId: file.id }).unwrap(),
      successMessage: t('cases.results.removed'),
    });
  }

  return (
    <TitledCard title={t('cases.results.title')}>
      {results.length === 0 && (
        <AppText color="textSecondary">
          {clinicId
            ? t('cases.results.empty', { context: kind })
            : t('cases.results.emptyForCustomer', { context: kind })}
        </AppText>
      )}
      <CaseFileGrid
        caseId={id}
        files={results}
        onRemove={canReturnResults ? handleRemove : undefined}
      />
      {canReturnResults && (
        <UploadButton
          label={t('cases.results.add')}
          onUploaded={handleUploaded}
        />
      )}
    </TitledCard>
  );
}
