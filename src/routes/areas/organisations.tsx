import { CreateOrganisationScreen } from '../../screens/Organisation/CreateOrganisationScreen';
import { TeamScreen } from '../../screens/Team/TeamScreen';
import type { OrganisationType } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type OrganisationRoutes = {
  CreateOrganisation: { type: OrganisationType };
  Team: undefined;
};

export const organisationsArea: Area = {
  screens: (
    <>
      <Stack.Screen
        name="CreateOrganisation"
        component={CreateOrganisationScreen}
      />
      <Stack.Screen name="Team" component={TeamScreen} />
    </>
  ),
  tiles: [
    {
      titleKey: 'team.title',
      icon: 'people-circle-outline',
      route: { name: 'Team', params: undefined },
      isVisible: membership => membership !== undefined,
    },
  ],
};
