import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListGroupBuysPages } from '../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import { ChipGroup, PagedList, Toolbar, type ButtonProps } from '../common';
import { GroupBuyRow } from './GroupBuyRow';

const PHASES = enumValues.GroupBuyPhase;

interface GroupBuyListProps {
  /** Shown when no group buy is active. */
  emptyMessage: string;
  createAction?: ButtonProps;
}

export function GroupBuyList({
  emptyMessage,
  createAction,
}: GroupBuyListProps) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<(typeof PHASES)[number]>('active');
  const groupBuys = useListGroupBuysPages({
    organisationId: useOrganisation().id,
    phase,
  });
  useRefetchOnFocus(groupBuys.refetch);

  return (
    <>
      <Toolbar>
        <ChipGroup
          isScrollable
          options={PHASES.map(value => ({
            value,
            label: t(`groupBuys.phases.${value}`),
          }))}
          value={phase}
          onChange={setPhase}
        />
      </Toolbar>
      <PagedList
        isDense
        query={groupBuys}
        renderItem={groupBuy => <GroupBuyRow groupBuy={groupBuy} />}
        mainAction={createAction}
        emptyState={{
          icon: 'people-outline',
          message:
            phase === 'active' ? emptyMessage : t('groupBuys.empty.ended'),
        }}
      />
    </>
  );
}
