import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { CaseCard } from '../../../components/LabCase/CaseCard';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCaseStep } from '../../../services/api/generated';
import { useListLabCasesPages } from '../../../services/api/generatedPages';
import { MoveCaseButton } from './MoveCaseButton';
import { PastCaseLinks } from './PastCaseLinks';

interface BoardColumnProps {
  status: LabCaseStep;
  /** Of the delivered column, only this month's cases are counted. */
  caseCount: number | undefined;
  /** Called on pull to refresh. */
  onRefresh(): void;
}

export function BoardColumn({
  status,
  caseCount = 0,
  onRefresh,
}: BoardColumnProps) {
  const { t } = useTranslation();
  const cases = useListLabCasesPages({
    organisationId: useOrganisation().id,
    status,
  });

  function refetch() {
    onRefresh();
    return cases.refetch();
  }

  return (
    <PagedList
      query={{ ...cases, refetch }}
      header={
        status === 'delivered' ? (
          <PastCaseLinks caseCount={caseCount} />
        ) : undefined
      }
      renderItem={labCase => (
        <CaseCard labCase={labCase} isOnBoard>
          <MoveCaseButton labCase={labCase} variant="outline" />
        </CaseCard>
      )}
      emptyState={{
        icon: 'file-tray-outline',
        message: t(`cases.emptyColumns.${status}`),
      }}
    />
  );
}
