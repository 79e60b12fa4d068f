import {
  lockProfile,
  updateProfile,
  type OrganisationProfile,
  type ProfileChanges,
} from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { updateUnpricedWorkCurrency } from '../../partners/index.js';
import { hasAmounts } from './currencyLock.repository.js';
import type { ProfileResponse } from './currencyLock.schemas.js';

export async function addCurrencyLock(
  { db }: Context,
  profile: OrganisationProfile,
): Promise<ProfileResponse> {
  return { ...profile, isCurrencyFixed: await hasAmounts(db, profile.id) };
}

export async function updateProfileAndCurrency(
  context: MemberContext,
  changes: ProfileChanges,
): Promise<ProfileResponse> {
  const { id, currency } = await lockProfile(context);
  const isCurrencyFixed = await hasAmounts(context.db, id);
  if (isCurrencyFixed && changes.currency && changes.currency !== currency) {
    throw new ConflictError(
      'currency_fixed',
      `currency cannot change to ${changes.currency}: amounts in ${currency} exist`,
    );
  }
  const profile = await updateProfile(context, changes);
  if (profile.currency !== currency) {
    await updateUnpricedWorkCurrency(context);
  }
  return { ...profile, isCurrencyFixed };
}
