import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { lab, labCase, priceRequest } from './support/fixtures/cases';
import {
  device,
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openSuppliers(role = 'owner') {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('More');
  await pressButton('Suppliers & Labs');
}

describe('the screen', () => {
  it.each([
    ['frontdesk', ['Cases', 'Orders', 'Quotes', 'Group buys']],
    ['dentist', []],
  ])('offers the role %s the segments %j', async (role, expectedLabels) => {
    await openSuppliers(role);

    await screen.findByText('No lab cases or imaging referrals yet.');
    const labels = screen
      .queryAllByText(/^(Cases|Orders|Quotes|Group buys)$/)
      .map(label => label.props.children);
    expect(labels).toEqual(expectedLabels);
  });

  it("offers to type a lab's name when none is listed", async () => {
    server.setResponse('listPartners', { items: [], nextCursor: null });
    await openSuppliers();
    await pressButton('Send a case');
    await pressButton('Dental lab: Choose');

    await pressButton('Type a name instead');

    expect(await screen.findByLabelText('Lab name')).toBeVisible();
  });

  it('asks for a work type, teeth or instructions', async () => {
    await openSuppliers();
    await pressButton('Send a case');

    await pressButton('Send');

    expect(
      await screen.findByText(
        'Choose a work type or teeth, or write instructions.',
      ),
    ).toBeVisible();
  });

  it('does not let staff send a case', async () => {
    await openSuppliers('staff');

    await screen.findByText('No lab cases or imaging referrals yet.');
    expect(screen.queryByText('Send a case')).toBeNull();
  });
});

describe('a case', () => {
  async function openCase(fields = {}) {
    const shownCase = { ...labCase, ...fields };
    server.setResponse('listLabCases', {
      items: [shownCase],
      nextCursor: null,
    });
    server.setResponse('getLabCase', shownCase);
    await openSuppliers();
    await pressButton(/Zirconia crown/);
    await screen.findByText('Case #1042');
  }

  it('is not overdue once it is cancelled', async () => {
    await openCase({ status: 'cancelled', dueDate: '2027-01-29' });

    expect(screen.getByText('Cancelled')).toBeVisible();
    expect(screen.queryByText('3 days overdue')).toBeNull();
  });

  it('can be remade once it is cancelled', async () => {
    await openCase({ status: 'cancelled', allowedActions: ['remake'] });

    await pressButton('More actions');

    expect(await screen.findByText('Request a remake')).toBeVisible();
  });

  it('is sent to another lab with no lab selected once it is cancelled', async () => {
    await openCase({ status: 'cancelled', allowedActions: ['remake'] });

    await pressButton('Send to another lab');

    expect(await screen.findByLabelText('Dental lab: Choose')).toBeVisible();
    expect(screen.getByLabelText('Shade')).toHaveDisplayValue('A2');
  });

  it('promises no price or comments once it is cancelled', async () => {
    await openCase({ status: 'cancelled', allowedActions: ['remake'] });

    expect(screen.queryByText(/^(Not set|No comments) yet/)).toBeNull();
  });

  it('cannot be moved by the clinic when its lab has joined', async () => {
    await openCase();

    expect(screen.queryByText('Start work')).toBeNull();
  });

  it('has no menu to edit or withdraw it while it is in work', async () => {
    await openCase({ status: 'in_work', allowedActions: ['comment'] });

    expect(screen.queryByLabelText('More actions')).toBeNull();
  });

  describe('that was deleted meanwhile', () => {
    beforeEach(async () => {
      await openCase();
      server.setFailure('getLabCase', { status: 404, code: 'not_found' });
      server.setFailure('createLabCaseComment', {
        status: 404,
        code: 'not_found',
      });
      await pressButton('Add a comment');
      await pressButton('Send');
      await screen.findByText('Go back');
    });

    it('has no menu', () => {
      expect(screen.queryByLabelText('More actions')).toBeNull();
    });

    it('leads back to the list', async () => {
      await pressButton('Go back');

      expect(await screen.findByText('Send a case')).toBeVisible();
    });
  });

  it('shares an invitation for a lab that has not joined', async () => {
    await openCase({ providerOrgId: null, providerName: 'El Amal Lab' });

    await pressButton('Invite');

    expect(device.links.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Hello El Amal Lab, this is Nile Smile Clinic.'),
    );
  });
});

describe('accepting a quote', () => {
  beforeEach(async () => {
    const { comparisonId, description, createdAt } = priceRequest;
    const comparison = {
      id: comparisonId,
      description,
      createdAt,
      requests: [priceRequest],
      version: 1,
      allowedActions: ['delete'],
    };
    server.setResponse('listPriceComparisons', {
      items: [comparison],
      nextCursor: null,
    });
    server.setResponse('getPriceComparison', comparison);
    server.setResponse('acceptPriceRequest', priceRequest);
    server.setResponse('getPriceRequest', priceRequest);
    server.setResponse('getPartner', lab);
    await openSuppliers();
    await dispatchEvent(await screen.findByText('Quotes'), 'press');
    await pressButton(/^Six veneers/);
  });

  it('sets the due date of the case form from the lead time', async () => {
    await pressButton('Accept');

    expect(await screen.findByLabelText('Due date: 6 Feb 2027')).toBeVisible();
  });

  it('opens no case form when the lab is no longer listed', async () => {
    server.setFailure('getPartner', { status: 404, code: 'not_found' });

    await pressButton('Accept');

    expect(
      await screen.findByText(
        'This organisation is no longer listed on Cuspline.',
      ),
    ).toBeVisible();
  });

  it('says so when the quote has changed meanwhile', async () => {
    server.setFailure('acceptPriceRequest', {
      status: 409,
      code: 'stale_version',
    });

    await pressButton('Accept');

    expect(await screen.findByText(/^Someone changed this/)).toBeVisible();
  });
});
