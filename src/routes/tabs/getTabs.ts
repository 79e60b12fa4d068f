import { MoreScreen } from '../../screens/More/MoreScreen';
import type { Membership } from '../../services/api/generated';
import { academyTabs } from './academyTabs';
import { clinicTabs } from './clinicTabs';
import { exploreTabs, publicPageTabs } from './exploreTabs';
import { patientViewTabs } from './patientViewTabs';
import { providerTabs } from './providerTabs';
import { storeTabs } from './storeTabs';
import type { Tab } from './tab';

const moreTab: Tab = {
  name: 'More',
  component: MoreScreen,
  icon: 'grid-outline',
  selectedIcon: 'grid',
};

/** `membership` is undefined in the patient view. */
export function getTabs(membership: Membership | undefined): Tab[] {
  switch (membership?.organisation.type) {
    case 'clinic':
      return [
        ...clinicTabs[membership.role],
        ...(membership.role === 'dentist' ? publicPageTabs : []),
        moreTab,
      ];
    case 'lab':
    case 'imaging':
      return [...providerTabs, ...exploreTabs, moreTab];
    case 'store':
      return [...storeTabs, moreTab];
    case 'academy':
      return [...academyTabs, ...exploreTabs, moreTab];
    case undefined:
      return [...patientViewTabs, ...exploreTabs, moreTab];
  }
}
