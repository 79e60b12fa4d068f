import { act, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  DEFAULT_MINUTE_HEIGHT,
  getGridDay,
  listFreeRanges,
} from '../src/screens/Schedule/components/gridLayout';
import { SECOND_DENTIST } from './support/appointments';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { appointment, daySchedule } from './support/fixtures/schedule';
import {
  device,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

it("shows Today in the clinic's time zone", async () => {
  await renderSignedInApp({
    account: buildAccount(
      buildMembership('owner', { timeZone: 'Asia/Karachi' }),
    ),
  });

  expect(await screen.findByText('13:00')).toBeVisible();
});

it('requests a date in ASCII digits from the Arabic interface', async () => {
  device.region.languageCode = 'ar';
  await renderSignedInApp();
  await selectTab('المواعيد');

  await pickDateTime('الانتقال إلى تاريخ', '2027-03-05');

  await waitFor(() =>
    expect(
      server.getRequests('getDaySchedule').map(request => request.query.date),
    ).toContain('2027-03-05'),
  );
});

it('follows the current day past midnight', async () => {
  await renderSignedInApp();
  await selectTab('Schedule');
  await screen.findByRole('radio', {
    name: 'Monday 1 February',
    checked: true,
  });

  jest.setSystemTime(new Date('2027-02-01T22:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(
    await screen.findByRole('radio', { name: 'Tuesday 2 February' }),
  ).toBeChecked();
});

it('keeps the dentist filter in the list view', async () => {
  server.setResponse('getDaySchedule', {
    ...daySchedule,
    dentists: [
      ...daySchedule.dentists,
      { ...daySchedule.dentists[0], ...SECOND_DENTIST },
    ],
    items: [
      appointment,
      {
        ...appointment,
        id: 'appointment-2',
        patientName: 'Omar Saleh',
        dentistUserId: SECOND_DENTIST.userId,
      },
    ],
  });
  await renderSignedInApp();
  await selectTab('Schedule');
  await pressButton('Filter by dentist');
  await pressButton('Dr. Salma Nour');

  await pressButton('Show as a list');

  expect(await screen.findByText('Omar Saleh')).toBeVisible();
  expect(screen.queryByText('Mona Hassan')).toBeNull();
});

describe('the current-time line', () => {
  beforeEach(async () => {
    await renderSignedInApp();
    await selectTab('Schedule');
    await screen.findByTestId('current-time-line');
  });

  it("moves to the current time in the clinic's time zone", async () => {
    jest.setSystemTime(new Date('2027-02-01T13:00:00+02:00'));
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    const { top } = StyleSheet.flatten(
      screen.getByTestId('current-time-line').props.style,
    );
    expect(Math.floor(top / DEFAULT_MINUTE_HEIGHT)).toBe(13 * 60);
  });

  it('is absent on another day', async () => {
    await pickDateTime('Go to date', '2027-02-02');

    await screen.findByTestId('time-grid');
    expect(screen.queryByTestId('current-time-line')).toBeNull();
  });
});

describe('My Bookings', () => {
  const booking = {
    ...appointment,
    clinicName: 'Nile Smile Clinic',
    timeZone: 'Africa/Cairo',
    hasHealthAlert: true,
  };

  beforeEach(async () => {
    server.setResponse('listMyBookings', {
      items: [
        {
          ...booking,
          id: 'appointment-0',
          patientName: 'Omar Saleh',
          status: 'attended',
          start: '2027-02-01T06:00:00.000Z',
        },
        booking,
      ],
      nextCursor: null,
    });
    await renderSignedInApp({
      account: buildAccount(
        buildMembership('dentist'),
        buildMembership('dentist', { id: 'clinic-2', name: 'Maadi Dental' }),
      ),
    });
    await screen.findByText('Mona Hassan');
  });

  it('opens at the current visit, and shows the earlier ones on request', async () => {
    expect(screen.queryByText('Omar Saleh')).toBeNull();

    await pressButton('Show earlier visits (1)');

    expect(await screen.findByText('Omar Saleh')).toBeVisible();
  });

  it('marks a patient who has a health alert', () => {
    expect(
      screen.getByRole('button', { name: /^Mona Hassan · Has health alerts/ }),
    ).toBeVisible();
  });

  it('books at the clinic that the dentist chooses', async () => {
    await pressButton('Book');

    await pressButton('Maadi Dental');

    expect(await screen.findByText('Book at Maadi Dental')).toBeVisible();
  });
});

describe('a day that starts at 01:00', () => {
  it('has 23 hours', () => {
    expect(getGridDay('2026-04-24', 'Africa/Cairo').minuteCount).toBe(23 * 60);
  });

  it('books 10:00 as 07:00Z', async () => {
    server.setResponse('getDaySchedule', { ...daySchedule, items: [] });
    await renderSignedInApp();
    await selectTab('Schedule');
    await pickDateTime('Go to date', '2026-04-24');
    await pressButton('Book Dr. Karim Adel at 10:00');
    await fillField('Name, phone or file no.', 'mona');
    await pressButton(/^Mona Hassan/);

    await pressButton('Save');

    await screen.findByText('Appointment booked');
    expect(server.getRequests('createAppointment')[0].body.start).toBe(
      '2026-04-24T07:00:00.000Z',
    );
  });
});

it('starts a free range where an appointment ends', () => {
  const freeRanges = listFreeRanges({ startMs: 0, minuteCount: 90 }, [
    { startMinute: 0, endMinute: 45 },
  ]);

  expect(freeRanges).toEqual([
    { startMinute: 45, endMinute: 60 },
    { startMinute: 60, endMinute: 90 },
  ]);
});
