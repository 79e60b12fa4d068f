import { useTranslation } from 'react-i18next';
import {
  InlineQueryView,
  ListCard,
  ListRow,
  MenuButton,
  SectionTitle,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useRevokeInvitationMutation,
  type Invitation,
} from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import { useAction } from '../../../shared/hooks/useAction';
import { formatInstantDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { useShareInvitation } from './useShareInvitation';

function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId, timeZone } = useOrganisation();
  const shareInvitation = useShareInvitation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const destination = formatPhoneNumber(invitation.destination);
  const date = formatInstantDate(invitation.expiresAt, timeZone, 'dayAndMonth');

  function handleRevoke() {
    return runAction({
      confirmation: {
        title: t('team.revoke'),
        message: t('team.revokeMessage', { destination }),
        confirmLabel: t('team.revoke'),
        isDestructive: true,
      },
      run: () =>
        revokeInvitation({ organisationId, id: invitation.id }).unwrap(),
      successMessage: t('team.revoked'),
    });
  }

  const menu = (
    <MenuButton
      title={destination}
      items={[
        {
          icon: 'share-social-outline',
          title: t('team.shareAgain'),
          onPress: () => shareInvitation(invitation),
        },
        {
          icon: 'close-circle-outline',
          title: t('team.revoke'),
          isDestructive: true,
          onPress: handleRevoke,
        },
      ]}
    />
  );
  return (
    <ListRow
      icon="mail-outline"
      title={destination}
      subtitle={joinDetails(
        t(`team.roles.${invitation.role}`),
        t('team.expires', { date }),
      )}
      trailing={menu}
    />
  );
}

export function InvitationList({
  invitationsQuery,
}: {
  invitationsQuery: QueryResult<{ items: Invitation[] }>;
}) {
  const { t } = useTranslation();

  return (
    <InlineQueryView
      query={invitationsQuery}
      errorMessage={t('team.invitationsUnavailable')}
    >
      {({ items }) =>
        items.length > 0 && (
          <>
            <SectionTitle title={t('team.pendingInvitations')} />
            <ListCard>
              {items.map(invitation => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </ListCard>
          </>
        )
      }
    </InlineQueryView>
  );
}
