import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildPickedFile } from './support/device/fileServices';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { clinicProfile, photo } from './support/fixtures/profiles';
import {
  device,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openProfile({ role = 'owner', ...profileFields } = {}) {
  server.setResponse('getOrganisation', { ...clinicProfile, ...profileFields });
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('More');
  await pressButton('Clinic Profile');
  await screen.findByText('Published in Explore');
}

it('says that working hours are defaults until they are saved', async () => {
  server.setResponse('getWorkingHours', {
    shifts: [{ weekday: 1, start: '09:00', end: '17:00' }],
    version: 0,
    dentists: [],
    daysOff: [],
  });
  await renderSignedInApp();
  await selectTab('More');

  await pressButton('Working hours');

  expect(await screen.findByText(/^These are default hours/)).toBeVisible();
});

describe('the profile', () => {
  it('offers a dentist no way to change it', async () => {
    await openProfile({ role: 'dentist' });

    expect(screen.queryByText(/Edit details|Add photos/)).toBeNull();
    expect(
      screen.getAllByRole('switch').map(({ props }) => props.disabled),
    ).toEqual([true, true]);
  });

  it('explains why the currency is fixed', async () => {
    await openProfile({ isCurrencyFixed: true });

    await pressButton('Edit details');

    expect(
      await screen.findByText(/^The currency cannot change/),
    ).toBeVisible();
  });

  it('says what a new time zone does to booked times before saving it', async () => {
    await openProfile({ country: 'PK', timeZone: 'Africa/Cairo' });
    await pressButton('Edit details');
    await pressButton(/^Time zone/);
    await pressButton(/Karachi/);

    await pressButton('Save');

    expect(
      await screen.findByText(/a visit at 10:00 will show at 13:00/),
    ).toBeVisible();
    expect(server.getRequests('updateOrganisation')).toEqual([]);
  });

  it('saves a hotline and the number of chairs', async () => {
    server.setResponse('updateOrganisation', clinicProfile);
    await openProfile();
    await pressButton('Edit details');
    await fillField(/^Phone/, '19123');
    await fillField('Number of chairs (optional)', '3');

    await pressButton('Save');

    expect(await waitForRequestBody('updateOrganisation')).toMatchObject({
      phone: '19123',
      chairCount: 3,
    });
  });

  it('loads a photo with the bearer header', async () => {
    await openProfile({ photos: [photo] });

    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(Image)[0].props.source).toMatchObject([
        {
          uri: `${server.url}/organisation-photos/file-1?variant=photo`,
          headers: { Authorization: 'Bearer token-1' },
        },
      ]),
    );
  });
});

describe('uploading photos', () => {
  beforeEach(() => {
    server.setResponse('uploadOrganisationFile', photo);
    server.setResponse('addOrganisationPhoto', clinicProfile);
  });

  async function pickFromGallery(result, profileFields = {}) {
    device.pickFiles.mockResolvedValue(result);
    await openProfile(profileFields);
    await pressButton('Add photos');
    await pressButton('Choose from gallery');
  }

  function pickFiles(...files) {
    return pickFromGallery({ status: 'picked', files });
  }

  function waitForSheetToClose() {
    return screen.findByRole('button', { name: 'Add photos' });
  }

  it('leads to the system settings after a denial', async () => {
    await pickFromGallery({ status: 'denied' });

    await pressButton('Open settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('reports a picker that fails', async () => {
    await pickFromGallery({ status: 'failed' });

    expect(await screen.findByText(/^That did not work/)).toBeVisible();
  });

  it('refuses an oversized photo without sending it', async () => {
    await pickFiles(buildPickedFile({ size: 26 * 1024 * 1024 }));

    expect(await screen.findByText(/The limit is 25 MB/)).toBeVisible();
    expect(server.getRequests('uploadOrganisationFile')).toEqual([]);
  });

  it('refuses a photo that the server cannot decode', async () => {
    server.setResponse('uploadOrganisationFile', { ...photo, isImage: false });

    await pickFiles(buildPickedFile());

    expect(await screen.findByText(/^This photo cannot be read/)).toBeVisible();
  });

  it('continues with the next files after one is skipped', async () => {
    await pickFiles(
      buildPickedFile({ size: 26 * 1024 * 1024 }),
      buildPickedFile(),
      buildPickedFile(),
    );

    await pressButton('Skip this file');

    await waitForSheetToClose();
    expect(server.getRequests('addOrganisationPhoto')).toHaveLength(2);
  });

  it('offers Retry after 60 seconds without progress', async () => {
    server.setFailure('uploadOrganisationFile', 'timeout');
    await pickFiles(buildPickedFile());
    await waitFor(() =>
      expect(server.getRequests('uploadOrganisationFile')).toHaveLength(1),
    );

    jest.advanceTimersByTime(60_000);

    await screen.findByText('The server took too long to answer.');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('attaches the photo on Retry after a lost connection', async () => {
    server.setFailure('uploadOrganisationFile', 'disconnect');
    await pickFiles(buildPickedFile());
    await screen.findByText('No connection');
    server.clearFailure('uploadOrganisationFile');

    await pressButton('Retry');

    await waitForSheetToClose();
    expect(server.getRequests('addOrganisationPhoto')).toMatchObject([
      { body: { fileId: photo.id } },
    ]);
  });

  it('does not upload again when only attaching failed', async () => {
    server.setFailure('addOrganisationPhoto', {
      status: 409,
      code: 'conflict',
    });
    await pickFiles(buildPickedFile());
    await screen.findByText('Retry');
    server.clearFailure('addOrganisationPhoto');

    await pressButton('Retry');

    await waitForSheetToClose();
    expect(server.getRequests('uploadOrganisationFile')).toHaveLength(1);
  });

  it("deletes the picker's copy when the upload is cancelled", async () => {
    const file = buildPickedFile();
    server.setFailure('uploadOrganisationFile', 'timeout');
    await pickFiles(file);

    await pressButton('Cancel');

    await waitForSheetToClose();
    expect(file.release).toHaveBeenCalledTimes(1);
  });
});
