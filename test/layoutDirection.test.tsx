import { cleanupAsync, screen } from '@testing-library/react-native';
import { device, renderApp } from './support/renderApp';

it("applies the stored language's direction at every launch", async () => {
  device.region.languageCode = 'ar';
  renderApp();
  await screen.findByRole('button', { name: 'English' });
  await cleanupAsync();
  device.region.languageCode = 'en';
  device.lifecycle.setLayoutDirection.mockClear();

  renderApp();

  await screen.findByRole('button', { name: 'English' });
  expect(device.lifecycle.setLayoutDirection.mock.calls).toEqual([['rtl']]);
});
