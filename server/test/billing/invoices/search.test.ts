import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { clock, queryDatabase } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
  for (const fields of [
    { name: 'Mona Hassan', phone: '01112223334' },
    { name: 'أحمد علي' },
  ]) {
    const patient = await createTestPatient(clinic, fields);
    await createIssuedInvoice(clinic, { patientId: patient.id });
  }
});

async function searchNumbers(member, query) {
  const { items } = await readBody(member.get('/invoices', query));
  return items.map(invoice => invoice.number);
}

it.each([
  ['hassan mo', ['1']],
  ['احمد', ['2']],
  ['0111222', ['1']],
  ['3334', ['1']],
  ['٣٣٣٤', ['1']],
  ['#3334', []],
  ['2', ['2']],
  ['2\ufe0f', ['2']],
  ['#٢', ['2']],
  ['99999999999', []],
])('finds the invoices for "%s"', async (query, expectedNumbers) => {
  expect(await searchNumbers(clinic, { query })).toEqual(expectedNumbers);
});

it('lists the invoice with the number before those whose phone has its digits', async () => {
  await queryDatabase(
    'UPDATE invoice_counters SET last_number = 333 WHERE clinic_id = $1',
    [clinic.id],
  );
  const otherPatient = await createTestPatient(clinic, {
    name: 'Hoda Adel',
    phone: '01000000001',
  });
  await createIssuedInvoice(clinic, { patientId: otherPatient.id });
  clock.advanceTime({ minutes: 1 });
  const patient = await createTestPatient(clinic, {
    name: 'Ziad Ali',
    phone: '01000000334',
  });
  await createIssuedInvoice(clinic, { patientId: patient.id });

  expect(await searchNumbers(clinic, { query: '334' })).toEqual([
    '334',
    '335',
    '1',
  ]);
});

describe("a search by the patient's name", () => {
  let invoice;

  beforeEach(async () => {
    [invoice] = (await readBody(clinic.get('/invoices', { query: '1' }))).items;
  });

  it('finds an invoice', async () => {
    expect(await searchNumbers(clinic, { query: 'mona' })).toEqual(['1']);
  });

  it("follows a change of the patient's name", async () => {
    await readBody(
      clinic.patch(`/patients/${invoice.patientId}`, { name: 'Hoda Adel' }),
    );

    expect(await searchNumbers(clinic, { query: 'adel' })).toEqual(['1']);
  });

  it("does not keep a deleted patient's name", async () => {
    await readBody(clinic.post(`/invoices/${invoice.id}/void`));

    await readBody(clinic.delete(`/patients/${invoice.patientId}`));

    expect(await searchNumbers(clinic, { query: 'mona' })).toEqual([]);
  });
});

it('finds an invoice when over a thousand patients match', async () => {
  await queryDatabase(
    "INSERT INTO patients (clinic_id, name) SELECT $1, 'Mona Adel' FROM generate_series(1, 1100)",
    [clinic.id],
  );

  expect(await searchNumbers(clinic, { query: 'mona' })).toEqual(['1']);
});

it('combines a search with a status', async () => {
  expect(
    await searchNumbers(clinic, { query: 'mona', status: 'paid' }),
  ).toEqual([]);
});

it("does not find another clinic's invoice by its number", async () => {
  expect(await searchNumbers(await createTestClinic(), { query: '1' })).toEqual(
    [],
  );
});
