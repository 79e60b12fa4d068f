import { DentistPageScreen } from '../../screens/Explore/DentistPageScreen';
import { ExploreScreen } from '../../screens/Explore/ExploreScreen';
import { ListingScreen } from '../../screens/Explore/ListingScreen';
import { DentistProfileFormScreen } from '../../screens/PublicPage/DentistProfileFormScreen';
import { PagePreviewScreen } from '../../screens/PublicPage/PagePreviewScreen';
import { PublicPageScreen } from '../../screens/PublicPage/PublicPageScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type ExploreRoutes = {
  Explore: undefined;
  Listing: { id: string };
  DentistPage: { name: string; url: string };
  PublicPage: undefined;
  DentistProfileForm: undefined;
  PagePreview: undefined;
};

export const exploreArea = {
  tabs: {
    Explore: {
      component: ExploreScreen,
      icon: 'compass-outline',
      selectedIcon: 'compass',
    },
    PublicPage: {
      component: PublicPageScreen,
      icon: 'globe-outline',
      selectedIcon: 'globe',
    },
  },
  screens: (
    <>
      <Stack.Screen name="Explore" component={ExploreScreen} />
      <Stack.Screen name="Listing" component={ListingScreen} />
      <Stack.Screen name="DentistPage" component={DentistPageScreen} />
      <Stack.Screen name="PublicPage" component={PublicPageScreen} />
      <Stack.Screen
        name="DentistProfileForm"
        component={DentistProfileFormScreen}
      />
      <Stack.Screen name="PagePreview" component={PagePreviewScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'setup',
      titleKey: 'navigation.tabs.PublicPage',
      icon: 'globe-outline',
      route: { name: 'PublicPage', params: undefined },
      // A dentist has it as a tab until Earnings replaces that.
      isVisible: (membership, account) =>
        membership?.role === 'dentist'
          ? account.hasEarnings
          : membership?.treatsPatients === true,
    },
    {
      group: 'dailyWork',
      titleKey: 'navigation.tabs.Explore',
      icon: 'compass-outline',
      route: { name: 'Explore', params: undefined },
      // An academy and the patient view have Explore as a tab.
      isVisible: membership =>
        membership !== undefined && membership.organisation.type !== 'academy',
    },
  ],
} satisfies Area;
