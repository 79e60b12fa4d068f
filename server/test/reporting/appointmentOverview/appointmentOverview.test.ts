import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import {
  createTestPlanItem,
  putVisitNote,
} from '../../support/patientRecords.js';

let clinic;
let appointment;
let patientId;

beforeEach(async () => {
  clinic = await createTestClinic();
  appointment = await createTestAppointment(clinic);
  patientId = appointment.patientId;
});

function getOverview(member = clinic) {
  return readBody(member.get(`/appointments/${appointment.id}/overview`));
}

function bookOn(date) {
  return createTestAppointment(clinic, {
    patientId,
    start: getCairoInstant('10:00', date),
  });
}

it('has the latest note before the visit', async () => {
  await putVisitNote(clinic, await bookOn('2027-01-05'), 'Examined 47.');
  await putVisitNote(clinic, await bookOn('2027-01-12'), 'Prepared 47.');
  await bookOn('2027-01-19');
  await putVisitNote(clinic, appointment, 'Fitted the crown.');

  expect((await getOverview()).previousNote.text).toBe('Prepared 47.');
});

it('has the next booked visit', async () => {
  await bookOn('2027-03-01');
  const { id } = await bookOn('2027-02-15');

  expect((await getOverview()).nextVisit.id).toBe(id);
});

it("has the patient's plan", async () => {
  const item = await createTestPlanItem(clinic, { id: patientId });

  expect((await getOverview()).planItems).toEqual([item]);
});

it("has the status of the patient's lab case", async () => {
  const { id } = await createTestLabCase(clinic, await createTestPartner(), {
    patientId,
  });

  expect((await getOverview()).labCases).toMatchObject([
    { id, status: 'received' },
  ]);
});

describe('after a part payment', () => {
  beforeEach(async () => {
    await readBody(
      clinic.post(`/appointments/${appointment.id}/payment`, {
        lines: [{ description: 'Check-up', qty: 1, unitPrice: '400' }],
        amount: '100',
        method: 'cash',
      }),
    );
  });

  it('has what was paid and what is owed', async () => {
    expect(await getOverview()).toMatchObject({
      invoice: { paidTotal: '100.00' },
      account: { amountDue: '300.00' },
    });
  });

  it('hides the money from a dentist', async () => {
    expect(
      await getOverview(await addTestMember(clinic, 'dentist')),
    ).toMatchObject({
      invoice: null,
      account: null,
      patient: { balance: null },
    });
  });
});
