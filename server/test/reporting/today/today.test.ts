import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('shows zero income and no appointment for a new clinic', async () => {
  const response = await clinic.get('/today');

  expect(response.body).toMatchObject({
    nextAppointment: null,
    todayIncome: '0.00',
    monthIncome: '0.00',
  });
});

it('picks the earliest confirmed appointment that has not ended', async () => {
  await createTestAppointment(clinic, { start: getCairoInstant('08:00') });
  const inProgress = await createTestAppointment(clinic, {
    start: getCairoInstant('08:45'),
  });
  const later = await createTestAppointment(clinic, {
    start: getCairoInstant('12:00'),
  });

  const response = await clinic.get('/today');

  expect(response.body).toMatchObject({
    nextAppointment: { id: inProgress.id },
    laterAppointments: [{ id: later.id }],
  });
});

it("ignores tomorrow's appointments", async () => {
  await createTestAppointment(clinic, {
    start: getCairoInstant('00:30', '2027-02-02'),
  });

  expect((await clinic.get('/today')).body.nextAppointment).toBeNull();
});

it("sums payments by the clinic's day and month", async () => {
  const invoice = await createIssuedInvoice(clinic);
  await createTestPayment(clinic, invoice, {
    amount: '50',
    paidAt: getCairoInstant('23:30', '2027-01-31'),
  });
  await createTestPayment(clinic, invoice, {
    amount: '100',
    paidAt: getCairoInstant('00:30'),
  });

  const response = await clinic.get('/today');

  expect(response.body).toMatchObject({
    todayIncome: '100.00',
    monthIncome: '100.00',
  });
});

it('hides income from a dentist', async () => {
  const dentist = await addTestMember(clinic, 'dentist');

  const response = await dentist.get('/today');

  expect(response.body).toMatchObject({ todayIncome: null, monthIncome: null });
});
