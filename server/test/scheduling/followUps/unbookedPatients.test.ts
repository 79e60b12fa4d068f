import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { createTestPlanItem } from '../../support/patientRecords.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

async function addVisit(date, status) {
  const { id } = await createTestAppointment(clinic, {
    patientId: patient.id,
    start: getCairoInstant('10:00', date),
  });
  return readBody(clinic.patch(`/appointments/${id}`, { status }));
}

async function listIds(kind, status = 'pending') {
  const { items } = await readBody(clinic.get('/follow-ups', { kind, status }));
  return items.map(item => item.id);
}

describe.each([
  ['missed', date => addVisit(date, 'no_show')],
  ['planned_work', () => createTestPlanItem(clinic, patient)],
])('the list %s', (kind, createRecord) => {
  let record;

  beforeEach(async () => {
    record = await createRecord('2027-01-20');
  });

  function setStatus(status) {
    return readBody(clinic.patch(`/follow-ups/${record.id}`, { kind, status }));
  }

  it('has a patient once, by the latest record', async () => {
    const { id } = await createRecord('2027-01-25');

    expect(await listIds(kind)).toEqual([id]);
  });

  it('omits a patient who has booked', async () => {
    await addVisit('2027-02-10', 'confirmed');

    expect(await listIds(kind)).toEqual([]);
  });

  it('ignores a cancelled booking', async () => {
    await addVisit('2027-02-10', 'cancelled');

    expect(await listIds(kind)).toEqual([record.id]);
  });

  it('omits an archived patient', async () => {
    await readBody(clinic.patch(`/patients/${patient.id}`, { archived: true }));

    expect(await listIds(kind)).toEqual([]);
  });

  it('moves a contacted patient to the contacted list', async () => {
    await setStatus('contacted');

    expect(await listIds(kind)).toEqual([]);
    expect(await listIds(kind, 'contacted')).toEqual([record.id]);
  });

  it('has the patient again when the contact is undone', async () => {
    await setStatus('contacted');

    await setStatus('pending');

    expect(await listIds(kind)).toEqual([record.id]);
  });

  it('cannot be changed by another clinic', async () => {
    const otherClinic = await createTestClinic();

    const response = await otherClinic.patch(`/follow-ups/${record.id}`, {
      kind,
      status: 'contacted',
    });

    expect(response.status).toBe(404);
  });
});

it('omits a missed visit after which the patient came', async () => {
  await addVisit('2027-01-20', 'no_show');
  await addVisit('2027-01-25', 'attended');

  expect(await listIds('missed')).toEqual([]);
});

it('names only the procedures that are still planned', async () => {
  await createTestPlanItem(clinic, patient, { procedure: 'Crown' });
  await createTestPlanItem(clinic, patient, { status: 'done' });

  const response = await clinic.get('/follow-ups', { kind: 'planned_work' });

  expect(response.body.items).toMatchObject([{ reason: 'Crown' }]);
});
