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
import { BoardColumn } from './components/BoardColumn';
import { ColumnPager } from './components/ColumnPager';

export function CasesBoardScreen() {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<LabCaseStep>('received');
  const countsQuery = useGetLabCaseCountsQuery({
    organisationId: useOrganisation().id,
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
      </Toolbar>
      <ColumnPager
        columns={CASE_STATUSES}
        selectedColumn={selectedStatus}
        renderColumn={status => (
          <BoardColumn
            status={status}
            caseCount={counts[status]}
            onRefresh={countsQuery.refetch}
          />
        )}
        onSelect={selectColumn}
      />
    </TabScreen>
  );
}
