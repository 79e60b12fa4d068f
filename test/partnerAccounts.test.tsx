import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { partnerAccount } from './support/fixtures/partnerAccounts';
import {
  device,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openAccounts() {
  await renderSignedInApp({
    account: buildAccount(
      buildMembership('owner', { type: 'lab', name: 'Delta Dental Lab' }),
    ),
  });
  await selectTab('Accounts');
}

async function openStatement() {
  await openAccounts();
  await pressButton(/^Maadi Dental/);
}

it('shows one total for each currency', async () => {
  server.setResponse('listPartnerAccounts', {
    items: [
      partnerAccount,
      { ...partnerAccount, id: 'account-2', currency: 'USD', balance: '40.00' },
    ],
    nextCursor: null,
  });

  await openAccounts();

  expect(
    await screen.findByLabelText('Owed to you (EGP): 3,000'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Owed to you (USD): 40')).toBeOnTheScreen();
});

describe("recording the amount of the other party's unconfirmed payment", () => {
  async function enterSameAmount() {
    await openStatement();
    await pressButton('Record a payment');
    await fillField('Amount', '1,000');
  }

  it('offers to confirm that payment', async () => {
    await enterSameAmount();

    await pressButton('Yes, confirm it');

    expect(await waitForRequestBody('confirmPartnerPayment')).toEqual({
      version: 4,
    });
  });

  it('can still record a second payment', async () => {
    await enterSameAmount();

    await pressButton('No, add another');

    expect(await waitForRequestBody('createPartnerPayment')).toMatchObject({
      amount: '1000',
    });
  });
});

it("prepares a WhatsApp message with a customer's balance", async () => {
  server.setResponse('getPartnerAccount', {
    ...partnerAccount,
    partnerType: 'customer',
    isShared: false,
  });
  await openStatement();

  await pressButton('Send the statement on WhatsApp');

  const [url] = device.links.openUrl.mock.lastCall;
  expect(decodeURIComponent(url)).toMatch(
    /201005550002.*February 2027.*Balance: EGP\s3,000/s,
  );
});
