import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  FloatingButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import {
  useAccount,
  useOrganisation,
  usePermission,
} from '../../contexts/SessionContext';
import {
  useLeaveOrganisationMutation,
  useListInvitationsQuery,
  useListMembersQuery,
  type Member,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { joinDetails } from '../../utils/text';
import { InvitationList } from './components/InvitationList';
import { InviteSheet } from './components/InviteSheet';
import { MemberSheet } from './components/MemberSheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const account = useAccount();
  const { id: organisationId, name } = useOrganisation();
  const canManage = usePermission('organisation.administer');
  const membersQuery = useListMembersQuery({ organisationId });
  const invitationsQuery = useListInvitationsQuery(
    { organisationId },
    { skip: !canManage },
  );
  const [leaveOrganisation] = useLeaveOrganisationMutation();
  const [editedMember, setEditedMember] = useSelectedItem(
    membersQuery.currentData?.items,
    'userId',
  );
  const inviteSheet = useDisclosure();

  function handleLeave() {
    return runAction({
      confirmation: {
        title: t('team.leave'),
        message: t('team.leaveMessage', { name }),
        confirmLabel: t('team.leave'),
        isDestructive: true,
      },
      run: () => leaveOrganisation({ organisationId }).unwrap(),
      successMessage: t('team.left', { name }),
    });
  }

  function renderMember(member: Member) {
    const details = joinDetails(
      t(`team.roles.${member.role}`),
      member.role === 'owner' &&
        member.treatsPatients &&
        t('team.treatsPatients'),
      member.isLeaving && t('deletion.account.leaving'),
      member.userId === account.id && t('common.you'),
    );
    return (
      <ListRow
        key={member.userId}
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={details}
        hasChevron={canManage}
        onPress={canManage ? () => setEditedMember(member) : undefined}
      />
    );
  }

  return (
    <Screen title={t('team.title')} subtitle={name}>
      <QueryView query={membersQuery}>
        {({ items }) => (
          <ScrollContent onRefresh={membersQuery.refetch}>
            <ListCard>{items.map(renderMember)}</ListCard>
            {canManage &&
              items.some(
                member => member.treatsPatients && member.userId !== account.id,
              ) && (
                <ListCard>
                  <ListRow
                    icon="pie-chart-outline"
                    title={t('commission.title')}
                    subtitle={t('commission.teamHint')}
                    hasChevron
                    onPress={() => navigation.navigate('Commission')}
                  />
                </ListCard>
              )}
            {canManage && (
              <InvitationList invitationsQuery={invitationsQuery} />
            )}
            {items.length > 1 && (
              <ListCard>
                <ListRow
                  icon="exit-outline"
                  title={t('team.leave')}
                  isDestructive
                  onPress={handleLeave}
                />
              </ListCard>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {canManage && (
        <FloatingButton label={t('team.invite')} onPress={inviteSheet.open} />
      )}
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
      {editedMember && (
        <MemberSheet
          member={editedMember}
          onClose={() => setEditedMember(undefined)}
        />
      )}
    </Screen>
  );
}
