// A payment lowers the balance once the provider has recorded or confirmed it, and is an expense once the clinic has.
import { isDeepStrictEqual } from 'node:util';
import {
  deleteSourcedExpense,
  saveSourcedExpense,
} from '../../billing/index.js';
import type { MemberContext } from '../../context.js';
import {
  assertTransition,
  ForbiddenError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import {
  addPartnerPaymentActions,
  canAnswerPayment,
  getAccountParty,
  getInitialPaymentStatus,
  isPaymentAuthor,
  PARTNER_PAYMENT_TRANSITIONS,
} from './partnerAccountRules.js';
import type {
  AccountRecordParams,
  AccountSettings,
} from './partnerAccounts.schemas.js';
import {
  getAccountSettings,
  lockPartnerAccount,
  notifyAccountPartner,
  parseDatedAmount,
} from './partnerAccounts.service.js';
import * as repository from './partnerPayments.repository.js';
import type {
  NewPartnerPayment,
  PartnerPayment,
  PartnerPaymentChanges,
  PartnerPaymentView,
  PaymentConfirmation,
  PaymentDispute,
} from './partnerPayments.schemas.js';

async function getPayment(
  { db, organisation }: MemberContext,
  account: AccountSettings,
  id: string,
): Promise<PartnerPaymentView> {
  const payment = await repository.findAccountPayment(
    db,
    organisation.id,
    account.id,
    id,
  );
  return addPartnerPaymentActions(
    organisation,
    account,
    requireFound(payment, 'payment'),
  );
}

async function lockPayment(
  context: MemberContext,
  { partnerId, id }: AccountRecordParams,
) {
  const account = await lockPartnerAccount(context, partnerId);
  await repository.lockAccountPayment(context.db, account.id, id);
  return { account, payment: await getPayment(context, account, id) };
}

function assertPaymentAuthor(
  { organisation }: MemberContext,
  payment: PartnerPayment,
): void {
  if (!isPaymentAuthor(organisation, payment)) {
    throw new ForbiddenError(
      `only the ${payment.recordedBy} can correct or delete this payment`,
    );
  }
}

/** Does nothing for the provider. `enteredAmount` applies when the clinic's currency differs from the account's. */
async function saveOwnExpense(
  context: MemberContext,
  account: AccountSettings,
  { id, amount, date }: Pick<PartnerPayment, 'id' | 'amount' | 'date'>,
  enteredAmount: string | null | undefined,
): Promise<void> {
  const { type, currency, fractionDigits } = context.organisation;
  if (type !== 'clinic') {
    return;
  }
  const expenseAmount = currency === account.currency ? amount : enteredAmount;
  if (!expenseAmount) {
    throw new InvalidFieldError(
      'expenseAmount',
      'required',
      `expenseAmount in ${currency} is required for an account in ${account.currency}`,
    );
  }
  await saveSourcedExpense(
    context,
    { type: 'partner_payment', id },
    {
      category: account.partnerType === 'store' ? 'supplies' : 'lab',
      amount: parseAmountField('expenseAmount', expenseAmount, fractionDigits),
      date,
    },
  );
}

export async function listPartnerPayments(
  context: MemberContext,
  partnerId: string,
  month: string | undefined,
): Promise<PartnerPaymentView[]> {
  const { db, organisation } = context;
  const account = await getAccountSettings(context, partnerId);
  const payments = await repository.listAccountPayments(
    db,
    organisation.id,
    account.id,
    month,
  );
  return payments.map(payment =>
    addPartnerPaymentActions(organisation, account, payment),
  );
}

export async function createPartnerPayment(
  context: MemberContext,
  partnerId: string,
  { expenseAmount, ...input }: NewPartnerPayment,
): Promise<PartnerPaymentView> {
  const { db, now, organisation } = context;
  const account = await lockPartnerAccount(context, partnerId);
  const values = {
    ...parseDatedAmount(context, account, input),
    recordedBy: getAccountParty(organisation),
    status: getInitialPaymentStatus(account),
  };
  const { id } = await repository.insertAccountPayment(
    db,
    account.id,
    values,
    now,
  );
  await saveOwnExpense(context, account, { id, ...values }, expenseAmount);
  await notifyAccountPartner(
    context,
    account,
    'account_payment_recorded',
    values,
  );
  return getPayment(context, account, id);
}

/** The other party answered the previous values, so a corrected payment awaits its answer again. */
async function correctPayment(
  context: MemberContext,
  account: AccountSettings,
  payment: PartnerPayment,
): Promise<void> {
  assertPaymentAuthor(context, payment);
  if (payment.recordedBy === 'provider') {
    await deleteSourcedExpense(context, {
      type: 'partner_payment',
      id: payment.id,
    });
  }
  await repository.updateAccountPayment(context.db, {
    ...payment,
    status: getInitialPaymentStatus(account),
    disputeReason: '',
  });
  await notifyAccountPartner(
    context,
    account,
    'account_payment_corrected',
    payment,
  );
}

/** The author changes any field. A clinic that confirmed the payment changes only `expenseAmount`. */
export async function updatePartnerPayment(
  context: MemberContext,
  params: AccountRecordParams,
  { version, expenseAmount, ...changes }: PartnerPaymentChanges,
): Promise<PartnerPaymentView> {
  const { account, payment } = await lockPayment(context, params);
  assertCurrentVersion(payment, version);
  const changedPayment = parseDatedAmount(context, account, {
    ...payment,
    ...changes,
  });
  if (!isDeepStrictEqual(changedPayment, payment)) {
    await correctPayment(context, account, changedPayment);
  } else if (expenseAmount !== undefined && payment.expenseAmount !== null) {
    await repository.advancePaymentVersion(context.db, payment.id);
  }
  if (payment.expenseAmount !== null) {
    await saveOwnExpense(
      context,
      account,
      changedPayment,
      expenseAmount ?? payment.expenseAmount,
    );
  }
  return getPayment(context, account, payment.id);
}

async function answerPayment(
  context: MemberContext,
  params: AccountRecordParams,
  status: 'confirmed' | 'disputed',
  { version, reason = '' }: PaymentDispute,
) {
  const { account, payment } = await lockPayment(context, params);
  if (!canAnswerPayment(context.organisation, account, payment, status)) {
    throw new ForbiddenError(
      'only the other party can confirm or dispute a payment',
    );
  }
  assertTransition(PARTNER_PAYMENT_TRANSITIONS, payment.status, status);
  assertCurrentVersion(payment, version);
  await repository.updateAccountPayment(context.db, {
    ...payment,
    status,
    disputeReason: reason,
  });
  await notifyAccountPartner(
    context,
    account,
    `account_payment_${status}`,
    payment,
  );
  return { account, payment };
}

export async function confirmPartnerPayment(
  context: MemberContext,
  params: AccountRecordParams,
  { version, expenseAmount }: PaymentConfirmation,
): Promise<PartnerPaymentView> {
  const { account, payment } = await answerPayment(
    context,
    params,
    'confirmed',
    { version },
  );
  await saveOwnExpense(
    context,
    account,
    payment,
    expenseAmount ?? payment.expenseAmount,
  );
  return getPayment(context, account, payment.id);
}

export async function disputePartnerPayment(
  context: MemberContext,
  params: AccountRecordParams,
  dispute: PaymentDispute,
): Promise<PartnerPaymentView> {
  const { account } = await answerPayment(context, params, 'disputed', dispute);
  return getPayment(context, account, params.id);
}

export async function deletePartnerPayment(
  context: MemberContext,
  params: AccountRecordParams,
): Promise<void> {
  const { account, payment } = await lockPayment(context, params);
  assertPaymentAuthor(context, payment);
  await deleteSourcedExpense(context, {
    type: 'partner_payment',
    id: payment.id,
  });
  await repository.deleteAccountPayment(context.db, payment.id);
  await notifyAccountPartner(
    context,
    account,
    'account_payment_deleted',
    payment,
  );
}
