import {
  device,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

it("opens the policy from Sign-in, in the app's language", async () => {
  device.region.languageCode = 'ar';
  renderApp();

  await pressButton('سياسة الخصوصية');

  expect(device.links.openUrl).toHaveBeenCalledWith(
    `${server.url}/privacy?lang=ar`,
  );
});

it('opens the policy from Settings', async () => {
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Settings');

  await pressButton('Privacy policy');

  expect(device.links.openUrl).toHaveBeenCalledWith(
    `${server.url}/privacy?lang=en`,
  );
});
