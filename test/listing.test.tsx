import { screen } from '@testing-library/react-native';
import { openExplore } from './support/explore';
import { dentistProfile, listing } from './support/fixtures/explore';
import { patientClinic } from './support/fixtures/patientView';
import { device, pressButton, server } from './support/renderApp';

const ACTION_LABEL =
  /^(Book Again|Send a (case|referral)|Ask for a price|Browse products|Courses)$/;

beforeEach(() => {
  server.setResponse('listRebookableClinics', { items: [], nextCursor: null });
});

async function openListing(fields = {}, role = 'staff') {
  server.setResponse('listExploreListings', {
    items: [listing],
    nextCursor: null,
  });
  server.setResponse('getExploreListing', { ...listing, ...fields });
  await openExplore({ role });
  await pressButton(new RegExp(listing.name));
  await screen.findByText('Directions');
}

it.each([
  ['frontdesk', { type: 'lab' }, ['Ask for a price', 'Send a case']],
  ['frontdesk', { type: 'store' }, ['Ask for a price', 'Browse products']],
  ['frontdesk', { type: 'lab', country: 'JO' }, []],
  ['dentist', { type: 'imaging' }, ['Send a referral']],
  ['dentist', { type: 'store' }, []],
  ['staff', { type: 'lab' }, []],
  ['staff', { type: 'academy' }, ['Courses']],
])(
  'offers the %s role at %j the actions %j',
  async (role, fields, expectedLabels) => {
    await openListing(fields, role);

    const buttons = screen.queryAllByRole('button', { name: ACTION_LABEL });

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  },
);

it('offers Book Again at a clinic that the user has visited', async () => {
  server.setResponse('listRebookableClinics', {
    items: [{ ...patientClinic, id: listing.id }],
    nextCursor: null,
  });

  await openListing();

  expect(
    await screen.findByRole('button', { name: 'Book Again' }),
  ).toBeVisible();
});

it.each([
  ['Call', 'tel:+20225190002'],
  ['WhatsApp', 'https://wa.me/20225190002'],
  ['Directions', encodeURIComponent(listing.address)],
])('opens a link for %s', async (label, expectedPart) => {
  await openListing();

  await pressButton(label);

  expect(device.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(expectedPart),
  );
});

it("opens a dentist's page in the app's language", async () => {
  await openListing({
    dentists: [{ ...dentistProfile, name: 'Dr. Salma Nour' }],
  });

  await pressButton(/Dr. Salma Nour/);

  expect(await screen.findByLabelText('Dr. Salma Nour')).toHaveProp(
    'url',
    `${dentistProfile.url}?lang=en`,
  );
});

it('shows no hours for an organisation that saved none', async () => {
  await openListing();

  expect(screen.queryByText('Opening hours')).toBeNull();
});
