import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { routes } from '../../../src/domains.js';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { collectChanges } from '../../support/changes.js';
import { createTestFinding } from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { mergeTestPatients } from '../../support/patientMerge.js';
import {
  attachTestFile,
  createTestPlanItem,
  listPatientAuditEntries,
  patchHealthFile,
  putVisitNote,
} from '../../support/patientRecords.js';
import { queryDatabase } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function comparePatients(parts = [], query = {}, member = clinic) {
  const digests = parts.map(({ key, digest }) => `${key}:${digest}`).join();
  return readBody(
    member.get('/offline-patients', {
      startDate: '2027-02-01',
      digests,
      ...query,
    }),
  );
}

async function downloadPatients(query = {}, member = clinic) {
  const { changedParts } = await comparePatients([], query, member);
  return changedParts.flatMap(part => part.content);
}

/** Inserts a patient who belongs to the part `key`. */
async function insertPatientInPart(key) {
  const id = key + randomUUID().slice(2);
  await queryDatabase(
    "INSERT INTO patients (id, clinic_id, name) VALUES ($1, $2, 'Mona Hassan')",
    [id, clinic.id],
  );
  return { id };
}

function bookPatient({ id }, date) {
  return createTestAppointment(clinic, {
    patientId: id,
    start: getCairoInstant('10:00', date),
  });
}

it.each(['frontdesk', 'dentist'])(
  'gives the %s the responses of the single-record routes',
  async role => {
    const member = await addTestMember(clinic, role);
    const patient = await createTestPatient(clinic, { phone: '01001234567' });
    const appointment = await bookPatient(patient, '2027-02-01');
    await readBody(
      patchHealthFile(clinic, patient, { allergies: ['Penicillin'] }),
    );
    await attachTestFile(clinic, patient);
    await createTestPlanItem(clinic, patient);
    await createTestFinding(clinic, patient);
    await createIssuedInvoice(clinic, { patientId: patient.id });
    await readBody(putVisitNote(clinic, appointment, 'Deep caries on 36.'));
    const readPath = path => readBody(member.get(path));

    expect(await downloadPatients({}, member)).toEqual([
      {
        patient: await readPath(`/patients/${patient.id}`),
        healthFile: await readPath(`/patients/${patient.id}/health-file`),
        planItems: (await readPath(`/patients/${patient.id}/plan-items`)).items,
        toothFindings: (
          await readPath(`/patients/${patient.id}/tooth-findings`)
        ).items,
        toothChart: await readPath(`/patients/${patient.id}/tooth-chart`),
        visits: [
          {
            appointment: await readPath(`/appointments/${appointment.id}`),
            note: await readPath(`/appointments/${appointment.id}/note`),
          },
        ],
        hasEarlierVisits: false,
      },
    ]);
  },
);

it.each([
  ['getOfflineDays', 'getDaySchedule'],
  ['getPatientDirectory', 'listPatients'],
  ['getOfflinePatients', 'getPatient'],
  ['getOfflinePatients', 'getHealthFile'],
  ['getOfflinePatients', 'listPlanItems'],
  ['getOfflinePatients', 'listToothFindings'],
  ['getOfflinePatients', 'getToothChart'],
  ['getOfflinePatients', 'listVisits'],
  ['getOfflinePatients', 'getAppointment'],
  ['getOfflinePatients', 'getVisitNote'],
])('%s declares the resources that %s reads', (bulkId, singleId) => {
  const listResources = id =>
    routes.find(route => route.operationId === id).resources;

  expect(listResources(bulkId)).toEqual(
    expect.arrayContaining(listResources(singleId)),
  );
});

it('includes only the patients who are booked in the 8 days', async () => {
  const bookedPatient = await createTestPatient(clinic);
  await bookPatient(bookedPatient, '2027-02-08');
  await bookPatient(await createTestPatient(clinic), '2027-01-31');
  await bookPatient(await createTestPatient(clinic), '2027-02-09');

  expect(await downloadPatients()).toMatchObject([
    { patient: { id: bookedPatient.id } },
  ]);
});

it("includes a booked patient's later visits, latest first", async () => {
  const patient = await createTestPatient(clinic);
  const visit = await bookPatient(patient, '2027-02-01');
  const laterVisit = await bookPatient(patient, '2027-03-20');

  const [{ visits }] = await downloadPatients();

  expect(visits.map(({ appointment }) => appointment.id)).toEqual([
    laterVisit.id,
    visit.id,
  ]);
});

it('returns 30 earlier visits, and reports that more exist', async () => {
  const patient = await createTestPatient(clinic);
  await bookPatient(patient, '2027-02-01');
  for (let day = 1; day <= 31; day += 1) {
    await bookPatient(patient, `2027-01-${String(day).padStart(2, '0')}`);
  }

  const [{ visits, hasEarlierVisits }] = await downloadPatients();

  expect([visits.length, hasEarlierVisits]).toEqual([31, true]);
});

it('includes an opened patient who is not booked', async () => {
  const { id } = await createTestPatient(clinic);

  expect(await downloadPatients({ openedPatientIds: id })).toMatchObject([
    { patient: { id }, visits: [] },
  ]);
});

it("ignores another clinic's patient in openedPatientIds", async () => {
  const { id } = await createTestPatient(await createTestClinic());

  expect(await downloadPatients({ openedPatientIds: id })).toEqual([]);
});

it('adds nothing to the audit log', async () => {
  const patient = await createTestPatient(clinic);
  await bookPatient(patient, '2027-02-01');

  await downloadPatients();

  expect(await listPatientAuditEntries(clinic, patient)).toEqual([]);
});

describe('with a stored copy', () => {
  let patient;
  let otherPatient;
  let appointment;
  let storedParts;

  beforeEach(async () => {
    patient = await insertPatientInPart('aa');
    otherPatient = await insertPatientInPart('bb');
    appointment = await bookPatient(patient, '2027-02-01');
    await bookPatient(otherPatient, '2027-02-02');
    ({ changedParts: storedParts } = await comparePatients());
  });

  it('returns only the part that changed', async () => {
    await readBody(patchHealthFile(clinic, patient, { allergies: ['Latex'] }));

    expect(await comparePatients(storedParts)).toMatchObject({
      changedParts: [
        { key: 'aa', content: [{ patient: { allergies: ['Latex'] } }] },
      ],
      removedKeys: [],
    });
  });

  it('compares only the parts of changedIds', async () => {
    await readBody(putVisitNote(clinic, appointment, 'Deep caries on 36.'));
    await createTestPlanItem(clinic, otherPatient);

    const changes = await comparePatients(storedParts, {
      changedIds: appointment.id,
    });

    expect(changes).toMatchObject({
      changedParts: [{ key: 'aa' }],
      removedKeys: [],
    });
  });

  it('removes a patient whose appointment moved out of the 8 days', async () => {
    const start = getCairoInstant('10:00', '2027-03-01');
    await readBody(clinic.patch(`/appointments/${appointment.id}`, { start }));

    const changes = await comparePatients(storedParts, {
      changedIds: appointment.id,
    });

    expect(changes).toEqual({ changedParts: [], removedKeys: ['aa'] });
  });

  it('removes the duplicate of a merge', async () => {
    const { patients: changedIds } = await collectChanges(clinic.user, () =>
      mergeTestPatients(clinic, patient, otherPatient),
    );

    const { removedKeys } = await comparePatients(storedParts, {
      changedIds: changedIds.join(),
    });

    expect(removedKeys).toEqual(['bb']);
  });

  it('removes a deleted patient', async () => {
    await readBody(clinic.delete(`/patients/${patient.id}`));

    const changes = await comparePatients(storedParts, {
      changedIds: patient.id,
    });

    expect(changes).toEqual({ changedParts: [], removedKeys: ['aa'] });
  });
});
