import { screen, waitFor } from '@testing-library/react-native';
import { setPendingBatch } from './support/longPoll';
import { renderApp, renderSignedInApp, server } from './support/renderApp';

function waitForRequestCount(operationId, expectedCount) {
  return waitFor(() =>
    expect(server.getRequests(operationId)).toHaveLength(expectedCount),
  );
}

it.each([
  [
    'a change to its data',
    { items: [], changes: [{ resource: 'appointments', ids: null }] },
  ],
  ['a long absence', { items: [], needsRefetch: true }],
])('refreshes the screen after %s', async (_, fields) => {
  let deliverBatch;
  setPendingBatch(fields, new Promise(resolve => (deliverBatch = resolve)));
  await renderSignedInApp();
  await screen.findByText('Mona Hassan');
  const previousCount = server.getRequests('getToday').length;

  deliverBatch();

  await waitFor(() =>
    expect(server.getRequests('getToday').length).toBeGreaterThan(
      previousCount,
    ),
  );
});

it('continues from its cursor after a restart', async () => {
  setPendingBatch();
  const { unmount } = await renderSignedInApp();
  await waitForRequestCount('pollNotifications', 2);
  unmount();

  renderApp();

  await waitForRequestCount('pollNotifications', 3);
  expect(server.getRequests('pollNotifications')[2].query.cursor).toBe('1');
});

it('polls again after a dropped connection', async () => {
  setPendingBatch();
  server.setFailure('pollNotifications', 'disconnect');
  await renderSignedInApp();
  await waitFor(() =>
    expect(server.getRequests('pollNotifications')).not.toEqual([]),
  );

  server.clearFailure('pollNotifications');

  expect(await screen.findByText('A patient cancelled')).toBeVisible();
});
