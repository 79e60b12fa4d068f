import { screen, waitFor } from '@testing-library/react-native';
import { buildPickedFile } from './support/device/fileServices';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { buildImport } from './support/fixtures/imports';
import { holdLongPoll } from './support/longPoll';
import {
  device,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function chooseList(fileFields = {}) {
  device.pickFiles.mockResolvedValue({
    status: 'picked',
    files: [
      buildPickedFile({
        name: 'patients.csv',
        contentType: 'text/csv',
        ...fileFields,
      }),
    ],
  });
  server.setResponse('listImports', { items: [], nextCursor: null });
  server.setResponse('uploadOrganisationFile', {
    id: 'file-1',
    name: 'patients.csv',
    contentType: 'text/plain',
    size: 1024,
    isImage: false,
  });
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Import patients');
  await pressButton('Choose a file');
}

function openImport(fields = {}) {
  for (const operationId of ['createImport', 'getImport', 'updateImport']) {
    server.setResponse(operationId, buildImport(fields));
  }
  return chooseList();
}

async function getSentOptions() {
  await waitFor(() =>
    expect(server.getRequests('updateImport')).toHaveLength(1),
  );
  return server.getRequests('updateImport')[0].body;
}

describe('import', () => {
  it('refuses a file over 20 MB before uploading it', async () => {
    await chooseList({ size: 21 * 1024 * 1024 });

    await screen.findByText(/larger than 20 MB/);
    expect(server.getRequests('uploadOrganisationFile')).toEqual([]);
  });

  it("words the server's refusal", async () => {
    server.setFailure('createImport', {
      status: 413,
      code: 'import_too_many_rows',
    });

    await chooseList();

    expect(await screen.findByText(/more than 100,000 rows/)).toBeOnTheScreen();
  });

  it('sends the date order that the user picks', async () => {
    await openImport({
      layout: {
        blocker: 'date_order_required',
        ambiguousDate: {
          text: '05/06/1990',
          dayFirst: '1990-06-05',
          monthFirst: '1990-05-06',
        },
      },
    });

    await pressButton(/^Month first/);

    expect(await getSentOptions()).toEqual({
      dateOrder: 'month_first',
      version: 1,
    });
  });

  it('moves a column from one field to another', async () => {
    await openImport();

    await pressButton(/^File number/);
    await pressButton(/^Mobile/);

    expect(await getSentOptions()).toEqual({
      mapping: { name: 0, fileNumber: 1 },
      version: 1,
    });
  });

  it('maps the balance column when the user accepts it', async () => {
    await openImport({ layout: { balanceColumnIndex: 2 } });

    await pressButton('Use it');

    expect(await getSentOptions()).toEqual({
      mapping: { name: 0, phone: 1, balance: 2 },
      version: 1,
    });
  });

  it('names the fields that have no column', async () => {
    await openImport({ layout: { missingFields: ['birthDate', 'allergies'] } });

    expect(
      await screen.findByText('No column was found for: Birth date, Allergies'),
    ).toBeVisible();
  });

  it('offers to generate missing SKUs', async () => {
    await openImport({ kind: 'products', layout: { missingFields: ['sku'] } });

    await pressButton('Generate SKUs');

    expect(await getSentOptions()).toEqual({ generatesSkus: true, version: 1 });
  });

  it('can start when only an existing patient gets a new value', async () => {
    await openImport({
      preview: { newCount: 0, existingCount: 2, updatedCount: 1 },
    });

    expect(
      await screen.findByRole('button', { name: 'Import 1 patient' }),
    ).toBeVisible();
  });

  it('cannot start when every patient exists', async () => {
    await openImport({ preview: { newCount: 0, existingCount: 2 } });

    expect(
      await screen.findByRole('button', { name: 'Nothing new to import' }),
    ).toBeDisabled();
  });

  it.each([
    ['completed', /Your patients are imported/],
    ['failed', /nothing was saved/],
  ])(
    'follows the progress until the job has %s',
    async (status, expectedText) => {
      const publishChange = holdLongPoll();
      await openImport({ status: 'running', progress: 0.4 });
      await screen.findByText('40%');

      server.setResponse('getImport', buildImport({ status }));
      publishChange('imports');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shares the list of problems', async () => {
    await openImport({ preview: { problemRowCount: 1 } });

    await pressButton('Share all problems');

    expect(device.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringMatching(/\/imports\/import-1\/problems\?locale=en$/),
      }),
    );
  });
});

it.each([
  ['dentist', 'Import patients'],
  ['frontdesk', 'Export everything'],
])('hides from role %s the More entry %s', async (role, title) => {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });

  await selectTab('More');

  await screen.findByText('Team');
  expect(screen.queryByText(title)).toBeNull();
});
