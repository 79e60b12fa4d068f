import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listPatientAuditEntries } from '../../support/patientRecords.js';
import { START_TIME } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

function reportRead(readAt, member = clinic) {
  return readBody(
    member.post(`/patients/${patient.id}/health-file/reads`, { readAt }),
  );
}

async function listReads() {
  const entries = await listPatientAuditEntries(clinic, patient);
  return entries.filter(entry => entry.action === 'health_file_read');
}

it('records who read the file, and when', async () => {
  const assistant = await addTestMember(clinic, 'staff');

  await reportRead(getCairoInstant('08:00'), assistant);

  expect(await listReads()).toMatchObject([
    { actorUserId: assistant.user.id, createdAt: getCairoInstant('08:00') },
  ]);
});

it('records a repeated report once', async () => {
  await reportRead(getCairoInstant('08:00'));

  await reportRead(getCairoInstant('08:00'));

  expect(await listReads()).toHaveLength(1);
});

it('records a read that is reported after a later online read', async () => {
  await readBody(clinic.get(`/patients/${patient.id}/health-file`));

  await reportRead(getCairoInstant('08:00'));

  expect(await listReads()).toHaveLength(2);
});

it("dates a read from the future at the server's time", async () => {
  await reportRead(getCairoInstant('23:00'));

  expect(await listReads()).toMatchObject([{ createdAt: START_TIME }]);
});

it('records a read of a patient who has been deleted since', async () => {
  await readBody(clinic.delete(`/patients/${patient.id}`));

  await reportRead(getCairoInstant('08:00'));

  expect(await listReads()).toMatchObject([{ patientName: null }]);
});
