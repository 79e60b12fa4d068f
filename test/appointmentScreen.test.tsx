import { screen, waitFor } from '@testing-library/react-native';
import { patientDetail, visitNote } from './support/fixtures/patients';
import { appointment } from './support/fixtures/schedule';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';

async function openAppointment() {
  await renderSignedInApp();
  await pressButton(/^Next patient/);
}

it("shows the patient's allergies", async () => {
  server.setResponse('getPatient', { ...patientDetail, allergies: ['Latex'] });

  await openAppointment();

  expect(await screen.findByText('Allergies: Latex')).toBeVisible();
});

it.each([
  ['timeout', 'Checking allergies…'],
  [
    { status: 500, code: 'internal_error' },
    'Allergies could not be loaded. Ask the patient.',
  ],
])(
  'says that allergies are unknown during the failure %j',
  async (failure, expectedText) => {
    server.setFailure('getPatient', failure);

    await openAppointment();

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

it("records the patient's confirmation", async () => {
  await openAppointment();

  await pressButton('Patient confirmed attendance');

  await waitFor(() =>
    expect(server.getRequests('updateAppointment')).toMatchObject([
      { body: { patientConfirmed: true } },
    ]),
  );
});

it('warns that deleting the appointment deletes its note', async () => {
  server.setResponse('getVisitNote', { ...visitNote, text: 'Filled 36' });
  await openAppointment();
  await screen.findByText('Filled 36');

  await pressButton('Delete appointment');

  expect(await screen.findByText(/note is deleted with it/)).toBeVisible();
});

describe('a note that a colleague saved first', () => {
  beforeEach(async () => {
    await openAppointment();
    await pressButton('Add note');
    await fillField('Note', 'Filled 36');
    server.setResponse('getVisitNote', {
      ...visitNote,
      text: 'Took an X-ray',
      version: 1,
      updatedByName: 'Dr. Salma Nour',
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

it.each([
  ['getVisitNote', "The dentist's note could not be loaded."],
  ['getInvoice', 'The invoice could not be loaded.'],
  ['listLabCases', "This patient's lab work could not be loaded."],
])(
  'names the missing part when %s fails',
  async (operationId, expectedText) => {
    server.setResponse('getAppointment', {
      ...appointment,
      invoiceId: 'invoice-1',
    });
    server.setFailure(operationId, { status: 500, code: 'internal_error' });

    await openAppointment();

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

it('loads the dentists of the form again on Retry', async () => {
  server.setFailure('listMembers', { status: 500, code: 'internal_error' });
  await openAppointment();
  await pressButton('Move or edit');
  await screen.findByText('The dentists could not be loaded.');
  server.clearFailure('listMembers');

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: 'Dr. Karim' })).toBeChecked();
});

it('records allergies that have not been asked', async () => {
  await openAppointment();
  await pressButton('Record');
  await fillField('Allergies', 'Latex');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('updateHealthFile')).toMatchObject([
    { body: { allergies: ['Latex'] } },
  ]);
});

describe('the next visit', () => {
  it.each([
    [
      'an upcoming visit',
      '2027-02-03T08:00:00.000Z',
      '2027-02-10T08:00:00.000Z',
    ],
    [
      'today for a past visit',
      '2026-12-01T08:00:00.000Z',
      '2027-02-08T08:00:00.000Z',
    ],
  ])('is proposed a week after %s', async (_name, start, expectedStart) => {
    server.setResponse('getAppointment', { ...appointment, start });
    await openAppointment();
    await pressButton('Book the next visit');

    await pressButton('Save');

    await screen.findByText('Appointment booked');
    expect(server.getRequests('createAppointment')[0].body).toMatchObject({
      patientId: 'patient-1',
      dentistUserId: 'user-1',
      start: expectedStart,
    });
  });

  it('takes its reason from the price list', async () => {
    await openAppointment();
    await pressButton('Book the next visit');
    await fillField('Reason', 'root');

    await pressButton(/^Root canal/);

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Root canal');
  });
});
