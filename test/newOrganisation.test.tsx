import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { daySchedule } from './support/fixtures/schedule';
import {
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };

describe('an empty patient list', () => {
  async function openPatients(role) {
    server.setResponse('listPatients', EMPTY_PAGE);
    await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
    await selectTab('Patients');
    await screen.findByText('No patients yet.');
  }

  it('opens the importer for the front desk', async () => {
    await openPatients('frontdesk');

    await pressButton('Import patients');

    expect(await screen.findByText('Bring your patient list')).toBeVisible();
  });

  it('does not offer the importer to a dentist', async () => {
    await openPatients('dentist');

    expect(screen.queryByText('Import patients')).toBeNull();
  });
});

it('opens the importer from an empty product list', async () => {
  server.setResponse('getOrderCounts', { new: 0, confirmed: 0, shipped: 0 });
  server.setResponse('listOrders', EMPTY_PAGE);
  server.setResponse('listProducts', EMPTY_PAGE);
  await renderSignedInApp({
    account: buildAccount(buildMembership('owner', { type: 'store' })),
  });
  await selectTab('Products');

  await pressButton('Import products');

  expect(await screen.findByText('Bring your catalogue')).toBeVisible();
});

it('offers Team in place of Book while no dentist can be booked', async () => {
  server.setResponse('getDaySchedule', {
    ...daySchedule,
    dentists: [],
    items: [],
  });
  await renderSignedInApp();

  await selectTab('Schedule');

  expect(await screen.findByText('Open Team')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});
