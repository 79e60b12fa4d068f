import { readBody } from './client.js';
import { createIssuedInvoice } from './clinicRecords.js';
import { createInvoiceWithPayment } from './money.js';

/** `dentist` is a member client. */
export function putTerms(clinic, dentist, fields = {}) {
  return clinic.put(`/members/${dentist.user.id}/commission-terms`, {
    percent: '40',
    labCostDeduction: 'before_percent',
    startMonth: '2027-01',
    ...fields,
  });
}

export function setTestTerms(clinic, dentist, fields = {}) {
  return readBody(putTerms(clinic, dentist, fields));
}

export function createTestPayout(clinic, dentist, fields = {}) {
  return readBody(
    clinic.post(`/members/${dentist.user.id}/payouts`, {
      amount: '2000',
      date: '2027-02-01',
      ...fields,
    }),
  );
}

/** Returns a paid invoice of the dentist. */
export function collectForDentist(clinic, dentist, total) {
  return createInvoiceWithPayment(clinic, {
    total,
    dentistUserId: dentist.user.id,
  });
}

export function getCommissions(clinic, month = '2027-02') {
  return readBody(clinic.get('/commissions', { month }));
}

export function getCommission(clinic, dentist, month = '2027-02') {
  return readBody(clinic.get(`/commissions/${dentist.user.id}`, { month }));
}

/** Each of `shares` is `[dentist, unitPrice]`. A line without a dentist belongs to the invoice's. */
export function createSharedInvoice(clinic, shares, fields = {}) {
  const lines = shares.map(([dentist, unitPrice], index) => ({
    description: `Treatment ${index + 1}`,
    qty: 1,
    unitPrice,
    dentistUserId: dentist?.user.id,
  }));
  return createIssuedInvoice(clinic, { lines, ...fields });
}
