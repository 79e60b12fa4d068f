import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createTestAppointment } from '../../support/clinicRecords.js';
import { putVisitNote } from '../../support/patientRecords.js';
import { START_TIME } from '../../support/server.js';

let clinic;
let appointment;

beforeEach(async () => {
  clinic = await createTestClinic();
  appointment = await createTestAppointment(clinic);
});

it('records who saved the note, and when', async () => {
  const dentist = await addTestMember(clinic, 'dentist');

  const response = await putVisitNote(dentist, appointment, 'Filled 36.');

  expect(response.body).toEqual({
    text: 'Filled 36.',
    version: 1,
    updatedAt: START_TIME,
    updatedByName: 'Dr. Salma Nour',
  });
});

it("lists the note with the patient's visits", async () => {
  await readBody(putVisitNote(clinic, appointment, 'Filled 36.'));

  const response = await clinic.get(
    `/patients/${appointment.patientId}/visits`,
  );

  expect(response.body.items).toMatchObject([
    { id: appointment.id, note: 'Filled 36.' },
  ]);
});

it('removes the note when empty text is saved', async () => {
  const note = await readBody(putVisitNote(clinic, appointment, 'Filled 36.'));

  const response = await putVisitNote(clinic, appointment, '', note.version);

  expect(response.body.text).toBe('');
});

it('accepts one of five concurrent saves', async () => {
  const responses = await sendConcurrently(5, index =>
    putVisitNote(clinic, appointment, `Note ${index}`),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
});

it('returns 403 when staff save a note', async () => {
  const response = await putVisitNote(
    await addTestMember(clinic, 'staff'),
    appointment,
    'Note',
  );

  expect(response.status).toBe(403);
});

it('returns 404 when another clinic reads the note', async () => {
  const otherClinic = await createTestClinic();

  const response = await otherClinic.get(
    `/appointments/${appointment.id}/note`,
  );

  expect(response.status).toBe(404);
});

it('returns 404 when another clinic saves a note', async () => {
  const response = await putVisitNote(
    await createTestClinic(),
    appointment,
    'Note',
  );

  expect(response.status).toBe(404);
});
