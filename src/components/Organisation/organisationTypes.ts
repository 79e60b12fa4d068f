import type { OrganisationType } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import type { IconName } from '../common';

export const ORGANISATION_TYPES = enumValues.OrganisationType;

export const ORGANISATION_ICONS: Record<OrganisationType, IconName> = {
  clinic: 'tooth-outline',
  lab: 'flask-outline',
  imaging: 'scan-outline',
  store: 'storefront-outline',
  academy: 'school-outline',
};
