import type {
  AccountParty,
  Organisation,
  PartnerAccount,
} from '../../../services/api/generated';

/** Also the key of the messages that differ between the two parties. */
export function getAccountParty({ type }: Organisation): AccountParty {
  return type === 'clinic' ? 'clinic' : 'provider';
}

/** A clinic enters the amount of an expense when the account is in another currency. */
export function needsExpenseAmount(
  { type, currency }: Organisation,
  account: PartnerAccount,
): boolean {
  return type === 'clinic' && currency !== account.currency;
}
