import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Invitation } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatInstantDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phone';

export function useShareInvitation(): (
  invitation: Invitation,
) => Promise<void> {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const { shareText } = useLinks();
  return invitation =>
    shareText(
      t('team.invitationMessage', {
        name: invitation.organisationName,
        destination: formatPhoneNumber(invitation.destination),
        date: formatInstantDate(invitation.expiresAt, timeZone),
      }),
    );
}
