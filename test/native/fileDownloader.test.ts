import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { createFileDownloader } from '../../src/services/device/native/fileDownloader';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const DOWNLOAD_DIRECTORY = expect.stringMatching(
  /^\/cache\/downloads\/[\w-]+$/,
);

beforeEach(() => {
  jest.useFakeTimers();
  setTransfer(async () => ({ statusCode: 200 }));
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

function setTransfer(runTransfer) {
  RNFS.downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: Promise.resolve(options).then(runTransfer),
  }));
}

function downloadFile(fields = {}) {
  return createFileDownloader()({
    url: 'https://api.example.com/report',
    headers: { Authorization: 'Bearer token-1' },
    fileName: 'report.pdf',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...fields,
  });
}

it('removes the downloads of an earlier run', async () => {
  await downloadFile();

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/downloads');
});

it('shares the file under its own name, as a valid URL', async () => {
  const { share } = await downloadFile({ fileName: 'فاتورة 1/2 #3.pdf' });

  await share();

  const [{ url }] = Share.open.mock.lastCall;
  expect(decodeURIComponent(new URL(url).pathname)).toMatch(
    /\/فاتورة 1-2 #3\.pdf$/,
  );
});

it('deletes the file when the share sheet closes on iOS', async () => {
  const { share } = await downloadFile();

  await share();
  await jest.advanceTimersByTimeAsync(0);

  expect(RNFS.unlink).toHaveBeenCalledWith(DOWNLOAD_DIRECTORY);
});

it('leaves the receiving app two minutes to read the file on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { share } = await downloadFile();

  await share();

  await jest.advanceTimersByTimeAsync(119_000);
  expect(RNFS.unlink).not.toHaveBeenCalledWith(DOWNLOAD_DIRECTORY);
  await jest.advanceTimersByTimeAsync(1000);
  expect(RNFS.unlink).toHaveBeenCalledWith(DOWNLOAD_DIRECTORY);
});

it('reports the status of a refusal', async () => {
  setTransfer(async () => ({ statusCode: 403 }));

  expect(await downloadFile()).toEqual({ status: 'refused', httpStatus: 403 });
});

it('deletes a partial file', async () => {
  setTransfer(() => Promise.reject(new Error('connection reset')));

  await downloadFile();

  expect(RNFS.unlink).toHaveBeenCalledWith(DOWNLOAD_DIRECTORY);
});

it('ends a transfer that iOS only pauses', async () => {
  setTransfer(({ resumable }) => new Promise(() => resumable()));

  expect(await downloadFile()).toEqual({ status: 'interrupted' });
});

it('stops the transfer when the signal aborts', async () => {
  const controller = new AbortController();
  setTransfer(async () => {
    controller.abort();
    throw new Error('Download has been aborted');
  });

  await downloadFile({ signal: controller.signal });

  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});
