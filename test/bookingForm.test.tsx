import { screen } from '@testing-library/react-native';
import {
  addSecondDentist,
  openAppointment,
  pressMenuItem,
  selectChip,
} from './support/appointments';
import { appointment } from './support/fixtures/schedule';
import { fillField, pressButton, server } from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openNextVisitForm(appointmentFields = {}) {
  await openAppointment({ appointment: appointmentFields });
  await pressButton(/^Book the next visit/);
}

it('loads the dentists again on Retry', async () => {
  server.setFailure('listMembers', { status: 500, code: 'internal_error' });
  await openAppointment();
  await pressMenuItem('Move or edit');
  await screen.findByText('The dentists could not be loaded.');
  server.clearFailure('listMembers');

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: 'Dr. Karim' })).toBeChecked();
});

it('books a free time that it offers', async () => {
  const start = '2027-02-08T12:15:00.000Z';
  server.setResponse('listAvailableSlots', {
    items: [{ ...appointment, start }],
    nextCursor: null,
  });
  await openNextVisitForm();
  await selectChip('14:15');

  await pressButton('Save');

  expect(await waitForRequestBody('createAppointment')).toMatchObject({
    start,
  });
});

it('books closed time only after asking', async () => {
  server.setResponse('listBookingWarnings', {
    items: [{ code: 'closed_time' }],
    nextCursor: null,
  });
  await openNextVisitForm();
  await pressButton('Save');
  await screen.findByText(/^The dentist does not work then/);
  expect(server.getRequests('createAppointment')).toEqual([]);

  await pressButton('Book anyway');

  expect(await screen.findByText('Appointment booked')).toBeVisible();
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
  ])(
    'repeats the visit a week after %s',
    async (_name, start, expectedStart) => {
      await openNextVisitForm({ start, durationMin: 45 });

      await pressButton('Save');

      expect(await waitForRequestBody('createAppointment')).toMatchObject({
        patientId: 'patient-1',
        dentistUserId: 'user-1',
        reason: 'Check-up',
        durationMin: 45,
        start: expectedStart,
      });
    },
  );

  it('does not preselect a dentist who has left', async () => {
    addSecondDentist();
    await openNextVisitForm({ dentistUserId: 'removed-user' });
    await screen.findByRole('radio', { name: 'Dr. Salma' });

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeVisible();
  });

  it('takes its reason from the price list', async () => {
    await openNextVisitForm();
    await fillField('Reason', 'root');

    await pressButton(/^Root canal/);

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Root canal');
  });
});
