import { expect, it } from 'vitest';
import { createTestClinic } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../support/clinicRecords.js';
import { putVisitNote } from '../support/patientRecords.js';
import { queryDatabase } from '../support/server.js';

const clinic = await createTestClinic();
await queryDatabase(
  "INSERT INTO patients (clinic_id, name) SELECT $1, 'Mona Adel' FROM generate_series(1, 30)",
  [clinic.id],
);

async function getEncoding(path) {
  const { status, headers } = await clinic.get(path);
  expect(status).toBe(200);
  return headers['content-encoding'];
}

it('leaves a response of a few kilobytes uncompressed', async () => {
  expect(await getEncoding('/patients')).toBeUndefined();
});

it('compresses a response of that size from a route with isCompressed', async () => {
  expect(await getEncoding('/patient-directory')).toBe('gzip');
});

it('compresses a long response', async () => {
  const patient = await createTestPatient(clinic);
  for (let hour = 10; hour < 17; hour += 1) {
    const appointment = await createTestAppointment(clinic, {
      patientId: patient.id,
      start: getCairoInstant(`${hour}:00`),
    });
    await readBody(putVisitNote(clinic, appointment, 'a'.repeat(5000)));
  }

  expect(await getEncoding(`/patients/${patient.id}/visits`)).toBe('gzip');
});

it('leaves a streamed download uncompressed', async () => {
  expect(await getEncoding('/export')).toBeUndefined();
});
