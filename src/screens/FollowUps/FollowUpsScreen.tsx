import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  Screen,
  SegmentedControl,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type {
  FollowUpKind,
  FollowUpStatus,
} from '../../services/api/generated';
import { FollowUpList } from './components/FollowUpList';

const KINDS: FollowUpKind[] = ['confirmation', 'recall'];
const STATUSES: FollowUpStatus[] = ['pending', 'contacted'];

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  const [kind, setKind] = useState<FollowUpKind>('confirmation');
  const [status, setStatus] = useState<FollowUpStatus>('pending');

  function selectKind(selectedKind: FollowUpKind) {
    setKind(selectedKind);
    setStatus('pending');
  }

  return (
    <Screen title={t('followUps.title')} subtitle={name}>
      <Toolbar>
        <SegmentedControl
          options={KINDS.map(value => ({
            value,
            label: t(`followUps.kinds.${value}`),
          }))}
          value={kind}
          onChange={selectKind}
        />
        <ChipGroup
          options={STATUSES.map(value => ({
            value,
            label: t(`followUps.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      {/* The key keeps the rows of one kind from showing, while the other loads, with the wrong message. */}
      <FollowUpList key={kind} kind={kind} status={status} />
    </Screen>
  );
}
