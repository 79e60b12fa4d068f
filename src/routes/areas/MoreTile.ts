import type { ParseKeys } from 'i18next';
import type { IconName } from '../../components/common';
import type { Membership } from '../../services/api/generated';
import type { RootRoute } from '../types';

/** An entry in the grid of the More tab. */
export interface MoreTile {
  titleKey: ParseKeys;
  icon: IconName;
  route: RootRoute;
  /** `membership` is undefined in the patient view. */
  isVisible(membership: Membership | undefined): boolean;
}
