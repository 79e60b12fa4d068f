import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { patchHealthFile } from '../../support/patientRecords.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;
let appointment;

beforeEach(async () => {
  clinic = await createTestClinic();
  appointment = await createTestAppointment(clinic);
});

function changeVisit(changes, { id } = appointment) {
  return readBody(clinic.patch(`/appointments/${id}`, changes));
}

/** Returns the names of the waiting room's lists that hold the appointment. */
async function listHoldingLists() {
  const today = await readBody(clinic.get('/today'));
  return ['waiting', 'seated', 'checkout'].filter(name =>
    today[`${name}Appointments`].some(visit => visit.id === appointment.id),
  );
}

describe.each([
  [{ arrived: true }, 'waiting'],
  [{ seated: true }, 'seated'],
  [{ status: 'attended' }, 'checkout'],
])('a booked visit after %j', (changes, listName) => {
  beforeEach(() => changeVisit(changes));

  it(`is in the ${listName} list after its slot has ended`, async () => {
    clock.setTime(getCairoInstant('10:34'));

    expect(await listHoldingLists()).toEqual([listName]);
  });

  it(`is in the ${listName} list after midnight`, async () => {
    clock.setTime(getCairoInstant('00:10', '2027-02-02'));

    expect(await listHoldingLists()).toEqual([listName]);
  });

  it('is in no list once its steps are undone', async () => {
    await changeVisit({ status: 'confirmed', arrived: false });

    expect(await listHoldingLists()).toEqual([]);
  });
});

it('orders the waiting patients by arrival', async () => {
  const later = await createTestAppointment(clinic, {
    start: getCairoInstant('11:00'),
  });
  await changeVisit({ arrived: true }, later);
  clock.advanceTime({ minutes: 5 });
  await changeVisit({ arrived: true });

  const today = await readBody(clinic.get('/today'));

  expect(today.waitingAppointments).toMatchObject([
    { id: later.id },
    { id: appointment.id },
  ]);
});

it("refuses a step from a row that predates a colleague's change", async () => {
  const { nextAppointment } = await readBody(clinic.get('/today'));
  await changeVisit({ start: getCairoInstant('10:00', '2027-02-02') });

  const response = await clinic.patch(`/appointments/${appointment.id}`, {
    arrived: true,
    version: nextAppointment.version,
  });

  expect(response.body.code).toBe('stale_version');
});

it('keeps the time of arrival when calling in is undone', async () => {
  await changeVisit({ arrived: true });
  clock.advanceTime({ minutes: 20 });
  await changeVisit({ seated: true });

  expect(await changeVisit({ seated: false })).toMatchObject({
    arrivedAt: START_TIME,
    seatedAt: null,
  });
});

it('returns a patient to the chair when finishing is undone', async () => {
  await changeVisit({ seated: true });
  await changeVisit({ status: 'attended' });

  await changeVisit({ status: 'confirmed' });

  expect(await listHoldingLists()).toEqual(['seated']);
});

it.each(['attended', 'cancelled'])(
  'returns 409 for calling in a visit that is %s',
  async status => {
    await changeVisit({ status });

    const response = await clinic.patch(`/appointments/${appointment.id}`, {
      seated: true,
    });

    expect(response.body.code).toBe('illegal_transition');
  },
);

const lines = [{ description: 'Check-up', qty: 1, unitPrice: '400' }];

it.each([
  ['a payment', { lines, payments: [{ method: 'cash', amount: '400' }] }],
  ['Pay later', { lines }],
  ['No charge', {}],
])('removes a finished visit after %s', async (_name, checkout) => {
  await changeVisit({ status: 'attended' });

  await readBody(
    clinic.post(`/patients/${appointment.patientId}/checkout`, {
      appointmentId: appointment.id,
      ...checkout,
    }),
  );

  expect(await listHoldingLists()).toEqual([]);
});

it('lists a visit again that is restored after No charge and then finished', async () => {
  await readBody(
    clinic.post(`/patients/${appointment.patientId}/checkout`, {
      appointmentId: appointment.id,
    }),
  );
  await changeVisit({ status: 'confirmed' });

  await changeVisit({ status: 'attended' });

  expect(await listHoldingLists()).toEqual(['checkout']);
});

it('lists a no-show that is finished after No charge', async () => {
  await changeVisit({ status: 'no_show' });
  await readBody(
    clinic.post(`/patients/${appointment.patientId}/checkout`, {
      appointmentId: appointment.id,
    }),
  );

  await changeVisit({ status: 'attended' });

  expect(await listHoldingLists()).toEqual(['checkout']);
});

it.each([
  ['frontdesk', '300.00'],
  ['dentist', null],
])(
  "gives the %s the overdue amount %s of a finished visit's patient",
  async (role, overdueAmount) => {
    const member = await addTestMember(clinic, role);
    await createIssuedInvoice(clinic, { patientId: appointment.patientId });
    await changeVisit({ status: 'attended' });
    clock.advanceTime({ days: 1 });

    const today = await readBody(member.get('/today'));

    expect(today.checkoutAppointments).toMatchObject([{ overdueAmount }]);
  },
);

it.each([
  [{ allergies: [] }, false],
  [{ allergies: ['Latex'] }, true],
  [{ conditions: ['Asthma'] }, true],
  [{ medications: ['Warfarin'] }, true],
])(
  'gives the health file %j the alert flag %s',
  async (fields, hasHealthAlert) => {
    await readBody(
      patchHealthFile(clinic, { id: appointment.patientId }, fields),
    );

    const today = await readBody(clinic.get('/today'));

    expect(today.nextAppointment).toMatchObject({ hasHealthAlert });
  },
);
