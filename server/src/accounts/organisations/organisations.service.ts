import type { Context, MemberContext, UserContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { resolveTreatsPatients } from '../../http/permissions.js';
import { getCurrencyFractionDigits } from '../../shared/money.js';
import { parseOrganisationPhoneField } from '../../shared/phone.js';
import {
  insertMembership,
  lockOwnershipCount,
} from './memberships.repository.js';
import * as repository from './organisations.repository.js';
import type { NewOrganisation, Organisation } from './organisations.schemas.js';

const MAX_OWNED_ORGANISATION_COUNT = 50;

export function parsePinFields({
  lat = null,
  lng = null,
}: Pick<NewOrganisation, 'lat' | 'lng'>): Pick<Organisation, 'lat' | 'lng'> {
  if ((lat === null) !== (lng === null)) {
    throw new InvalidFieldError(
      lat === null ? 'lat' : 'lng',
      'required',
      'lat and lng must be given together',
    );
  }
  return { lat, lng };
}

export async function createOrganisation(
  { db, userId }: UserContext,
  input: NewOrganisation,
): Promise<Organisation> {
  if ((await lockOwnershipCount(db, userId)) >= MAX_OWNED_ORGANISATION_COUNT) {
    throw new ConflictError(
      'organisation_limit_reached',
      `a user who owns ${MAX_OWNED_ORGANISATION_COUNT} organisations cannot create another`,
      { limit: MAX_OWNED_ORGANISATION_COUNT },
    );
  }
  const { published = false, treatsPatients = true } = input;
  const organisation = await repository.insertOrganisation(db, {
    ...input,
    ...parsePinFields(input),
    published,
    phone: parseOrganisationPhoneField('phone', input.phone, input.country),
    fractionDigits: getCurrencyFractionDigits(input.currency),
  });
  await insertMembership(db, {
    organisationId: organisation.id,
    userId,
    role: 'owner',
    treatsPatients: resolveTreatsPatients(
      'owner',
      organisation.type,
      treatsPatients,
    ),
  });
  return organisation;
}

export function getOrganisation(
  { db }: Context,
  id: string,
): Promise<Organisation> {
  return repository.getOrganisation(db, id);
}

/** Serialises transactions that check a rule across several rows of the member's organisation. */
export async function lockOrganisation({
  db,
  organisation,
}: Pick<MemberContext, 'db' | 'organisation'>): Promise<void> {
  requireFound(
    await repository.lockOrganisation(db, organisation.id),
    'organisation',
  );
}
