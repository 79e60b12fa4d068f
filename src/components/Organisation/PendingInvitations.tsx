import { useTranslation } from 'react-i18next';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListMyInvitationsQuery,
  type Invitation,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import {
  Avatar,
  Button,
  Card,
  Columns,
  InlineQueryView,
  ListRow,
} from '../common';
import { ORGANISATION_ICONS } from './organisationTypes';

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const openWorkspace = useOpenWorkspace();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const {
    id,
    organisationId,
    organisationName: name,
    organisationType,
    role,
  } = invitation;

  function handleAccept() {
    return runAction({
      async run() {
        await acceptInvitation({ id }).unwrap();
        openWorkspace(organisationId);
      },
      successMessage: t('team.joined', { name }),
    });
  }

  function handleDecline() {
    return runAction({
      confirmation: {
        title: t('team.declineTitle'),
        message: t('team.declineMessage', { name }),
        confirmLabel: t('common.decline'),
        isDestructive: true,
      },
      run: () => declineInvitation({ id }).unwrap(),
    });
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar icon={ORGANISATION_ICONS[organisationType]} />}
        title={name}
        subtitle={t('team.invitedAs', { role: t(`team.roles.${role}`) })}
      />
      <Columns>
        <Button label={t('common.accept')} onPress={handleAccept} />
        <Button
          label={t('common.decline')}
          variant="outline"
          onPress={handleDecline}
        />
      </Columns>
    </Card>
  );
}

export function PendingInvitations() {
  const { t } = useTranslation();
  const invitationsQuery = useListMyInvitationsQuery(undefined);
  const isOffline = useAppSelector(selectIsOffline);
  // The connection banner already explains the failure.
  if (isOffline && !invitationsQuery.currentData) {
    return null;
  }
  return (
    <InlineQueryView
      query={invitationsQuery}
      errorMessage={t('team.invitationsUnavailable')}
    >
      {({ items }) =>
        items.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))
      }
    </InlineQueryView>
  );
}
