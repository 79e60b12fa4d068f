import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderSignedInApp, selectTab } from './support/renderApp';

async function openSheet({ isMotionReduced }) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  await renderSignedInApp();
  await selectTab('Patients');
  await pressButton('New patient');
  return screen.findByLabelText('New patient');
}

it('starts a sheet below its final position', async () => {
  const sheet = await openSheet({ isMotionReduced: false });

  expect(sheet).toHaveStyle({ transform: [{ translateY: 120 }] });
});

it('starts a sheet in its final position when motion is reduced', async () => {
  const sheet = await openSheet({ isMotionReduced: true });

  expect(sheet).toHaveStyle({ transform: [{ translateY: 0 }] });
});
