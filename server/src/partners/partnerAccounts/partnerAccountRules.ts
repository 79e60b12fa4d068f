import type { OrganisationSettings } from '../../accounts/index.js';
import { listAllowedActions } from '../../http/allowedActions.js';
import type { OrganisationType } from '../../shared/roles.js';
import type {
  AccountParty,
  AccountSettings,
} from './partnerAccounts.schemas.js';
import type {
  PartnerPayment,
  PartnerPaymentStatus,
  PartnerPaymentView,
} from './partnerPayments.schemas.js';

export const ACCOUNT_ORGANISATION_TYPES: OrganisationType[] = [
  'clinic',
  'lab',
  'imaging',
  'store',
];

export const PARTNER_PAYMENT_TRANSITIONS: Record<
  PartnerPaymentStatus,
  PartnerPaymentStatus[]
> = {
  unconfirmed: ['confirmed', 'disputed'],
  disputed: ['confirmed'],
  confirmed: [],
};

export function getAccountParty({ type }: OrganisationSettings): AccountParty {
  return type === 'clinic' ? 'clinic' : 'provider';
}

/** A clinic acts for a provider that has not joined or has been erased. */
export function canAdjustAccount(
  viewer: OrganisationSettings,
  { isShared }: AccountSettings,
): boolean {
  return getAccountParty(viewer) === 'provider' || !isShared;
}

/** Returns the status of a payment that its author has just recorded or corrected. */
export function getInitialPaymentStatus({
  isShared,
}: AccountSettings): PartnerPaymentStatus {
  return isShared ? 'unconfirmed' : 'confirmed';
}

export function isPaymentAuthor(
  viewer: OrganisationSettings,
  { recordedBy }: PartnerPayment,
): boolean {
  return getAccountParty(viewer) === recordedBy;
}

/** The author never disputes a payment, and confirms it only in place of an erased party. */
export function canAnswerPayment(
  viewer: OrganisationSettings,
  { isShared }: AccountSettings,
  payment: PartnerPayment,
  status: PartnerPaymentStatus,
): boolean {
  return (
    !isPaymentAuthor(viewer, payment) || (status === 'confirmed' && !isShared)
  );
}

export function addPartnerPaymentActions(
  viewer: OrganisationSettings,
  account: AccountSettings,
  payment: PartnerPayment,
): PartnerPaymentView {
  const isAuthor = isPaymentAuthor(viewer, payment);
  const nextStatuses = PARTNER_PAYMENT_TRANSITIONS[payment.status].filter(
    status => canAnswerPayment(viewer, account, payment, status),
  );
  const allowedActions = listAllowedActions({
    confirm: nextStatuses.includes('confirmed'),
    dispute: nextStatuses.includes('disputed'),
    edit: isAuthor,
    delete: isAuthor,
    editExpense:
      !isAuthor &&
      payment.expenseAmount !== null &&
      account.currency !== viewer.currency,
  });
  return { ...payment, allowedActions };
}
