import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { GroupBuy } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListGroupBuysPages } from '../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import {
  Card,
  ChipGroup,
  InfoRow,
  PagedList,
  Toolbar,
  type ButtonProps,
} from '../common';
import { GroupBuySummary } from './GroupBuySummary';

const PHASES = enumValues.GroupBuyPhase;

function GroupBuyCard({ groupBuy }: { groupBuy: GroupBuy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('GroupBuyDetail', { groupBuyId: groupBuy.id })
      }
    >
      <GroupBuySummary groupBuy={groupBuy} maxLineCount={3} />
      <InfoRow
        icon="checkmark-circle-outline"
        label={t('groupBuys.ownQty')}
        value={groupBuy.ownQty?.toString()}
      />
    </Card>
  );
}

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
        query={groupBuys}
        renderItem={groupBuy => <GroupBuyCard groupBuy={groupBuy} />}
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
