import { screen } from '@testing-library/react-native';
import { labAccount, labCase as clinicCase } from './support/fixtures/cases';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';

const labCase = {
  ...clinicCase,
  allowedActions: ['startWork', 'setPrice', 'returnResults', 'comment'],
};

/** Shows `cases` in the columns of their statuses. */
function setCases(...cases) {
  server.setResponse('listLabCases', ({ query }) => ({
    items: cases.filter(({ status }) => status === query.status),
    nextCursor: null,
  }));
}

async function renderBoard() {
  server.setResponse('getLabCaseCounts', {
    received: 3,
    inWork: 5,
    ready: 2,
    deliveredThisMonth: 9,
  });
  await renderSignedInApp({ account: labAccount });
  await screen.findByRole('tab', { name: 'Received 3' });
}

function swipeToColumn(index) {
  return dispatchEvent(screen.getByTestId('pager'), 'select', index);
}

function getSelectedTab(name) {
  return screen.getByRole('tab', { name, selected: true });
}

it.each([
  ['2027-01-29', '3 days late'],
  ['2027-02-01', 'Today'],
  ['2027-02-02', 'Tomorrow'],
  ['2027-02-14', '14 Feb'],
])('marks a case due on %s as "%s"', async (dueDate, expectedLabel) => {
  setCases({ ...labCase, dueDate });

  await renderBoard();

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

it('names an erased clinic', async () => {
  setCases({ ...labCase, clinicName: '—' });

  await renderBoard();

  expect(await screen.findByText(/^Deleted organisation · /)).toBeVisible();
});

it('selects the tab of the column that the user swipes to', async () => {
  await renderBoard();

  await swipeToColumn(1);

  expect(getSelectedTab('In work 5')).toBeVisible();
});

it("disables the next row's button just after a move", async () => {
  const nextCase = { ...labCase, id: 'case-2', number: 1043 };
  setCases(labCase);
  server.setResponse('updateLabCase', () => {
    setCases(nextCase);
    return { ...labCase, status: 'in_work' };
  });
  await renderBoard();

  await pressButton('Start work');

  await screen.findByText('#1042 is in work');
  expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
});

it("shows a colleague's move in a column that was not selected", async () => {
  let sendBatch;
  const batch = new Promise(resolve => {
    sendBatch = resolve;
  });
  server.setResponse('pollNotifications', ({ query }) =>
    query.changeCursor ? new Promise(() => undefined) : batch,
  );
  await renderBoard();
  await screen.findByText(/^Nothing is in work/, {
    includeHiddenElements: true,
  });
  setCases({ ...labCase, status: 'in_work' });

  sendBatch({
    items: [],
    nextCursor: '0',
    unreadCount: 0,
    changes: [{ resource: 'labCases', ids: [labCase.id] }],
    needsRefetch: false,
    nextChangeCursor: 'change-cursor-1',
  });
  await swipeToColumn(1);

  expect(await screen.findByText(/Zirconia crown/)).toBeVisible();
});

it('requests the cases that are due by the chosen day', async () => {
  await renderBoard();

  await pressButton('Due date');
  await pressButton('Due by tomorrow');

  await screen.findByText('No case at this stage matches the filters.');
  expect(
    server.getRequests('listLabCases').map(({ query }) => query),
  ).toContainEqual(
    expect.objectContaining({ status: 'received', dueBy: '2027-02-02' }),
  );
});

it('explains a move that a colleague made first', async () => {
  setCases(labCase);
  server.setFailure('updateLabCase', {
    status: 409,
    code: 'illegal_transition',
  });
  await renderBoard();

  await pressButton('Start work');

  expect(await screen.findByText(/^Its status has changed/)).toBeVisible();
});

describe('a cancelled case', () => {
  const result = {
    id: 'file-1',
    name: 'report.pdf',
    contentType: 'application/pdf',
    size: 1024,
    isImage: false,
  };

  beforeEach(async () => {
    const cancelledCase = {
      ...labCase,
      status: 'cancelled',
      allowedActions: [],
      results: [result],
    };
    setCases(cancelledCase);
    server.setResponse('getLabCase', cancelledCase);
    await renderBoard();
    await dispatchEvent(screen.getByText('Delivered 9'), 'press');
    await pressButton('Cancelled cases');
  });

  it('is listed under Cancelled cases', async () => {
    expect(await screen.findByText(/Zirconia crown/)).toBeVisible();
  });

  it('keeps its results, read-only', async () => {
    await pressButton(/Zirconia crown/);

    expect(await screen.findByText('report.pdf')).toBeVisible();
    expect(screen.queryByLabelText('Remove report.pdf')).toBeNull();
  });
});
