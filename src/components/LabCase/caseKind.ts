import type {
  LabCaseKind,
  OrganisationType,
} from '../../services/api/generated';

/** A kind is also the i18next `context` that selects a message's wording for imaging. */
export function getCaseKind(providerType: OrganisationType): LabCaseKind {
  return providerType === 'imaging' ? 'imaging_referral' : 'lab_case';
}
