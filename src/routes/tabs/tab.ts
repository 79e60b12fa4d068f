import type { ComponentType } from 'react';
import type { IconName } from '../../components/common';
import type { TabName } from '../types';

export interface Tab {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn on the corner of the icon. */
  Badge?: ComponentType;
}
