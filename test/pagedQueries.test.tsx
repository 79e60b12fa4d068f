import { screen, waitFor } from '@testing-library/react-native';
import { patient } from './support/fixtures/patients';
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

/** Returns the function that ends the first long poll with a change of `resource`. */
function holdLongPoll() {
  let publishChange;
  const change = new Promise(resolve => {
    publishChange = resolve;
  });
  server.setResponse('pollNotifications', ({ query }) =>
    query.cursor === '0'
      ? change.then(resource => ({
          items: [],
          nextCursor: '1',
          unreadCount: 1,
          changes: [{ resource, ids: null }],
          needsRefetch: false,
          nextChangeCursor: 'change-cursor-1',
        }))
      : new Promise(() => undefined),
  );
  return publishChange;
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
  holdLongPoll()('notifications');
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
