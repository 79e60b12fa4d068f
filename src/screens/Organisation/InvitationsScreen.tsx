import { useTranslation } from 'react-i18next';
import { QueryView, Screen, VirtualList } from '../../components/common';
import { InvitationCard } from '../../components/Organisation/PendingInvitations';
import { useListMyInvitationsQuery } from '../../services/api/generated';

export function InvitationsScreen() {
  const { t } = useTranslation();
  const invitationsQuery = useListMyInvitationsQuery(undefined);
  return (
    <Screen title={t('team.myInvitations')}>
      <QueryView query={invitationsQuery}>
        {({ items }) => (
          <VirtualList
            items={items}
            renderItem={invitation => (
              <InvitationCard invitation={invitation} />
            )}
            emptyState={{
              icon: 'mail-open-outline',
              message: t('team.noOpenInvitations'),
            }}
            onRefresh={invitationsQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
