import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { queryDatabase } from '../../support/server.js';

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
  ['2', ['2']],
  ['#٢', ['2']],
  ['99999999999', []],
])('finds the invoices for "%s"', async (query, expectedNumbers) => {
  expect(await searchNumbers(clinic, { query })).toEqual(expectedNumbers);
});

describe('when hundreds of patients match', () => {
  let invoice;

  beforeEach(async () => {
    await queryDatabase(
      "INSERT INTO patients (clinic_id, name) SELECT $1, 'Mona Adel' FROM generate_series(1, 300)",
      [clinic.id],
    );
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
