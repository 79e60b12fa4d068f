import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import type { IconName } from '../../components/common';
import type { NotificationDefinitions } from '../../components/Notification/notificationDefinition';
import type { Account, Membership } from '../../services/api/generated';
import type { RootRoute, TabName } from '../types';

export interface Tab {
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn on the corner of the icon. */
  Badge?: ComponentType;
}

/** An entry of the More tab. */
export interface MoreEntry {
  /** `dailyWork` is the grid of tiles; the other groups are the menus below it. */
  group: 'dailyWork' | 'setup' | 'settings';
  titleKey: ParseKeys;
  icon: IconName;
  route: RootRoute;
  /** `membership` is undefined in the patient view. */
  isVisible(membership: Membership | undefined, account: Account): boolean;
}

/** The navigation entries of one feature area. Declare it with `satisfies Area`, which preserves its tab names and codes in the type. */
export interface Area {
  /** Its bottom tabs. `listTabNames` selects the tabs of each role. */
  tabs?: Partial<Record<TabName, Tab>>;
  /** Its screens in the root stack. */
  screens: ReactElement;
  moreEntries?: MoreEntry[];
  /** The definitions of its notification codes. */
  notifications?: NotificationDefinitions;
}
