import { screen } from '@testing-library/react-native';
import type { Role } from '../../src/services/api/generated';
import { buildAccount, buildMembership } from './fixtures/accounts';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
} from './renderApp';

/** Opens the fixture patient as a member with `role`, on the tab named `tabName`. */
export async function openPatientDetail(
  tabName = 'Visits',
  role: Role = 'owner',
) {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('Patients');
  await pressButton(/File 1001/);
  await dispatchEvent(
    await screen.findByRole('tab', { name: tabName }),
    'press',
  );
}
