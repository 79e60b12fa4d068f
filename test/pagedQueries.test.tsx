import { screen, waitFor } from '@testing-library/react-native';
import { patient } from './support/fixtures/patients';
import { holdLongPoll } from './support/longPoll';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

const FIRST_PAGE = { items: [patient], nextCursor: 'cursor-1' };

function setSecondPageName(name) {
  const secondPage = {
    items: [{ ...patient, id: 'patient-2', fileNumber: '1002', name }],
    nextCursor: null,
  };
  server.setResponse('listPatients', ({ query }) =>
    query.cursor ? secondPage : FIRST_PAGE,
  );
}

async function openBothPages() {
  setSecondPageName('Omar Saleh');
  await renderSignedInApp();
  await selectTab('Patients');
  await dispatchEvent(await screen.findByText(/File 1001/), 'endReached');
  await screen.findByText('Omar Saleh');
}

it('refetches every loaded page when its resource changes', async () => {
  const publishChange = holdLongPoll();
  await openBothPages();
  setSecondPageName('Omar Salem');

  publishChange('patients');

  expect(await screen.findByText('Omar Salem')).toBeVisible();
});

it('keeps the rows of a later page mounted during a refetch', async () => {
  const publishChange = holdLongPoll();
  await openBothPages();
  const row = screen.getByText(/File 1002/);
  setSecondPageName('Omar Salem');

  publishChange('patients');

  await screen.findByText('Omar Salem');
  expect(row).toBeOnTheScreen();
});

it('does not refetch another list when notifications are marked as read', async () => {
  const publishChange = holdLongPoll();
  publishChange('notifications', { unreadCount: 1 });
  await renderSignedInApp();
  await selectTab('Money');
  await waitFor(() =>
    expect(server.getRequests('listInvoices')).toHaveLength(1),
  );
  await pressButton('Notifications, 1 unread');
  await screen.findByText('A patient cancelled');

  await pressButton('Mark all as read');

  await screen.findByText('All marked as read');
  await waitFor(() =>
    expect(server.getRequests('listInbox').length).toBeGreaterThan(1),
  );
  expect(server.getRequests('listInvoices')).toHaveLength(1);
});
