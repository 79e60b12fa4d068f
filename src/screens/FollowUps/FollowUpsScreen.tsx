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
import { enumValues } from '../../services/api/generatedConstraints';
import { FollowUpList } from './components/FollowUpList';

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
          options={enumValues.FollowUpKind.map(value => ({
            value,
            label: t(`followUps.kinds.${value}`),
          }))}
          value={kind}
          onChange={selectKind}
        />
        <ChipGroup
          options={enumValues.FollowUpStatus.map(value => ({
            value,
            label: t(`followUps.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      {/* The key remounts the list, so that rows of the previous kind do not render with the message of the new kind. */}
      <FollowUpList key={kind} kind={kind} status={status} />
    </Screen>
  );
}
