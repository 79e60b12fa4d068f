import { screen } from '@testing-library/react-native';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
} from './renderApp';

export async function renderSuppliersSegment(name) {
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Suppliers & Labs');
  await dispatchEvent(await screen.findByRole('tab', { name }), 'press');
}
