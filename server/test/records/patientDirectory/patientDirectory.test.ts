import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { importPatients } from '../../support/imports.js';
import { runTestTransaction } from '../../support/notifications.js';
import { clock, queryDatabase } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function readPage(cursor = undefined, limit = undefined) {
  return readBody(clinic.get('/patient-directory', { cursor, limit }));
}

/** Returns the names on all pages after `startCursor`, and the last cursor. */
async function downloadNames(startCursor = undefined, limit = undefined) {
  const names = [];
  let page = { cursor: startCursor, patients: [], hasNextPage: true };
  while (page.hasNextPage) {
    page = await readPage(page.cursor, limit);
    names.push(...page.patients.map(patient => patient.name));
  }
  return { names: names.toSorted(), cursor: page.cursor };
}

function renamePatient({ id }, name) {
  return readBody(clinic.patch(`/patients/${id}`, { name }));
}

it('returns the fields of the patient list without the personal details or the amount due, and the national phone number', async () => {
  await createTestPatient(clinic, { phone: '01001234567' });
  const { items } = await readBody(clinic.get('/patients'));

  const { patients } = await readPage();

  const { age, sex, address, nationalId, note, amountDue, ...expectedFields } =
    items[0];
  expect(patients).toEqual([
    {
      ...expectedFields,
      formerFileNumbers: null,
      nationalPhone: '01001234567',
    },
  ]);
});

it('returns more than 10,000 patients', async () => {
  await queryDatabase(
    "INSERT INTO patients (clinic_id, name) SELECT $1, 'P' || number FROM generate_series(1, 10001) number",
    [clinic.id],
  );

  const { names } = await downloadNames();

  expect(new Set(names).size).toBe(10_001);
});

it("returns neither another clinic's patients nor its deletions", async () => {
  const otherClinic = await createTestClinic();
  await createTestPatient(otherClinic);
  const { id } = await createTestPatient(otherClinic);
  await readBody(otherClinic.delete(`/patients/${id}`));

  expect(await readPage()).toMatchObject({ patients: [], deletedIds: [] });
});

describe('after a download', () => {
  let patient;
  let cursor;

  beforeEach(async () => {
    patient = await createTestPatient(clinic, { name: 'Adel Zaki' });
    ({ cursor } = await readPage());
  });

  it('returns nothing while nothing changes, even weeks later', async () => {
    clock.advanceTime({ days: 20 });

    expect(await readPage(cursor)).toMatchObject({
      isReset: false,
      patients: [],
      deletedIds: [],
    });
  });

  it('returns a new patient alone', async () => {
    await createTestPatient(clinic, { name: 'Omar Saleh' });

    expect((await downloadNames(cursor)).names).toEqual(['Omar Saleh']);
  });

  it('returns an archived patient', async () => {
    await readBody(clinic.patch(`/patients/${patient.id}`, { archived: true }));

    expect((await readPage(cursor)).patients).toMatchObject([
      { id: patient.id, archived: true },
    ]);
  });

  it('returns imported patients', async () => {
    await importPatients(clinic, [
      'Name,Phone',
      'Mona Hassan,01001234567',
      'Omar Saleh,01001234568',
    ]);

    expect((await downloadNames(cursor, 1)).names).toEqual([
      'Mona Hassan',
      'Omar Saleh',
    ]);
  });

  it('returns the id of a deleted patient once', async () => {
    await readBody(clinic.delete(`/patients/${patient.id}`));

    const page = await readPage(cursor);

    expect(page.deletedIds).toEqual([patient.id]);
    expect((await readPage(page.cursor)).deletedIds).toEqual([]);
  });

  it('returns a change that commits after a later one was read', async () => {
    const earlierDownload = await runTestTransaction(async ({ db }) => {
      await db.query("UPDATE patients SET name = 'Adel Samir' WHERE id = $1", [
        patient.id,
      ]);
      await createTestPatient(clinic, { name: 'Omar Saleh' });
      return downloadNames(cursor);
    });

    const { names } = await downloadNames(earlierDownload.cursor);

    expect([earlierDownload.names, names]).toEqual([
      ['Omar Saleh'],
      ['Adel Samir'],
    ]);
  });

  it('starts again after the table has been rewritten', async () => {
    await queryDatabase('VACUUM FULL patients');

    expect(await readPage(cursor)).toMatchObject({
      isReset: true,
      patients: [{ id: patient.id }],
    });
  });

  it.each([
    ['is ahead of the database', '999999999999:999999999999:'],
    ['is malformed', '9:5:'],
  ])(
    "starts again when the cursor's snapshot %s",
    async (_description, snapshot) => {
      const page = await readPage(cursor.replace(/\..*/, `.${snapshot}..`));

      expect(page).toMatchObject({
        isReset: true,
        patients: [{ id: patient.id }],
      });
    },
  );
});

it('returns a change to an earlier page with the next download', async () => {
  await createTestPatient(clinic);
  await createTestPatient(clinic);
  const firstPage = await readPage(undefined, 1);
  await renamePatient(firstPage.patients[0], 'Mona Adel');
  const lastPage = await readPage(firstPage.cursor, 1);

  const { names } = await downloadNames(lastPage.cursor);

  expect(names).toEqual(['Mona Adel']);
});
