import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  listPatientAuditEntries,
  patchHealthFile,
} from '../../support/patientRecords.js';
import { clock } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

function getHealthFile(client = clinic) {
  return client.get(`/patients/${patient.id}/health-file`);
}

it('starts with allergies that have not been asked about', async () => {
  const response = await getHealthFile();

  expect(response.body).toMatchObject({
    allergies: null,
    conditions: [],
    medications: [],
    files: [],
    version: 0,
  });
});

it('keeps allergies null when only conditions are saved', async () => {
  const response = await patchHealthFile(clinic, patient, {
    conditions: ['Asthma'],
  });

  expect(response.body).toMatchObject({
    allergies: null,
    conditions: ['Asthma'],
    version: 1,
  });
});

it.each([
  { allergies: null },
  { allergies: [] },
  { allergies: ['Penicillin', 'NULL', 'a, "b" {c}'] },
])(
  'returns the allergies $allergies with the patient',
  async ({ allergies }) => {
    await readBody(patchHealthFile(clinic, patient, { allergies }));

    const response = await clinic.get(`/patients/${patient.id}`);

    expect(response.body.allergies).toEqual(allergies);
  },
);

it('removes duplicate entries', async () => {
  const response = await patchHealthFile(clinic, patient, {
    allergies: ['Latex', ' Latex '],
  });

  expect(response.body.allergies).toEqual(['Latex']);
});

describe('a save with a stale version', () => {
  let response;

  beforeEach(async () => {
    await readBody(patchHealthFile(clinic, patient, { allergies: ['Latex'] }));
    response = await patchHealthFile(clinic, patient, { allergies: [] });
  });

  it('gets 409', () => {
    expect(response.body).toMatchObject({ status: 409, code: 'stale_version' });
  });

  it('does not change the newer version', async () => {
    expect(await readBody(getHealthFile())).toMatchObject({
      allergies: ['Latex'],
      version: 1,
    });
  });
});

it('accepts one of ten concurrent first saves', async () => {
  const responses = await sendConcurrently(10, index =>
    patchHealthFile(clinic, patient, { conditions: [`Condition ${index}`] }),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
});

it('returns 422 without a version', async () => {
  const response = await patchHealthFile(clinic, patient, {
    version: undefined,
    allergies: [],
  });

  expect(response.body.errors).toMatchObject([{ field: 'version' }]);
});

it('returns 403 when staff save it', async () => {
  const staff = await addTestMember(clinic, 'staff');

  const response = await patchHealthFile(staff, patient, { allergies: [] });

  expect(response.status).toBe(403);
});

it('returns 404 when another clinic reads it', async () => {
  const response = await getHealthFile(await createTestClinic());

  expect(response.status).toBe(404);
});

it('returns 404 when another clinic saves it', async () => {
  const response = await patchHealthFile(await createTestClinic(), patient, {
    allergies: [],
  });

  expect(response.status).toBe(404);
});

describe('the audit log', () => {
  it('records who read the health file', async () => {
    const staff = await addTestMember(clinic, 'staff');

    await readBody(getHealthFile(staff));

    expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
      { action: 'health_file_read', actorUserId: staff.user.id },
    ]);
  });

  it('records who changed the health file', async () => {
    await readBody(patchHealthFile(clinic, patient, { allergies: ['Latex'] }));

    expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
      { action: 'health_file_changed', actorUserId: clinic.user.id },
    ]);
  });

  it.each([
    { minutes: 2, entryCount: 1 },
    { minutes: 15, entryCount: 2 },
  ])(
    'holds $entryCount of two reads that are $minutes minutes apart',
    async ({ minutes, entryCount }) => {
      await readBody(getHealthFile());
      clock.advanceTime({ minutes });

      await readBody(getHealthFile());

      expect(await listPatientAuditEntries(clinic, patient)).toHaveLength(
        entryCount,
      );
    },
  );

  it('records nothing when the patient is opened', async () => {
    await readBody(clinic.get(`/patients/${patient.id}`));

    expect(await listPatientAuditEntries(clinic, patient)).toEqual([]);
  });
});
