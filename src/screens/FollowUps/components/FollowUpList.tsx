import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  FollowUpKind,
  FollowUpStatus,
} from '../../../services/api/generated';
import { useListFollowUpsPages } from '../../../services/api/generatedPages';
import { FollowUpCard } from './FollowUpCard';

interface FollowUpListProps {
  kind: FollowUpKind;
  status: FollowUpStatus;
}

export function FollowUpList({ kind, status }: FollowUpListProps) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const followUpsQuery = useListFollowUpsPages({
    organisationId,
    kind,
    status,
  });
  return (
    <PagedList
      query={followUpsQuery}
      renderItem={followUp => <FollowUpCard kind={kind} followUp={followUp} />}
      emptyState={{
        icon: 'call-outline',
        message: t(`followUps.empty.${status === 'contacted' ? status : kind}`),
      }}
    />
  );
}
