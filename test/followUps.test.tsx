import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { followUp } from './support/fixtures/schedule';
import {
  device,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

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

  await screen.findByText('Omar Saleh');

  expect(screen.queryByRole('button', { name: 'Contacted' })).toBeNull();
});
