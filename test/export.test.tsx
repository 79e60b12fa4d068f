import { screen } from '@testing-library/react-native';
import {
  device,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openExport(summaryFields = {}) {
  server.setResponse('getOrganisationExportSummary', {
    recordCount: 40,
    fileCount: 3,
    missingFileCount: 0,
    missingFileNames: [],
    estimatedSize: 90_000,
    ...summaryFields,
  });
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Export everything');
}

it('names the files that the export will lack', async () => {
  await openExport({
    missingFileCount: 2,
    missingFileNames: ['panoramic.png', 'consent.pdf'],
  });

  expect(await screen.findByText(/^2 files are missing/)).toBeOnTheScreen();
  expect(screen.getByText('panoramic.png')).toBeOnTheScreen();
});

it('asks the user to wait when the download gets 429', async () => {
  device.downloadFile.mockResolvedValue({ status: 'refused', httpStatus: 429 });
  await openExport();

  await pressButton('Export and share');

  expect(
    await screen.findByText(/Wait a moment, then try again/),
  ).toBeOnTheScreen();
});
