import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createMemberClient, signInUser } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import { createIssuedInvoice } from '../support/clinicRecords.js';
import { listTablesContaining, postRestore } from '../support/deletion.js';
import { getMonthlyReport } from '../support/money.js';
import { queryDatabase } from '../support/server.js';
import { createFirstReleaseDatabase, databaseUrl } from './releasedDatabase.js';

// The columns whose values a migration changes or removes on purpose.
const CHANGED_COLUMNS = {
  idempotency_keys: ['request_hash', 'response_body', 'response_ids'],
  organisations: ['search_text'],
  patients: ['search_text'],
  payments: ['added_discount'],
  products: ['search_text'],
};

/** Returns the rows of every table, by table name. */
async function readTables() {
  const tables = await queryDatabase(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
    FROM pg_tables WHERE schemaname IN ('public', 'suspended') AND tablename <> 'migrations'`);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await queryDatabase(
      `SELECT * FROM ${name} stored ORDER BY stored::text`,
    );
  }
  return rowsByTable;
}

await createFirstReleaseDatabase();
const releasedTables = await readTables();
const appliedMigrations = await migrateDatabase(databaseUrl);
const upgradedTables = await readTables();
const owner = await signInUser({ destination: '+201000000001' });

function getMemberClient(name) {
  const { id } = releasedTables.organisations.find(row => row.name === name);
  return createMemberClient(id, owner);
}

const clinic = getMemberClient('Nile Smile Clinic');

describe('the released database', () => {
  it('lacks every later migration', () => {
    expect(appliedMigrations[0]).toBe('0240_amount_currencies');
  });

  it('has a row in every table', () => {
    const tableNames = Object.keys(releasedTables);

    expect(
      tableNames.filter(name => releasedTables[name].length === 0),
    ).toEqual([]);
  });
});

describe('the upgraded database', () => {
  it.each(Object.keys(releasedTables))('keeps every value of %s', name => {
    const changedColumns = CHANGED_COLUMNS[name] ?? [];
    const expectedRows = releasedTables[name].map(row =>
      Object.fromEntries(
        Object.entries(row).filter(
          ([column]) => !changedColumns.includes(column),
        ),
      ),
    );

    expect(upgradedTables[name.replace('suspended.', '')]).toEqual(
      expect.arrayContaining(
        expectedRows.map(row => expect.objectContaining(row)),
      ),
    );
  });

  it.each([
    ['expenses', 'EGP'],
    ['price_list_items', 'EGP'],
    ['plan_items', 'EGP'],
    ['products', 'KWD'],
    ['courses', 'USD'],
  ])("gives %s their organisation's currency", (tableName, currency) => {
    expect(
      new Set(upgradedTables[tableName].map(row => row.amount_currency)),
    ).toEqual(new Set([currency]));
  });

  it("gives a follow-up contact its appointment's clinic", () => {
    expect(upgradedTables.follow_up_contacts).toMatchObject([
      { clinic_id: clinic.id },
    ]);
  });

  it('holds no link code in plain text', async () => {
    expect(await listTablesContaining('7K3M9QXA')).toEqual([]);
  });

  it('refuses a write with an Idempotency-Key from before the upgrade', async () => {
    const response = await clinic.post(
      '/patients',
      { name: 'Mona Hassan' },
      { 'Idempotency-Key': 'key-1' },
    );

    expect(response.body.code).toBe('idempotency_key_reused');
  });

  it('finds a patient by another spelling of the name', async () => {
    const { items } = await readBody(
      clinic.get('/patients', { query: 'احمد' }),
    );

    expect(items).toMatchObject([{ name: 'ليلى أحمد', fileNumber: '00417' }]);
  });

  it("finds a case by its patient's name", async () => {
    const [labCase] = releasedTables.lab_cases;
    const { name } = releasedTables.patients.find(
      patient => patient.id === labCase.patient_id,
    );

    const { items } = await readBody(clinic.get('/lab-cases', { query: name }));

    expect(items).toMatchObject([{ id: labCase.id }]);
  });

  it('finds a patient by the name without its spaces', async () => {
    const { items } = await readBody(
      clinic.get('/patients', { query: 'ليلىأحمد' }),
    );

    expect(items).toMatchObject([{ name: 'ليلى أحمد' }]);
  });

  it("finds an invoice by its patient's name", async () => {
    const [invoice] = releasedTables.invoices;
    const { name } = releasedTables.patients.find(
      patient => patient.id === invoice.patient_id,
    );

    const { items } = await readBody(clinic.get('/invoices', { query: name }));

    expect(items.map(item => item.id)).toContain(invoice.id);
  });

  it('reports the money of an earlier month', async () => {
    expect(await getMonthlyReport(clinic, '2027-01')).toMatchObject({
      income: '200.00',
      expenses: '75.50',
      outstanding: '250.00',
    });
  });

  it('continues the invoice numbers', async () => {
    const invoice = await createIssuedInvoice(clinic);

    expect(invoice.number).toBe('2');
  });

  it('restores an organisation that was deleted before the upgrade', async () => {
    const deletedClinic = getMemberClient('Giza Clinic');

    await readBody(postRestore(deletedClinic));

    expect(await readBody(deletedClinic.get(''))).toMatchObject({
      published: true,
    });
  });
});
