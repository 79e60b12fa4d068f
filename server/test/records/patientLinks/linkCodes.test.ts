import { beforeEach, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  BIRTH_DATE,
  createLinkablePatient,
  createLinkCode,
  listItems,
  postLink,
} from '../../support/patientView.js';
import { clock, queryDatabase, runJob } from '../../support/server.js';

const WRONG_CODE_ERRORS = [{ field: 'code', code: 'wrong_link_code' }];

let clinic;
let patient;
let user;
let code;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  user = await signInUser();
  code = await createLinkCode(clinic, patient);
});

function sendWrongBirthDates(count) {
  return sendConcurrently(count, () =>
    postLink(user, code, { birthDate: '1990-01-01' }),
  );
}

it('has 10 base32 characters', () => {
  expect(code).toMatch(/^[A-Z2-7]{10}$/);
});

it('is not stored as plain text', async () => {
  const rows = await queryDatabase('SELECT * FROM patient_link_codes');

  expect(JSON.stringify(rows)).not.toContain(code);
});

it('links the record with the right birth date', async () => {
  const response = await postLink(user, code);

  expect(response.body).toMatchObject({
    patientId: patient.id,
    dependantId: null,
    clinic: { id: clinic.id },
  });
});

it('is accepted in lower case, with separators and lookalike digits', async () => {
  const typedCode = [...code]
    .join(' -')
    .toLowerCase()
    .replaceAll('o', '0')
    .replaceAll('i', '1')
    .replaceAll('2', '٢');

  expect((await postLink(user, typedCode)).status).toBe(201);
});

it('links one of several users who enter it concurrently', async () => {
  const users = await sendConcurrently(5, () => signInUser());

  const responses = await sendConcurrently(5, index =>
    postLink(users[index], code),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 4 });
});

it('returns the first response to a retry with the same Idempotency-Key', async () => {
  const body = { code, birthDate: BIRTH_DATE };
  const headers = { 'Idempotency-Key': 'key-1' };
  const first = await user.post('/me/patient-links', body, headers);

  const retry = await user.post('/me/patient-links', body, headers);

  expect([retry.status, retry.body]).toEqual([201, first.body]);
});

it('expires after 7 days', async () => {
  clock.advanceTime({ days: 7 });

  expect((await postLink(user, code)).body.errors).toEqual(WRONG_CODE_ERRORS);
});

it('is deleted by a job after it expires', async () => {
  clock.advanceTime({ days: 7 });

  await runJob('deleteExpiredLinkCodes');

  expect(await queryDatabase('SELECT 1 FROM patient_link_codes')).toEqual([]);
});

it('creates no link with a wrong birth date', async () => {
  const [response] = await sendWrongBirthDates(1);

  expect(response.body.errors).toEqual([
    { field: 'birthDate', code: 'wrong_birth_date' },
  ]);
  expect(await listItems(user, '/me/patient-links')).toEqual([]);
});

it('is still valid after four wrong birth dates', async () => {
  await sendWrongBirthDates(4);

  expect((await postLink(user, code)).status).toBe(201);
});

it('is invalid for every user after five wrong birth dates', async () => {
  await sendWrongBirthDates(5);

  const response = await postLink(await signInUser(), code);

  expect(response.body.errors).toEqual(WRONG_CODE_ERRORS);
});

it('checks only five of many concurrent wrong birth dates', async () => {
  const responses = await sendWrongBirthDates(9);

  const checkedResponses = responses.filter(
    ({ body }) => body.errors[0].code !== 'wrong_link_code',
  );
  expect(checkedResponses).toHaveLength(5);
});

it('returns 429 after ten wrong codes, even for the right one', async () => {
  await sendConcurrently(10, () => postLink(user, 'AAAAAAAAAA'));

  expect((await postLink(user, code)).status).toBe(429);
});

it('is invalid after the clinic revokes it', async () => {
  await clinic.delete(`/patients/${patient.id}/link-codes`);

  expect((await postLink(user, code)).body.errors).toEqual(WRONG_CODE_ERRORS);
});

it('is refused for a record without a birth date', async () => {
  const { id } = await createTestPatient(clinic);

  const response = await clinic.post(`/patients/${id}/link-codes`);

  expect(response.body.errors).toEqual([
    { field: 'birthDate', code: 'birth_date_missing' },
  ]);
});

it.each(['dentist', 'staff'])(
  'cannot be created by the role %s',
  async role => {
    const member = await addTestMember(clinic, role);

    expect(
      (await member.post(`/patients/${patient.id}/link-codes`)).status,
    ).toBe(403);
  },
);

it.each(['post', 'delete'])(
  'returns 404 to a %s from another clinic',
  async method => {
    const otherClinic = await createTestClinic();

    expect(
      (await otherClinic[method](`/patients/${patient.id}/link-codes`)).status,
    ).toBe(404);
  },
);
