import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button } from '../../../components/common';
import {
  useSaveLabCaseResultsMutation,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CaseFileGrid } from './CaseFileGrid';
import { CaseSection } from './CaseSection';
import { ResultsSheet } from './ResultsSheet';
import { useCaseAccess } from './useCaseAccess';

export function CaseResults({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const sheet = useDisclosure();
  const { isClinic, canReturnResults, canSaveResults } = useCaseAccess(labCase);
  const [saveResults] = useSaveLabCaseResultsMutation();
  const { id, clinicId, results, hasUnsavedResults } = labCase;
  const hasResults = results.length > 0;
  if (!hasResults && !canReturnResults) {
    return null;
  }

  function handleSave() {
    return runAction({
      run: () => saveResults({ organisationId: clinicId, id }).unwrap(),
      successMessage: t('common.saved'),
    });
  }

  return (
    <CaseSection
      title={t('cases.results.title')}
      trailing={
        canReturnResults && (
          <Button
            variant="text"
            label={
              hasResults ? t('cases.results.edit') : t('cases.results.add')
            }
            onPress={sheet.open}
          />
        )
      }
    >
      {!hasResults && (
        <AppText color="textSecondary">{t('cases.results.empty')}</AppText>
      )}
      <CaseFileGrid caseId={id} files={results} />
      {canSaveResults && hasUnsavedResults && (
        <Button
          icon="download-outline"
          label={t('cases.results.save')}
          onPress={handleSave}
        />
      )}
      {isClinic && !hasUnsavedResults && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('cases.results.saved')}
        />
      )}
      {sheet.isOpen && <ResultsSheet labCase={labCase} onClose={sheet.close} />}
    </CaseSection>
  );
}
