import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { readBody, sendConcurrently } from '../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../support/clinicRecords.js';
import { clock, queryDatabase, runJob } from '../support/server.js';

const HEADERS = { 'Idempotency-Key': 'key-1' };

let clinic;
let invoice;

beforeEach(async () => {
  clinic = await createTestClinic();
  invoice = await createIssuedInvoice(clinic);
});

function postPayment(amount, member = clinic) {
  return member.post(
    `/invoices/${invoice.id}/payments`,
    { amount, method: 'cash' },
    HEADERS,
  );
}

async function getPaymentCount() {
  const { payments } = await readBody(clinic.get(`/invoices/${invoice.id}`));
  return payments.length;
}

async function getStoredRecordText() {
  const [{ text }] = await queryDatabase(
    'SELECT idempotency_keys::text AS text FROM idempotency_keys WHERE user_id = $1',
    [clinic.user.id],
  );
  return text;
}

it('returns the first response to a repeated request', async () => {
  const first = await postPayment('100');

  const second = await postPayment('100');

  expect([second.status, second.body]).toEqual([201, first.body]);
});

it('records one payment for concurrent requests with one key', async () => {
  await sendConcurrently(10, () => readBody(postPayment('100')));

  expect(await getPaymentCount()).toBe(1);
});

it('returns the first response to concurrent repeats that the first write has made invalid', async () => {
  const responses = await sendConcurrently(5, () =>
    clinic.post('/patients', { name: 'Omar Saleh', fileNumber: '77' }, HEADERS),
  );

  expect(responses.map(({ status, body }) => [status, body])).toEqual(
    Array(5).fill([201, responses[0].body]),
  );
});

it('returns 422 for the same key with another body', async () => {
  await postPayment('100');

  const response = await postPayment('150');

  expect(response.body).toMatchObject({
    status: 422,
    code: 'idempotency_key_reused',
  });
});

it('does not store the key of a failed write', async () => {
  await postPayment('0.001');

  const response = await postPayment('100');

  expect(response.status).toBe(201);
});

it('scopes a key to its user', async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');
  await postPayment('100');

  await postPayment('100', frontDesk);

  expect(await getPaymentCount()).toBe(2);
});

it('accepts a key again after 24 hours', async () => {
  await postPayment('100');
  clock.advanceTime({ hours: 24 });

  await postPayment('100');

  expect(await getPaymentCount()).toBe(2);
});

it('deletes stored responses once they expire', async () => {
  await postPayment('100');
  clock.advanceTime({ hours: 24 });

  await runJob('deleteExpiredRecords');

  expect(
    await queryDatabase('SELECT 1 FROM idempotency_keys WHERE user_id = $1', [
      clinic.user.id,
    ]),
  ).toEqual([]);
});

it('does not store a link code in plain text', async () => {
  const patient = await createTestPatient(clinic, { birthDate: '1990-05-06' });

  const { code } = await readBody(
    clinic.post(`/patients/${patient.id}/link-codes`, {}, HEADERS),
  );

  expect(await getStoredRecordText()).not.toContain(code);
});

it("does not store a patient's name in plain text", async () => {
  await readBody(clinic.post('/patients', { name: 'Confidential' }, HEADERS));

  expect(await getStoredRecordText()).not.toContain('Confidential');
});

it('returns Arabic text unchanged to a repeated request', async () => {
  const patient = { name: 'منى حسن' };
  await readBody(clinic.post('/patients', patient, HEADERS));

  const response = await clinic.post('/patients', patient, HEADERS);

  expect(response.body).toMatchObject(patient);
});

it('validates a deeply nested body that has a key', async () => {
  const nestedArray = '['.repeat(50_000) + ']'.repeat(50_000);

  const response = await clinic.post(
    `/invoices/${invoice.id}/payments`,
    `{"amount":${nestedArray}}`,
    { ...HEADERS, 'Content-Type': 'application/json' },
  );

  expect(response.status).toBe(422);
});
