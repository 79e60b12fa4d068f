import { readBody } from './client.js';
import {
  createExternalLabCase,
  createTestLabCase,
  moveLabCase,
} from './labCases.js';

/** `partner` is a member client, or any object with the account's partnerId as its `id`. */
export function getAccountPath(partner) {
  return `/partner-accounts/${partner.id}`;
}

export async function listAccounts(member) {
  const { items } = await readBody(member.get('/partner-accounts'));
  return items;
}

export function getAccountStatement(member, partner, month = '2027-02') {
  return readBody(
    member.get(`${getAccountPath(partner)}/statement`, { month }),
  );
}

export async function getAccountBalance(member, partner) {
  const { balance } = await readBody(member.get(getAccountPath(partner)));
  return balance;
}

export function setCasePrice(provider, labCase, price) {
  return readBody(provider.patch(`/lab-cases/${labCase.id}`, { price }));
}

/** Without `provider`, the case goes to a lab that has not joined. */
export async function createDeliveredCase(
  clinic,
  provider,
  price,
  fields = {},
) {
  const labCase = provider
    ? await createTestLabCase(clinic, provider, fields)
    : await createExternalLabCase(clinic, fields);
  await setCasePrice(provider ?? clinic, labCase, price);
  await moveLabCase(provider ?? clinic, labCase, 'delivered');
  return labCase;
}

export function postAdjustment(member, partner, fields = {}) {
  return member.post(`${getAccountPath(partner)}/adjustments`, {
    type: 'charge',
    amount: '3000',
    date: '2027-02-01',
    reason: 'Opening balance',
    ...fields,
  });
}

export function createTestAdjustment(member, partner, fields = {}) {
  return readBody(postAdjustment(member, partner, fields));
}

export function postAccountPayment(member, partner, fields = {}) {
  return member.post(`${getAccountPath(partner)}/payments`, {
    amount: '1000',
    method: 'transfer',
    date: '2027-02-01',
    ...fields,
  });
}

export function createAccountPayment(member, partner, fields = {}) {
  return readBody(postAccountPayment(member, partner, fields));
}

export function getAccountPaymentPath(partner, payment) {
  return `${getAccountPath(partner)}/payments/${payment.id}`;
}

/** `answer` is `confirm` or `dispute`. */
export function postPaymentAnswer(member, partner, payment, answer, body = {}) {
  return member.post(
    `${getAccountPaymentPath(partner, payment)}/${answer}`,
    body,
  );
}

export async function listClinicExpenses(clinic) {
  const { items } = await readBody(clinic.get('/expenses', { limit: 100 }));
  return items;
}
