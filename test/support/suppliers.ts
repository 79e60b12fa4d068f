import { screen } from '@testing-library/react-native';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
} from './renderApp';

export async function openSuppliersSegment(name) {
  await selectTab('More');
  await pressButton('Suppliers & Labs');
  await dispatchEvent(await screen.findByRole('tab', { name }), 'press');
}

export async function renderSuppliersSegment(name) {
  await renderSignedInApp();
  await openSuppliersSegment(name);
}
