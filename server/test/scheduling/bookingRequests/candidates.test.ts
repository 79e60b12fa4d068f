import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  getRequest,
  listItems,
  postAcceptance,
} from '../../support/patientView.js';

const OMAR_BIRTH_DATE = '2014-06-01';

let clinic;
let mother;
let request;

beforeEach(async () => {
  clinic = await createTestClinic();
  mother = await createReturningUser(clinic);
  const omar = await createTestDependant(mother, {
    name: 'Omar Hassan',
    birthDate: OMAR_BIRTH_DATE,
  });
  request = await createTestRequest(mother, clinic, { dependantId: omar.id });
});

/** The record has Omar's birth date and his mother's phone, unless `fields` overrides that. */
function createChildRecord(name, fields = {}) {
  return createTestPatient(clinic, {
    name,
    birthDate: OMAR_BIRTH_DATE,
    phone: mother.destination,
    ...fields,
  });
}

describe("a record with the first name, birth date and requester's phone", () => {
  let record;

  beforeEach(async () => {
    record = await createChildRecord('Omar Ahmed Hassan');
  });

  it('is named by the request', async () => {
    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      {
        patientId: record.id,
        patientName: 'Omar Ahmed Hassan',
        candidatePatients: [{ id: record.id }],
      },
    ]);
  });

  it('is booked by an acceptance that chooses no record', async () => {
    expect((await postAcceptance(clinic, request)).body.patientId).toBe(
      record.id,
    );
  });

  it("is preferred to a twin's record", async () => {
    await createChildRecord('Ali Ahmed Hassan');

    expect((await getRequest(clinic, request)).patientId).toBe(record.id);
  });

  it('is not chosen while a second record matches as well', async () => {
    await createChildRecord('Omar A. Hassan');

    expect(await getRequest(clinic, request)).toMatchObject({
      patientId: null,
      hasNamesake: true,
    });
  });

  it('is not linked by the acceptance', async () => {
    await readBody(postAcceptance(clinic, request));

    expect(await listItems(clinic, `/patients/${record.id}/links`)).toEqual([]);
  });

  it.each(['/me/appointments', '/me/booking-requests', '/me/notifications'])(
    'is not revealed in %s',
    async path => {
      await readBody(postAcceptance(clinic, request));

      const text = JSON.stringify(await listItems(mother, path));

      expect(text).toContain('Omar Hassan');
      expect(text).not.toMatch(new RegExp(`Ahmed|${record.id}`));
    },
  );

  it('is reported as archived', async () => {
    await readBody(clinic.patch(`/patients/${record.id}`, { archived: true }));

    expect((await getRequest(clinic, request)).archived).toBe(true);
  });

  it('lists its booked visits', async () => {
    const { id } = await createTestAppointment(clinic, {
      patientId: record.id,
    });

    expect((await getRequest(clinic, request)).bookedVisits).toMatchObject([
      { id },
    ]);
  });
});

describe("a twin's record", () => {
  let twin;

  beforeEach(async () => {
    twin = await createChildRecord('Ali Ahmed Hassan');
  });

  it('is a candidate that is not chosen', async () => {
    expect(await getRequest(clinic, request)).toMatchObject({
      patientId: null,
      candidatePatients: [{ id: twin.id }],
    });
  });

  it('makes an acceptance without a choice fail', async () => {
    expect((await postAcceptance(clinic, request)).body).toMatchObject({
      status: 409,
      code: 'patient_choice_required',
    });
  });

  it('is not used when the clinic chooses a new record', async () => {
    const response = await postAcceptance(clinic, request, { patientId: null });

    expect(response.body.patientName).toBe('Omar Hassan');
  });
});

it.each([
  ['Omar Ahmed Hassan', { birthDate: null, phone: null }, 1],
  ['Omar Ahmed', { birthDate: null }, 1],
  ['Omar Ahmed', { phone: null }, 1],
  ['Omar Saleh', { birthDate: null, phone: null }, 0],
  ['Ali Hassan', { birthDate: '2016-01-01' }, 0],
  ['Ali Hassan', { phone: null }, 0],
])(
  'counts %s with %j as %i candidates to choose from',
  async (name, fields, expectedCount) => {
    await createChildRecord(name, fields);

    const { patientId, candidatePatients } = await getRequest(clinic, request);

    expect(candidatePatients).toHaveLength(expectedCount);
    expect(patientId).toBeNull();
  },
);

it('lists a record with its approximate age, and does not choose it', async () => {
  await createChildRecord('Omar Ahmed Hassan', { birthDate: null, age: 12 });

  expect(await getRequest(clinic, request)).toMatchObject({
    patientId: null,
    candidatePatients: [{ birthDate: null, age: 12 }],
  });
});

it('finds a record that has a shorter form of an Arabic name', async () => {
  const { id } = await createTestPatient(clinic, { name: 'احمد حسن' });
  const son = await createTestDependant(mother, { name: 'أحمد علي حسن' });
  const sonRequest = await createTestRequest(mother, clinic, {
    dependantId: son.id,
  });

  expect(
    (await getRequest(clinic, sonRequest)).candidatePatients,
  ).toMatchObject([{ id }]);
});

it("omits another clinic's records", async () => {
  await createTestPatient(await createTestClinic(), {
    name: 'Omar Hassan',
    birthDate: OMAR_BIRTH_DATE,
    phone: mother.destination,
  });

  expect((await getRequest(clinic, request)).candidatePatients).toEqual([]);
});
