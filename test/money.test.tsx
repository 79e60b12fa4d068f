import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { expense, monthlyReport } from './support/fixtures/money';
import {
  device,
  dispatchEvent,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openSection(name, organisationFields = {}) {
  await renderSignedInApp({
    account: buildAccount(buildMembership('frontdesk', organisationFields)),
  });
  await selectTab('Money');
  await dispatchEvent(await screen.findByRole('tab', { name }), 'press');
}

it('says when no invoice matches a search', async () => {
  await openSection('Invoices');
  await screen.findByText(/Invoice 7/);
  server.setResponse('listInvoices', { items: [], nextCursor: null });

  await fillField('Patient, phone or invoice no.', 'zzz');

  expect(await screen.findByText('Nothing matches your search.')).toBeVisible();
});

describe('an overdue instalment', () => {
  beforeEach(() => openSection('Instalments'));

  it('shows how late it is', async () => {
    expect(await screen.findByText('3 days overdue')).toBeVisible();
  });

  it('has a WhatsApp reminder for its unpaid part', async () => {
    await pressButton('Remind Mona Hassan');

    const [url] = device.links.openUrl.mock.lastCall;
    expect(decodeURIComponent(url)).toMatch(
      /^https:\/\/wa\.me\/201112223334\?text=Hello Mona Hassan.*EGP\s50 was due on 29 Jan 2027/,
    );
  });
});

it("prepares a WhatsApp reminder of a debtor's overdue amount", async () => {
  await openSection('Debtors');

  await pressButton('Remind Mona Hassan');

  const [url] = device.links.openUrl.mock.lastCall;
  expect(decodeURIComponent(url)).toMatch(
    /^https:\/\/wa\.me\/201112223334\?text=Hello Mona Hassan.*EGP\s50 is overdue/,
  );
});

describe('an expense', () => {
  it.each([
    ['2027-01-05', '5 Jan'],
    ['2026-12-05', '5 Dec 2026'],
  ])('of %s is listed as "%s"', async (date, expectedText) => {
    server.setResponse('listExpenses', {
      items: [{ ...expense, date }],
      nextCursor: null,
    });

    await openSection('Expenses');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('takes a future date after a confirmation', async () => {
    await openSection('Expenses');
    await pressButton(/^Rent/);
    await pickDateTime('Date', '2027-12-05');
    await pressButton('Save');

    await pressButton('Save anyway');

    expect(await waitForRequestBody('updateExpense')).toEqual({
      date: '2027-12-05',
      version: 3,
    });
  });
});

describe('the report', () => {
  it('opens the debtors from Outstanding', async () => {
    await openSection('Report');

    await pressButton('Outstanding: 200');

    expect(await screen.findByText('50 overdue')).toBeVisible();
  });

  it('opens the month whose bars are pressed', async () => {
    await openSection('Report');

    await pressButton(/^January 2027: income/);

    expect(await screen.findByText('January 2027 (EGP)')).toBeVisible();
  });

  it('does not step beyond the current month', async () => {
    await openSection('Report');

    expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it.each([
    ['TND', 3, '75.500', '75.500'],
    ['IQD', 0, '25000', '25,000'],
  ])(
    'shows %s with %i fraction digits',
    async (currency, fractionDigits, income, expectedText) => {
      server.setResponse('getMonthlyReport', { ...monthlyReport, income });

      await openSection('Report', { currency, fractionDigits });

      expect(
        await screen.findByLabelText(`Income: ${expectedText}`),
      ).toBeVisible();
    },
  );
});
