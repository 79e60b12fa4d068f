import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('stores the sex, address, national id and note', async () => {
  const details = {
    sex: 'female',
    address: '9 Nile Street',
    note: 'Prefers mornings.\nCall her son.',
  };
  const { id } = await createTestPatient(clinic, {
    ...details,
    nationalId: '٢٨٥٠٣١٤',
  });

  const response = await clinic.get(`/patients/${id}`);

  expect(response.body).toMatchObject({ ...details, nationalId: '2850314' });
});

it('returns conditions and medications with the patient', async () => {
  const alerts = { conditions: ['Hepatitis C'], medications: ['Warfarin'] };
  const { id } = await createTestPatient(clinic);
  await readBody(
    clinic.patch(`/patients/${id}/health-file`, { ...alerts, version: 0 }),
  );

  const response = await clinic.get(`/patients/${id}`);

  expect(response.body).toMatchObject(alerts);
});

it('returns the age for a birth date', async () => {
  const patient = await createTestPatient(clinic, { birthDate: '1985-03-14' });

  expect(patient.age).toBe(41);
});

it('returns 422 for an age that contradicts the birth date', async () => {
  const { id } = await createTestPatient(clinic, { birthDate: '1985-03-14' });

  const response = await clinic.patch(`/patients/${id}`, { age: 30 });

  expect(response.body.errors).toEqual([{ field: 'age', code: 'invalid' }]);
});

it('increases an approximate age each year', async () => {
  clock.setTime('2025-01-15T10:00:00Z');
  const { id } = await createTestPatient(clinic, { age: 58 });
  clock.setTime(START_TIME);

  const response = await clinic.get(`/patients/${id}`);

  expect(response.body.age).toBe(60);
});

describe('an age in place of a birth date', () => {
  let path;

  beforeEach(async () => {
    const { id } = await readBody(
      clinic.post('/patients', { name: 'Nada Ibrahim', age: 58 }),
    );
    path = `/patients/${id}`;
  });

  it('is listed without a birth date', async () => {
    const response = await clinic.get('/patients');

    expect(response.body.items).toMatchObject([{ age: 58, birthDate: null }]);
  });

  it('is kept by a change to another field', async () => {
    const response = await clinic.patch(path, { note: 'Anxious' });

    expect(response.body.age).toBe(58);
  });

  it('is replaced by a birth date', async () => {
    const response = await clinic.patch(path, { birthDate: '1970-01-15' });

    expect(response.body.age).toBe(57);
  });

  it('can be removed', async () => {
    const response = await clinic.patch(path, { age: null });

    expect(response.body.age).toBeNull();
  });

  it('does not allow a link code', async () => {
    const response = await clinic.post(`${path}/link-codes`);

    expect(response.body.errors).toEqual([
      { field: 'birthDate', code: 'birth_date_missing' },
    ]);
  });
});

it.each([
  [[], null],
  [['9', '1042', '310'], '1043'],
  [['A-0099'], 'A-0100'],
  [['17', '01001234567', 'old'], '18'],
])('after the file numbers %j proposes %s', async (fileNumbers, expected) => {
  for (const fileNumber of fileNumbers) {
    await createTestPatient(clinic, { fileNumber });
  }

  const response = await clinic.get('/next-file-number');

  expect(response.body).toEqual({ fileNumber: expected });
});
