import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { followUp } from './support/fixtures/schedule';
import {
  device,
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openFollowUps(role = 'frontdesk') {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('More');
  await pressButton(/Follow-ups/);
}

it('opens WhatsApp with a prepared message', async () => {
  await openFollowUps();

  await pressButton('WhatsApp');

  const [url] = device.links.openUrl.mock.lastCall;
  expect(decodeURIComponent(url)).toContain(
    'wa.me/201005550001?text=Hello Omar Saleh, this is Nile Smile Clinic. Your appointment is tomorrow, Tuesday 2 February, at 10:00.',
  );
});

it('calls the patient', async () => {
  await openFollowUps();

  await pressButton('Call');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+201005550001');
});

it.each(['Call', 'WhatsApp'])(
  'offers to record the outcome after %s',
  async buttonName => {
    await openFollowUps();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Will attend' })).toBeVisible();
  },
);

it('says when the patient has no phone number', async () => {
  server.setResponse('listFollowUps', {
    items: [{ ...followUp, patientPhone: null }],
    nextCursor: null,
  });

  await openFollowUps();

  expect(await screen.findByText('No phone number on file.')).toBeVisible();
});

it('hides Contacted from staff', async () => {
  await openFollowUps('staff');

  await pressButton('Call');

  expect(screen.queryByRole('button', { name: 'Contacted' })).toBeNull();
});

it('books a patient who missed a visit, for the same reason', async () => {
  await openFollowUps();
  await dispatchEvent(
    await screen.findByRole('tab', { name: 'Missed' }),
    'press',
  );
  await pressButton('More actions');
  await pressButton('Book');
  await screen.findByRole('radio', { name: 'Dr. Karim', checked: true });

  await pressButton('Save');

  expect(await waitForRequestBody('createAppointment')).toMatchObject({
    patientId: followUp.patientId,
    reason: 'Check-up',
  });
});
