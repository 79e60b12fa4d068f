import { screen } from '@testing-library/react-native';
import {
  addSecondDentist,
  openAppointment,
  pressMenuItem,
  SECOND_DENTIST,
  setOverview,
} from './support/appointments';
import { invoice } from './support/fixtures/money';
import {
  patientDetail,
  planItem,
  visitNote,
} from './support/fixtures/patients';
import { appointment } from './support/fixtures/schedule';
import {
  dispatchEvent,
  fillField,
  pressButton,
  server,
  START_TIME,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

it("shows the patient's alerts without a second request", async () => {
  await openAppointment({
    patient: { ...patientDetail, allergies: ['Latex'] },
  });

  expect(await screen.findByText('Allergies: Latex')).toBeVisible();
  expect(server.getRequests('getPatient')).toEqual([]);
});

it('shows no part of the visit when its alerts cannot be loaded', async () => {
  server.setFailure('getAppointmentOverview', {
    status: 500,
    code: 'internal_error',
  });

  await openAppointment();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('Mark arrived')).toBeNull();
});

it('offers only the next step of a waiting patient outside the menu', async () => {
  await openAppointment({
    appointment: {
      arrivedAt: START_TIME,
      allowedActions: ['edit', 'seat', 'markAttended', 'cancel'],
    },
  });

  expect(await screen.findByRole('button', { name: 'Call in' })).toBeVisible();
  expect(
    screen.queryByText(/Finish visit|Move or edit|Cancel appointment/),
  ).toBeNull();
});

it("records the patient's confirmation", async () => {
  await openAppointment();

  await pressMenuItem('Patient confirmed attendance');

  expect(await waitForRequestBody('updateAppointment')).toMatchObject({
    patientConfirmed: true,
  });
});

it("ticks planned work as done by the visit's dentist", async () => {
  server.setResponse('updatePlanItem', planItem);
  await openAppointment({ planItems: [planItem] });

  await dispatchEvent(
    await screen.findByRole('checkbox', { name: /Root canal/ }),
    'press',
  );

  expect(await waitForRequestBody('updatePlanItem')).toMatchObject({
    status: 'done',
    dentistUserId: 'user-1',
    version: 1,
  });
});

it('asks who treated a walk-in for any dentist before its checkout', async () => {
  addSecondDentist();
  await openAppointment({
    appointment: {
      isWalkIn: true,
      dentistUserId: null,
      dentistName: null,
      arrivedAt: START_TIME,
      allowedActions: ['seat', 'checkOut'],
    },
  });
  await pressButton('Checkout');

  await pressButton('Dr. Salma Nour');

  await screen.findByText('Pay later');
  expect(await waitForRequestBody('updateAppointment')).toMatchObject({
    status: 'attended',
    dentistUserId: SECOND_DENTIST.userId,
  });
});

it('warns that deleting the appointment deletes its note', async () => {
  await openAppointment({ note: { ...visitNote, text: 'Filled 36' } });

  await pressMenuItem('Delete appointment');

  expect(await screen.findByText(/note is deleted with it/)).toBeVisible();
});

describe('cancelling', () => {
  it('mentions what was paid for the visit', async () => {
    await openAppointment({
      appointment: { invoiceId: invoice.id },
      invoice: { ...invoice, paidTotal: '100.00' },
    });

    await pressMenuItem('Cancel appointment');

    expect(
      await screen.findByText(/^EGP\s100 has been paid for this visit/),
    ).toBeVisible();
  });

  it('can include the later visits of a series', async () => {
    server.setResponse('cancelAppointmentSeries', appointment);
    await openAppointment({
      appointment: {
        laterSeriesCount: 3,
        allowedActions: ['cancel', 'cancelSeries'],
      },
    });
    await pressMenuItem('Cancel appointment');

    await pressButton('This and the later visits (4)');

    expect(await waitForRequestBody('cancelAppointmentSeries')).toEqual({
      version: 1,
    });
  });
});

it('rebooks a missed visit as a new appointment', async () => {
  await openAppointment({
    appointment: { status: 'no_show', allowedActions: ['rebook'] },
  });
  await pressButton('Rebook');

  await pressButton('Save');

  await screen.findByText('Appointment booked');
  expect(server.getRequests('updateAppointment')).toEqual([]);
});

describe('a note that a colleague saved first', () => {
  beforeEach(async () => {
    await openAppointment();
    await pressButton('Add note');
    await fillField('Note', 'Filled 36');
    setOverview({
      note: {
        ...visitNote,
        text: 'Took an X-ray',
        version: 1,
        updatedByName: 'Dr. Salma Nour',
      },
    });
    server.setFailure('saveVisitNote', { status: 409, code: 'stale_version' });
    await pressButton('Save');
    await screen.findByText('Saved by Dr. Salma Nour');
  });

  it('leaves the typed text in the form', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Filled 36');
  });

  it('is replaced only by a second save', async () => {
    server.clearFailure('saveVisitNote');
    server.setResponse('saveVisitNote', visitNote);

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(
      server.getRequests('saveVisitNote').map(request => request.body.version),
    ).toEqual([0, 1]);
  });
});
