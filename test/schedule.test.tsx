import { act, screen, waitFor } from '@testing-library/react-native';
import {
  getGridDay,
  listFreeRanges,
} from '../src/screens/Schedule/components/gridLayout';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { daySchedule } from './support/fixtures/schedule';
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

  expect(await screen.findByText('13:00 – 13:30')).toBeVisible();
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
