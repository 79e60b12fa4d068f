import supertest from 'supertest';
import { extractText } from 'unpdf';
import { readBody } from './client.js';
import { createIssuedInvoice, createTestPayment } from './clinicRecords.js';
import { server } from './server.js';

export function getInvoice(clinic, { id }) {
  return readBody(clinic.get(`/invoices/${id}`));
}

/** Returns an issued invoice with one payment of `paid`. */
export async function createInvoiceWithPayment(
  clinic,
  { total = '300', paid = total, ...fields } = {},
) {
  const invoice = await createIssuedInvoice(clinic, { total, ...fields });
  await createTestPayment(clinic, invoice, { amount: paid });
  return getInvoice(clinic, invoice);
}

export function postRefund(clinic, invoice, fields = {}) {
  return clinic.post(`/invoices/${invoice.id}/refunds`, {
    amount: '100',
    method: 'cash',
    reason: 'Treatment shortened',
    ...fields,
  });
}

export function createTestRefund(clinic, invoice, fields = {}) {
  return readBody(postRefund(clinic, invoice, fields));
}

/** The parts are due on the first of each month from January 2027, so the first is overdue when a test starts. */
export function buildSchedule(amounts) {
  return amounts.map((amount, index) => ({
    dueDate: `2027-0${index + 1}-01`,
    amount,
  }));
}

export function putInstalments(clinic, invoice, amounts) {
  return clinic.put(`/invoices/${invoice.id}/instalments`, {
    instalments: buildSchedule(amounts),
  });
}

export function postExpense(clinic, fields = {}) {
  return clinic.post('/expenses', {
    category: 'rent',
    amount: '50',
    date: '2027-02-01',
    ...fields,
  });
}

export function createTestExpense(clinic, fields = {}) {
  return readBody(postExpense(clinic, fields));
}

export function getMonthlyReport(clinic, month = '2027-02') {
  return readBody(clinic.get('/reports/monthly', { month }));
}

export async function listMoneyAuditEntries(clinic) {
  const { items } = await readBody(
    clinic.get('/audit-log', { category: 'money' }),
  );
  return items;
}

/** Returns the response body as a Buffer. */
export function downloadDocument(clinic, path, query = {}) {
  return readBody(
    supertest(server)
      .get(clinic.basePath + path)
      .query(query)
      .auth(clinic.user.token, { type: 'bearer' })
      .responseType('blob'),
  );
}

export function getPatientAccount(clinic, patientId) {
  return readBody(clinic.get(`/patients/${patientId}/account`));
}

export function postPatientPayment(clinic, patientId, fields = {}) {
  return clinic.post(`/patients/${patientId}/payments`, {
    amount: '100',
    method: 'cash',
    ...fields,
  });
}

export function createTestDeposit(clinic, patientId, amount = '100') {
  return readBody(
    postPatientPayment(clinic, patientId, { amount, isDeposit: true }),
  );
}

export function postPatientRefund(clinic, patientId, amount) {
  return clinic.post(`/patients/${patientId}/refunds`, {
    amount,
    method: 'cash',
    reason: 'Moved abroad',
  });
}

export function postWriteOff(clinic, invoice, amount = '10') {
  return clinic.post(`/invoices/${invoice.id}/write-offs`, {
    amount,
    reason: 'Hardship',
  });
}

export async function listAmountsDue(clinic, invoices) {
  const details = await Promise.all(
    invoices.map(invoice => getInvoice(clinic, invoice)),
  );
  return details.map(invoice => invoice.amountDue);
}

export const FAMILY_PHONE = '+201005550001';

export function postCheckout(clinic, patientId, fields = {}) {
  return clinic.post(`/patients/${patientId}/checkout`, fields);
}

/** Returns the fields of a checkout that pays `amount` in cash towards invoices of any patients of one family. */
export function buildFamilyPayment(invoices, amount) {
  return {
    dues: invoices.map(({ id }) => ({ invoiceId: id })),
    familyAccounts: invoices.map(({ patientId }) => ({ patientId })),
    payments: [{ method: 'cash', amount }],
  };
}

export async function readPdfText(client, path, query = {}) {
  const pdf = await downloadDocument(client, path, query);
  const { text } = await extractText(new Uint8Array(pdf));
  return text.join('\n');
}
