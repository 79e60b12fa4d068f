import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { findPartner } from './partners.repository.js';
import type { Partner, PartnerType } from './partners.schemas.js';

/** Returns a partner that is published in the clinic's country, or throws a 404. */
export async function getPartner(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Partner> {
  return requireFound(
    await findPartner(db, organisation.country, id),
    'partner',
  );
}

/** Like `getPartner`, for an id in the request body: it throws a 422 for `field`. */
export async function resolvePartnerField(
  { db, organisation }: MemberContext,
  field: string,
  id: string,
  type?: PartnerType,
): Promise<Partner> {
  const partner = await findPartner(db, organisation.country, id);
  if (!partner || (type && partner.type !== type)) {
    throw new InvalidFieldError(
      field,
      'partner_unavailable',
      `${field} must be a published ${type ?? 'partner'} in country ${organisation.country}, received ${id}`,
    );
  }
  return partner;
}
