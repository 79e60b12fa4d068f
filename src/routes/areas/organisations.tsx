import { AuditLogScreen } from '../../screens/Organisation/AuditLogScreen';
import { CreateOrganisationScreen } from '../../screens/Organisation/CreateOrganisationScreen';
import { InvitationsScreen } from '../../screens/Organisation/InvitationsScreen';
import { ProfileFormScreen } from '../../screens/Organisation/ProfileFormScreen';
import { ProfileScreen } from '../../screens/Organisation/ProfileScreen';
import { TeamScreen } from '../../screens/Team/TeamScreen';
import type { OrganisationType } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type OrganisationRoutes = {
  CreateOrganisation: { type: OrganisationType };
  OrganisationProfile: undefined;
  OrganisationProfileForm: undefined;
  Team: undefined;
  Invitations: undefined;
  AuditLog: undefined;
};

export const organisationsArea = {
  screens: (
    <>
      <Stack.Screen
        name="CreateOrganisation"
        component={CreateOrganisationScreen}
      />
      <Stack.Screen name="OrganisationProfile" component={ProfileScreen} />
      <Stack.Screen
        name="OrganisationProfileForm"
        component={ProfileFormScreen}
      />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'setup',
      titleKey: 'profile.clinicTitle',
      icon: 'business-outline',
      route: { name: 'OrganisationProfile', params: undefined },
      isVisible: membership => membership?.organisation.type === 'clinic',
    },
    {
      group: 'setup',
      titleKey: 'profile.partnerTitle',
      icon: 'business-outline',
      route: { name: 'OrganisationProfile', params: undefined },
      isVisible: membership =>
        membership !== undefined && membership.organisation.type !== 'clinic',
    },
    {
      group: 'setup',
      titleKey: 'team.title',
      icon: 'people-circle-outline',
      route: { name: 'Team', params: undefined },
      isVisible: membership => membership !== undefined,
    },
    {
      group: 'settings',
      titleKey: 'auditLog.title',
      icon: 'shield-checkmark-outline',
      route: { name: 'AuditLog', params: undefined },
      isVisible: membership =>
        membership?.permissions.includes('organisation.administer') ?? false,
    },
  ],
  notifications: {
    invitation_received: {
      icon: 'mail-outline',
      titleKey: 'team.notifications.invited.title',
      bodyKey: 'team.notifications.invited.body',
      opensInAnyWorkspace: true,
      getRoute: () => ({ name: 'Invitations', params: undefined }),
    },
    member_removed: {
      icon: 'person-remove-outline',
      titleKey: 'team.notifications.removed.title',
      bodyKey: 'team.notifications.removed.body',
      opensInAnyWorkspace: true,
      getRoute: () => ({ name: 'Home', params: undefined }),
    },
  },
} satisfies Area;
