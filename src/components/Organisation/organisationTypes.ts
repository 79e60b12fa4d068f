import type { OrganisationType } from '../../services/api/generated';
import type { IconName } from '../common';

export const ORGANISATION_TYPES: OrganisationType[] = [
  'clinic',
  'lab',
  'imaging',
  'store',
  'academy',
];

export const ORGANISATION_ICONS: Record<OrganisationType, IconName> = {
  clinic: 'tooth-outline',
  lab: 'flask-outline',
  imaging: 'scan-outline',
  store: 'storefront-outline',
  academy: 'school-outline',
};
