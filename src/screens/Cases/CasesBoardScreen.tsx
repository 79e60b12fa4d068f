import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Toolbar } from '../../components/common';
import { CaseSearchButton } from '../../components/LabCase/CaseSearchButton';
import { CASE_STATUSES } from '../../components/LabCase/caseStatuses';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useGetLabCaseCountsQuery,
  type LabCaseStep,
} from '../../services/api/generated';
import { useToday } from '../../shared/hooks/useToday';
import { BoardColumn } from './components/BoardColumn';
import {
  BoardFilters,
  getBoardQuery,
  type BoardFilter,
} from './components/BoardFilters';
import { ColumnPager } from './components/ColumnPager';

export function CasesBoardScreen() {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<LabCaseStep>('received');
  const [filter, setFilter] = useState<BoardFilter>({});
  const { id: organisationId, timeZone } = useOrganisation();
  const boardQuery = getBoardQuery(filter, useToday(timeZone));
  const countsQuery = useGetLabCaseCountsQuery({
    organisationId,
    ...boardQuery,
  });
  const counts: Partial<Record<LabCaseStep, number>> = {
    received: countsQuery.currentData?.received,
    in_work: countsQuery.currentData?.inWork,
    ready: countsQuery.currentData?.ready,
    delivered: countsQuery.currentData?.deliveredThisMonth,
  };

  function selectColumn(status: LabCaseStep) {
    setSelectedStatus(status);
    countsQuery.refetch();
  }

  function formatColumnLabel(status: LabCaseStep): string {
    const label = t(`cases.statuses.${status}`);
    return counts[status] === undefined ? label : `${label} ${counts[status]}`;
  }

  return (
    <TabScreen
      title={t('navigation.tabs.Cases')}
      actions={<CaseSearchButton />}
    >
      <PublishPrompt />
      <Toolbar>
        <SegmentedControl
          options={CASE_STATUSES.map(status => ({
            value: status,
            label: formatColumnLabel(status),
          }))}
          value={selectedStatus}
          onChange={selectColumn}
        />
        <BoardFilters filter={filter} onChange={setFilter} />
      </Toolbar>
      <ColumnPager
        columns={CASE_STATUSES}
        selectedColumn={selectedStatus}
        renderColumn={status => (
          <BoardColumn
            status={status}
            boardQuery={boardQuery}
            caseCount={counts[status]}
            onRefresh={countsQuery.refetch}
          />
        )}
        onSelect={selectColumn}
      />
    </TabScreen>
  );
}
