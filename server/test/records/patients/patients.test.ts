import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';

const PHONE = '01001234567';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('creates a patient from a name alone', async () => {
  const response = await clinic.post('/patients', { name: '  Mona   Hassan ' });

  expect(response.body).toMatchObject({
    name: 'Mona Hassan',
    phone: null,
    birthDate: null,
    fileNumber: null,
  });
});

it.each([
  '0100 123 4567',
  '٠١٠٠١٢٣٤٥٦٧',
  '0020-100-123-4567',
  '\ufe0f0100\u034f123\u31644567\u{e0100}',
  '\u202a+20 100 123 4567\u202c',
])('stores the phone %s in E.164', async phone => {
  const patient = await createTestPatient(clinic, { phone });

  expect(patient.phone).toBe('+201001234567');
});

it('creates separate patients for three relatives with one phone number', async () => {
  for (const name of ['Ali Hassan', 'Laila Hassan', 'Omar Hassan']) {
    await createTestPatient(clinic, { name, phone: PHONE });
  }

  const response = await clinic.get('/patients', { query: PHONE });

  expect(response.body.items).toHaveLength(3);
});

it('offers another spelling of the name as a duplicate', async () => {
  const existing = await createTestPatient(clinic, {
    name: 'أحمد علي',
    phone: PHONE,
  });

  const response = await clinic.get('/patient-duplicates', {
    name: 'احمد على',
    phone: PHONE,
  });

  expect(response.body.items).toMatchObject([{ id: existing.id }]);
});

it.each([
  ['Mona Hassan', 'mona Ali Hassan'],
  ['عبد الله محمد', 'عبدالله السيد'],
  ['Abdel-Rahman Ali', 'Abd El Rahman'],
  ['Nour Eldin Samy', 'Noureldin Adel'],
])(
  'offers %s as a duplicate of %s with the same phone',
  async (existingName, name) => {
    const { id } = await createTestPatient(clinic, {
      name: existingName,
      phone: PHONE,
    });

    const response = await clinic.get('/patient-duplicates', {
      name,
      phone: PHONE,
    });

    expect(response.body.items).toMatchObject([{ id }]);
  },
);

it('offers a file with the same phone and birth date as a duplicate', async () => {
  const identity = { phone: PHONE, birthDate: '1985-03-14' };
  const { id } = await createTestPatient(clinic, {
    name: 'منى حسن',
    ...identity,
  });

  const response = await clinic.get('/patient-duplicates', {
    name: 'Mona Hassan',
    ...identity,
  });

  expect(response.body.items).toMatchObject([{ id }]);
});

it('does not offer the same first name with another phone as a duplicate', async () => {
  await createTestPatient(clinic, { name: 'Mona Hassan', phone: PHONE });

  const response = await clinic.get('/patient-duplicates', {
    name: 'Mona Adel',
    phone: '01112223334',
  });

  expect(response.body.items).toEqual([]);
});

it.each([
  ['Ali Hassan', 'Laila Hassan'],
  ['Ali Hassan', 'Alia Hassan'],
  ['عبد الله حسن', 'عبد الرحمن حسن'],
])(
  'does not offer %s as a duplicate of the relative %s',
  async (existingName, name) => {
    await createTestPatient(clinic, { name: existingName, phone: PHONE });

    const response = await clinic.get('/patient-duplicates', {
      name,
      phone: PHONE,
    });

    expect(response.body.items).toEqual([]);
  },
);

it('still creates a likely duplicate', async () => {
  await createTestPatient(clinic, { name: 'أحمد علي', phone: PHONE });

  const response = await clinic.post('/patients', {
    name: 'احمد على',
    phone: PHONE,
  });

  expect(response.status).toBe(201);
});

it('returns 422 for a file number in use', async () => {
  await createTestPatient(clinic, { fileNumber: '42' });

  const response = await clinic.post('/patients', {
    name: 'Omar Saleh',
    fileNumber: '٤٢',
  });

  expect(response.body.errors).toEqual([
    { field: 'fileNumber', code: 'taken' },
  ]);
});

it('returns 422 for a birth date in the future', async () => {
  const response = await clinic.post('/patients', {
    name: 'Omar Saleh',
    birthDate: '2027-02-02',
  });

  expect(response.body.errors).toEqual([
    { field: 'birthDate', code: 'in_future' },
  ]);
});

it('changes only the fields of a PATCH', async () => {
  const patient = await createTestPatient(clinic, {
    phone: PHONE,
    fileNumber: '42',
  });

  const response = await clinic.patch(`/patients/${patient.id}`, {
    phone: null,
  });

  expect(response.body).toEqual({ ...patient, phone: null, version: 2 });
});

it("returns 404 for another clinic's patient", async () => {
  const patient = await createTestPatient(await createTestClinic());

  const response = await clinic.get(`/patients/${patient.id}`);

  expect(response.status).toBe(404);
});

it('continues the list after the cursor', async () => {
  for (const name of ['Omar', 'ali', 'Mona']) {
    await createTestPatient(clinic, { name });
  }
  const { nextCursor } = await readBody(clinic.get('/patients', { limit: 2 }));

  const response = await clinic.get('/patients', {
    limit: 2,
    cursor: nextCursor,
  });

  expect(response.body).toMatchObject({
    items: [{ name: 'Omar' }],
    nextCursor: null,
  });
});
