import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressButton, renderApp, server } from './support/renderApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

function waitForAnnouncement(message) {
  return waitFor(() =>
    expect(announce.mock.calls).toEqual([[message, { queue: true }]]),
  );
}

it("announces a field's error with its label", async () => {
  renderApp();

  await pressButton('Send code');

  await waitForAnnouncement(expect.stringMatching(/^Mobile number: \w+/));
});

it('announces a failed save', async () => {
  server.setFailure('sendCode', { status: 500 });
  renderApp();
  await fillField('Mobile number', '01001234567');

  await pressButton('Send code');

  await waitForAnnouncement('Something went wrong. Please try again.');
});
