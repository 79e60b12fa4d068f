import { readBody } from './client.js';

/** Returns the instant of a Cairo winter time, on the tests' start date by default. */
export function getCairoInstant(time, date = '2027-02-01') {
  return new Date(`${date}T${time}:00+02:00`).toISOString();
}

export function createTestPatient(clinic, fields = {}) {
  return readBody(clinic.post('/patients', { name: 'Mona Hassan', ...fields }));
}

/** Books the client's own user at 10:00 with a new patient, unless `fields` overrides that. */
export async function postAppointment(clinic, fields = {}) {
  return clinic.post('/appointments', {
    patientId: fields.patientId ?? (await createTestPatient(clinic)).id,
    dentistUserId: clinic.user.id,
    start: getCairoInstant('10:00'),
    durationMin: 30,
    reason: 'Check-up',
    ...fields,
  });
}

export function createTestAppointment(clinic, fields = {}) {
  return readBody(postAppointment(clinic, fields));
}

export async function postInvoice(clinic, { total = '300', ...fields } = {}) {
  return clinic.post('/invoices', {
    patientId: fields.patientId ?? (await createTestPatient(clinic)).id,
    lines: [{ description: 'Filling', qty: 1, unitPrice: total }],
    ...fields,
  });
}

export function createDraftInvoice(clinic, fields = {}) {
  return readBody(postInvoice(clinic, fields));
}

export async function createIssuedInvoice(clinic, fields = {}) {
  const draft = await createDraftInvoice(clinic, fields);
  return readBody(clinic.post(`/invoices/${draft.id}/issue`));
}

export function createTestPayment(clinic, invoice, fields = {}) {
  return readBody(
    clinic.post(`/invoices/${invoice.id}/payments`, {
      amount: '100',
      method: 'cash',
      ...fields,
    }),
  );
}
