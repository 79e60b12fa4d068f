import { screen, waitFor } from '@testing-library/react-native';
import { PATIENT_WORKSPACE_ID } from '../src/shared/redux/sessionSlice';
import { openExplore } from './support/explore';
import { buildAccount } from './support/fixtures/accounts';
import { cluster, listing } from './support/fixtures/explore';
import {
  device,
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

const GRANTED = {
  status: 'granted',
  coordinates: { lat: 30.044412, lng: 31.235712 },
};

beforeEach(() => {
  server.setResponse('listExploreListings', ({ query }) => ({
    items: [
      {
        ...listing,
        name: `Clinic in ${query.country}`,
        distanceKm: query.lat ? 2.44 : null,
      },
    ],
    nextCursor: null,
  }));
  server.setResponse('getExploreBounds', { bounds: cluster.bounds });
  server.setResponse('listExploreClusters', {
    items: [cluster],
    nextCursor: null,
  });
});

it('selects clinics by default for a patient', async () => {
  await renderSignedInApp({
    account: buildAccount(),
    workspaceId: PATIENT_WORKSPACE_ID,
  });

  await selectTab('Explore');

  await screen.findByText('Clinic in EG');
  expect(server.getRequests('listExploreListings')[0].query.type).toBe(
    'clinic',
  );
});

describe('the country', () => {
  it('starts as the device region', async () => {
    await openExplore({ profileCountry: 'JO' });

    expect(await screen.findByText('Clinic in EG')).toBeVisible();
  });

  it("is the profile's when the device region is not a country", async () => {
    device.region.country = '419';

    await openExplore({ profileCountry: 'JO' });

    expect(await screen.findByText('Clinic in JO')).toBeVisible();
  });

  it("is the profile's when location was denied earlier", async () => {
    device.location.getLocationSilently.mockResolvedValue({ status: 'denied' });

    await openExplore({ profileCountry: 'JO' });

    expect(await screen.findByText('Clinic in JO')).toBeVisible();
  });

  it("becomes the profile's when Near me is denied", async () => {
    await openExplore({ profileCountry: 'JO' });

    await pressButton('Near me');

    expect(await screen.findByText('Clinic in JO')).toBeVisible();
  });
});

describe('the location', () => {
  it('is not requested on opening', async () => {
    await openExplore();

    await screen.findByText('Clinic in EG');
    expect(device.location.getCurrentLocation).not.toHaveBeenCalled();
  });

  it('gives distances on opening when it was allowed earlier', async () => {
    device.location.getLocationSilently.mockResolvedValue(GRANTED);

    await openExplore();

    expect(await screen.findByText('2.4 km')).toBeVisible();
  });

  it('is rounded before it is sent', async () => {
    device.location.getCurrentLocation.mockResolvedValue(GRANTED);
    await openExplore();

    await pressButton('Near me');

    await screen.findByText('2.4 km');
    expect(
      server.getRequests('listExploreListings').at(-1).query,
    ).toMatchObject({ lat: '30.044', lng: '31.236' });
  });

  it('has a banner that can be closed when it is denied', async () => {
    await openExplore();
    await pressButton('Near me');
    await screen.findByText(/^Location is off/);

    await pressButton('Close');

    expect(screen.queryByText(/^Location is off/)).toBeNull();
  });

  it('is reported when it is unavailable', async () => {
    device.location.getCurrentLocation.mockResolvedValue({
      status: 'unavailable',
    });
    await openExplore();

    await pressButton('Near me');

    expect(
      await screen.findByText(/could not find your location/),
    ).toBeVisible();
  });
});

describe('the map', () => {
  async function openMap() {
    await openExplore();
    await dispatchEvent(await screen.findByText('Map'), 'press');
    return screen.findByLabelText('Map of places');
  }

  it('is not offered in a build without a map provider', async () => {
    device.MapView = undefined;

    await openExplore();

    await screen.findByText('Clinic in EG');
    expect(screen.queryByText('Map')).toBeNull();
  });

  it('loads the visible region', async () => {
    const map = await openMap();

    await dispatchEvent(map, 'regionChange', {
      lat: 24,
      lng: 33,
      latDelta: 2,
      lngDelta: 1,
    });

    await waitFor(() =>
      expect(
        server.getRequests('listExploreClusters').at(-1).query,
      ).toMatchObject({ south: '23', north: '25', west: '32.5', east: '33.5' }),
    );
  });

  it('shows the card of a pressed pin', async () => {
    await openMap();

    await pressButton(cluster.name);

    expect(await screen.findByText(listing.address)).toBeVisible();
  });

  it('closes the card of a pin', async () => {
    await openMap();
    await pressButton(cluster.name);
    await screen.findByText(listing.address);

    await pressButton('Close');

    expect(screen.queryByText(listing.address)).toBeNull();
  });

  it('says in a banner that the card of a pin failed to load', async () => {
    await openMap();
    server.setFailure('listExploreListings', { status: 500 });

    await pressButton(cluster.name);

    expect(
      await screen.findByText('This place could not be loaded.'),
    ).toBeVisible();
  });

  it('zooms in on a pressed cluster', async () => {
    const bounds = { south: 30, north: 32, west: 30, east: 32 };
    server.setResponse('getExploreBounds', {
      bounds: { south: 22, north: 32, west: 25, east: 35 },
    });
    server.setResponse('listExploreClusters', {
      items: [{ ...cluster, organisationCount: 12, bounds }],
      nextCursor: null,
    });
    await openMap();

    await pressButton('12 places');

    expect(screen.UNSAFE_getByType(device.MapView).props.focusRegion).toEqual({
      lat: 31,
      lng: 31,
      latDelta: 3,
      lngDelta: 3,
    });
  });

  it('offers Retry when its markers fail to load', async () => {
    server.setFailure('listExploreClusters', {
      status: 500,
      code: 'internal_error',
    });

    await openMap();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
