import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createTestConsent,
  createTestEstimate,
  createTestFinding,
} from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { uploadTestFile } from '../../support/files.js';
import { createTestImport } from '../../support/imports.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../../support/labCases.js';
import { mergeTestPatients, postMerge } from '../../support/patientMerge.js';
import {
  attachTestFile,
  createTestPlanItem,
  patchHealthFile,
} from '../../support/patientRecords.js';
import { listItems } from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let patient;
let duplicate;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic, {
    name: 'عبد الله',
    age: 60,
    fileNumber: '12',
    address: 'Giza',
    note: 'Anxious',
  });
  duplicate = await createTestPatient(clinic, {
    name: 'عبدالله',
    phone: '01001234567',
    birthDate: '1961-07-02',
    fileNumber: '870',
    address: 'Maadi',
    note: 'Mornings',
  });
});

it('fills empty details from the duplicate, and keeps both notes', async () => {
  expect(await mergeTestPatients(clinic, patient, duplicate)).toMatchObject({
    name: 'عبد الله',
    phone: '+201001234567',
    birthDate: '1961-07-02',
    fileNumber: '12',
    formerFileNumbers: ['870'],
    address: 'Giza',
    note: 'Anxious\nMornings',
  });
});

it("takes the duplicate's file number when the patient has none", async () => {
  const merged = await mergeTestPatients(
    clinic,
    await createTestPatient(clinic),
    duplicate,
  );

  expect(merged).toMatchObject({ fileNumber: '870', formerFileNumbers: null });
});

it.each([
  [{ allergies: [] }, { allergies: ['Sulfa'] }, { allergies: ['Sulfa'] }],
  [{ allergies: ['Sulfa'] }, { allergies: [] }, { allergies: ['Sulfa'] }],
  [{ allergies: null }, { allergies: [] }, { allergies: [] }],
  [
    { conditions: ['Asthma'] },
    { conditions: ['asthma', 'Hepatitis C'], medications: ['Warfarin'] },
    {
      allergies: null,
      conditions: ['Asthma', 'Hepatitis C'],
      medications: ['Warfarin'],
    },
  ],
])(
  'combines the health entries %j and %j',
  async (entries, duplicateEntries, expectedEntries) => {
    await readBody(patchHealthFile(clinic, patient, entries));
    await readBody(patchHealthFile(clinic, duplicate, duplicateEntries));

    expect(await mergeTestPatients(clinic, patient, duplicate)).toMatchObject(
      expectedEntries,
    );
  },
);

it.each([
  ['only the duplicate', () => [duplicate]],
  ['the duplicate and then the patient', () => [duplicate, patient]],
])(
  'dates the health file by its last edit after edits of %s',
  async (_name, listEditedPatients) => {
    let lastEdit;
    for (const editedPatient of listEditedPatients()) {
      lastEdit = await readBody(
        patchHealthFile(clinic, editedPatient, { allergies: [] }),
      );
      clock.advanceTime({ days: 1 });
    }

    await mergeTestPatients(clinic, patient, duplicate);

    expect(
      await readBody(clinic.get(`/patients/${patient.id}/health-file`)),
    ).toMatchObject({ updatedAt: lastEdit.updatedAt });
  },
);

it.each([
  ['visits', () => createTestAppointment(clinic, { patientId: duplicate.id })],
  ['plan-items', () => createTestPlanItem(clinic, duplicate)],
  ['tooth-findings', () => createTestFinding(clinic, duplicate)],
  [
    'estimates',
    async () =>
      createTestEstimate(clinic, [await createTestPlanItem(clinic, duplicate)]),
  ],
  ['consents', () => createTestConsent(clinic, duplicate)],
])('moves the %s', async (collection, createRecord) => {
  const { id } = await createRecord();

  await mergeTestPatients(clinic, patient, duplicate);

  expect(
    await listItems(clinic, `/patients/${patient.id}/${collection}`),
  ).toMatchObject([{ id }]);
});

it('moves the attachments', async () => {
  const { id } = await attachTestFile(clinic, duplicate);

  await mergeTestPatients(clinic, patient, duplicate);

  const { files } = await readBody(
    clinic.get(`/patients/${patient.id}/health-file`),
  );
  expect(files).toMatchObject([{ id }]);
});

it('moves a lab case, whose result stays saved to the health file', async () => {
  const lab = await createTestPartner();
  const labCase = await createTestLabCase(clinic, lab, {
    patientId: duplicate.id,
  });
  const file = await uploadTestFile(lab);
  const path = `/lab-cases/${labCase.id}`;
  await readBody(lab.post(`${path}/results`, { fileId: file.id }));
  await readBody(clinic.post(`${path}/save-results`));

  await mergeTestPatients(clinic, patient, duplicate);

  expect(await getLabCase(clinic, labCase)).toMatchObject({
    patientId: patient.id,
    hasUnsavedResults: false,
  });
});

describe('after a merge', () => {
  beforeEach(async () => {
    await readBody(patchHealthFile(clinic, duplicate, { allergies: [] }));
    await mergeTestPatients(clinic, patient, duplicate);
  });

  it.each(['870', '87'])(
    'the search %s finds the patient by the old file number',
    async query => {
      expect(await listItems(clinic, '/patients', { query })).toMatchObject([
        { id: patient.id },
      ]);
    },
  );

  it('the old file number is taken', async () => {
    const response = await clinic.post('/patients', {
      name: 'Omar',
      fileNumber: '870',
    });

    expect(response.body.errors).toEqual([
      { field: 'fileNumber', code: 'taken' },
    ]);
  });

  it('the patient can take the old file number', async () => {
    const response = await clinic.patch(`/patients/${patient.id}`, {
      fileNumber: '870',
    });

    expect(response.body.fileNumber).toBe('870');
  });

  it('the next file number follows the old one', async () => {
    expect(await readBody(clinic.get('/next-file-number'))).toEqual({
      fileNumber: '871',
    });
  });

  it("an import matches the duplicate's row to the patient", async () => {
    const { preview } = await createTestImport(clinic, [
      'Name,File no',
      'عبدالله,870',
    ]);

    expect(preview).toMatchObject({ newCount: 0, existingCount: 1 });
  });

  it("the duplicate's 404 names the patient, also after another merge", async () => {
    const thirdPatient = await createTestPatient(clinic);
    await mergeTestPatients(clinic, thirdPatient, patient);

    const response = await clinic.get(`/patients/${duplicate.id}`);

    expect(response.body).toMatchObject({
      status: 404,
      params: { mergedIntoId: thirdPatient.id },
    });
  });

  it("the audit log has the merge, and names the patient in the duplicate's entries", async () => {
    expect(
      await listItems(clinic, '/audit-log', { category: 'patients' }),
    ).toMatchObject([
      { action: 'patients_merged', patientName: patient.name },
      { action: 'health_file_changed', patientName: patient.name },
    ]);
  });
});

it('returns 422 for a merge of a patient with itself', async () => {
  const response = await postMerge(clinic, patient, patient);

  expect(response.body.errors).toEqual([
    { field: 'duplicatePatientId', code: 'invalid' },
  ]);
});

it('returns 409 when the duplicate changed after the preview', async () => {
  await readBody(clinic.patch(`/patients/${duplicate.id}`, { name: 'Omar' }));

  const response = await postMerge(clinic, patient, duplicate, {
    duplicateVersion: duplicate.version,
  });

  expect(response.body.code).toBe('stale_version');
});

it('accepts one of two concurrent merges in opposite directions', async () => {
  const responses = await Promise.all([
    postMerge(clinic, patient, duplicate),
    postMerge(clinic, duplicate, patient),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 404]);
});

it('moves the invoices', async () => {
  const { id } = await createIssuedInvoice(clinic, { patientId: duplicate.id });

  await mergeTestPatients(clinic, patient, duplicate);

  expect(
    await listItems(clinic, '/invoices', { patientId: patient.id }),
  ).toMatchObject([{ id }]);
});
