import { useTranslation } from 'react-i18next';
import { Banner, Button, TitledCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useSaveLabCaseResultsMutation,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { CaseFileGrid } from './CaseFileGrid';

export function ClinicResults({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canSave = labCase.allowedActions.includes('saveResults');
  const [saveResults] = useSaveLabCaseResultsMutation();
  const organisationId = useOrganisation().id;
  const { id, results, hasUnsavedResults } = labCase;
  if (results.length === 0) {
    return null;
  }

  function handleSave() {
    return runAction({
      run: () => saveResults({ organisationId, id }).unwrap(),
      successMessage: t('common.saved'),
    });
  }

  return (
    <TitledCard title={t('cases.results.title')}>
      <CaseFileGrid caseId={id} files={results} />
      {hasUnsavedResults && canSave && (
        <Button
          variant="outline"
          icon="download-outline"
          label={t('cases.results.save')}
          onPress={handleSave}
        />
      )}
      {!hasUnsavedResults && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('cases.results.saved')}
        />
      )}
    </TitledCard>
  );
}
