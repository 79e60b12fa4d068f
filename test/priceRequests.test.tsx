import { screen } from '@testing-library/react-native';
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
    items: [{ ...priceRequest, status: 'open', description }],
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
