import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { labAccount, priceRequest } from './support/fixtures/cases';
import {
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

const LONG_DESCRIPTION = Array(10).fill('One zirconia crown').join('\n');

async function openQuoteSheet(description) {
  server.setResponse('listPriceRequests', {
    items: [
      {
        ...priceRequest,
        status: 'open',
        allowedActions: ['quote'],
        description,
      },
    ],
    nextCursor: null,
  });
  await renderSignedInApp({ account: labAccount });
  await selectTab('Quotes');
  await pressButton('Reply with a quote');
  await screen.findByText('Send quote');
}

describe('the description in the quote sheet', () => {
  it('has no Show more when it is short', async () => {
    await openQuoteSheet('Six veneers');

    expect(screen.queryByText('Show more')).toBeNull();
  });

  it('is collapsed when it is long', async () => {
    await openQuoteSheet(LONG_DESCRIPTION);

    expect(screen.getByText(LONG_DESCRIPTION)).toHaveProp('numberOfLines', 3);
  });

  it('expands on Show more', async () => {
    await openQuoteSheet(LONG_DESCRIPTION);

    await pressButton('Show more');

    expect(
      screen.getByText(LONG_DESCRIPTION).props.numberOfLines,
    ).toBeUndefined();
  });
});

it('offers Publish to a lab that clinics cannot find', async () => {
  await renderSignedInApp({
    account: buildAccount(
      buildMembership('owner', { type: 'lab', published: false }),
    ),
  });

  await selectTab('Quotes');

  await screen.findByText('No request is waiting for your quote.');
  expect(screen.getByText('Publish')).toBeVisible();
});
