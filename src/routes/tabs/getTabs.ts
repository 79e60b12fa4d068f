import { MoreScreen } from '../../screens/More/MoreScreen';
import type { Membership } from '../../services/api/generated';
import { clinicTabs } from './clinicTabs';
import type { Tab } from './tab';

const moreTab: Tab = {
  name: 'More',
  component: MoreScreen,
  icon: 'grid-outline',
  selectedIcon: 'grid',
};

/** `membership` is undefined in the patient view. */
export function getTabs(membership: Membership | undefined): Tab[] {
  return membership?.organisation.type === 'clinic'
    ? [...clinicTabs[membership.role], moreTab]
    : [moreTab];
}
