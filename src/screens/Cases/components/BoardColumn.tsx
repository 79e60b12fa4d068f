import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { getCaseKind } from '../../../components/LabCase/caseKind';
import { CaseRow } from '../../../components/LabCase/CaseRow';
import { findNextCaseStatus } from '../../../components/LabCase/caseStatuses';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCase, LabCaseStep } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useListLabCasesPages } from '../../../services/api/generatedPages';
import type { BoardQuery } from './BoardFilters';
import { MoveCaseButton } from './MoveCaseButton';
import { MoveCasesBar } from './MoveCasesBar';
import { PastCaseLinks } from './PastCaseLinks';

const MAX_SELECTED_COUNT = inputLimits.moveLabCases.cases.maxItems;

interface BoardColumnProps {
  status: LabCaseStep;
  boardQuery: BoardQuery;
  /** Of the delivered column, only this month's cases are counted. */
  caseCount: number | undefined;
  /** Called on pull to refresh. */
  onRefresh(): void;
}

export function BoardColumn({
  status,
  boardQuery,
  caseCount = 0,
  onRefresh,
}: BoardColumnProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Undefined unless the user is selecting.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const { id: organisationId, type } = useOrganisation();
  const kind = getCaseKind(type);
  const cases = useListLabCasesPages({
    organisationId,
    status,
    ...boardQuery,
  });
  const items = cases.items ?? [];
  const isFiltered = Object.values(boardQuery).some(Boolean);

  function refetch() {
    onRefresh();
    return cases.refetch();
  }

  function selectCases(ids: string[]) {
    setSelectedIds(ids.slice(0, MAX_SELECTED_COUNT));
  }

  function getSelection({ id }: LabCase, ids: string[]) {
    const isSelected = ids.includes(id);
    return {
      isSelected,
      onToggle: () =>
        selectCases(
          isSelected ? ids.filter(otherId => otherId !== id) : [...ids, id],
        ),
    };
  }

  const selectAction = selectedIds
    ? {
        label: t('cases.board.selectAll'),
        onPress: () => selectCases(items.map(({ id }) => id)),
      }
    : { label: t('cases.board.select'), onPress: () => selectCases([]) };
  const newCaseAction = {
    label: t('cases.new', { context: kind }),
    onPress: () => navigation.navigate('CaseForm', {}),
  };
  const emptyMessage =
    status === 'received'
      ? t('cases.emptyColumns.received', { context: kind })
      : t(`cases.emptyColumns.${status}`);

  return (
    <>
      <PagedList
        isDense
        query={{ ...cases, refetch }}
        header={
          status === 'delivered' ? (
            <PastCaseLinks caseCount={caseCount} />
          ) : undefined
        }
        getSectionTitle={() => t('cases.board.byDueDate')}
        firstSectionAction={status === 'delivered' ? undefined : selectAction}
        renderItem={labCase => (
          <CaseRow
            labCase={labCase}
            isOnBoard
            action={
              findNextCaseStatus(labCase) && (
                <MoveCaseButton labCase={labCase} isIconOnly />
              )
            }
            selection={selectedIds && getSelection(labCase, selectedIds)}
          />
        )}
        mainAction={status === 'received' && !selectedIds && newCaseAction}
        emptyState={{
          icon: 'file-tray-outline',
          message: isFiltered ? t('cases.board.noMatches') : emptyMessage,
        }}
      />
      {selectedIds && (
        <MoveCasesBar
          cases={items.filter(({ id }) => selectedIds.includes(id))}
          onClose={() => setSelectedIds(undefined)}
        />
      )}
    </>
  );
}
