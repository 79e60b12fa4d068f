import { screen, waitFor } from '@testing-library/react-native';
import {
  addSecondDentist,
  SECOND_DENTIST,
  selectChip,
} from './support/appointments';
import { accountResponses } from './support/fixtures/accounts';
import { appointment, today, todayVisit } from './support/fixtures/schedule';
import { holdLongPoll } from './support/longPoll';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

const waitingVisit = { ...todayVisit, arrivedAt: '2027-02-01T06:25:30.000Z' };

function renderToday(fields) {
  server.setResponse('getToday', { ...today, ...fields });
  return renderSignedInApp();
}

it('lists an arrived patient once, with the minutes of waiting', async () => {
  await renderToday({
    nextAppointment: waitingVisit,
    waitingAppointments: [waitingVisit],
  });

  expect(await screen.findByText('34 min')).toBeVisible();
  expect(screen.getAllByText('Mona Hassan')).toHaveLength(1);
});

it('offers a walk-in, and shows no empty section, while nobody waits', async () => {
  await renderToday({});

  expect(await screen.findByRole('button', { name: 'Walk-in' })).toBeVisible();
  expect(screen.queryByText(/^(Waiting|In the chair|To pay)/)).toBeNull();
});

it('gives a walk-in to the only dentist after the chosen one has left', async () => {
  const reportChange = holdLongPoll();
  addSecondDentist();
  server.setResponse('createWalkIn', appointment);
  await renderToday({});
  await pressButton('Walk-in');
  await fillField('Name, phone or file no.', 'Mona');
  await pressButton(/^Mona Hassan/);
  await selectChip(/Salma/);
  server.setResponse('listMembers', accountResponses.listMembers);
  reportChange('members');
  await waitFor(() =>
    expect(screen.queryByText('Any dentist')).not.toBeOnTheScreen(),
  );

  await pressButton('Add to Waiting');

  expect((await waitForRequestBody('createWalkIn')).dentistUserId).toBe(
    'user-1',
  );
});

it('marks a patient who has a health alert', async () => {
  await renderToday({
    nextAppointment: { ...todayVisit, hasHealthAlert: true },
  });

  expect(
    await screen.findByRole('button', {
      name: /Mona Hassan · Has health alerts/,
    }),
  ).toBeVisible();
});

it('truncates an Arabic name at its own end in the English interface', async () => {
  await renderToday({
    nextAppointment: { ...todayVisit, patientName: 'محمود عبد الرحمن' },
  });

  expect(await screen.findByText('محمود عبد الرحمن')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

describe('calling in a walk-in for any dentist', () => {
  beforeEach(async () => {
    addSecondDentist();
    server.setResponse('updateAppointment', { ...appointment, version: 7 });
    await renderToday({
      nextAppointment: null,
      waitingAppointments: [
        {
          ...waitingVisit,
          isWalkIn: true,
          dentistUserId: null,
          dentistName: null,
        },
      ],
    });
    await pressButton('Call in');
    await pressButton('Dr. Salma Nour');
  });

  it("sends the chosen dentist with the row's version", async () => {
    expect(await waitForRequestBody('updateAppointment')).toEqual({
      seated: true,
      dentistUserId: SECOND_DENTIST.userId,
      version: 1,
    });
  });

  it('is undone with the version that it saved', async () => {
    await pressButton('Undo');

    expect(await waitForRequestBody('updateAppointment', 2)).toEqual({
      status: 'confirmed',
      arrived: true,
      seated: false,
      dentistUserId: null,
      version: 7,
    });
  });
});
