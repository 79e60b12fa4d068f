import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { DownloadRequest, FileServices } from '../fileServices';
import { removeTemporaryPath } from './removeTemporaryPath';

const CONNECTION_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;
// Android reports a share as soon as an app is chosen, before that app has read the file.
const ANDROID_REMOVAL_DELAY_MS = 120_000;

/** Resolves with the HTTP status, and rejects when the transfer is aborted or fails. */
function saveResponse(
  { url, headers, signal, onProgress }: DownloadRequest,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS sends no progress events without a `begin` callback.
      begin: () => onProgress(0, undefined),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(bytesWritten, contentLength > 0 ? contentLength : undefined),
      // iOS leaves `promise` pending when it could resume the transfer.
      resumable: () => reject(new Error('the download was interrupted')),
    });
    signal.addEventListener('abort', () => RNFS.stopDownload(jobId));
    promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

async function shareFile(directory: string, fileName: string): Promise<void> {
  try {
    await Share.open({
      url: `file://${directory}/${encodeURIComponent(fileName)}`,
      failOnCancel: false,
    });
  } finally {
    setTimeout(
      () => removeTemporaryPath(directory),
      Platform.OS === 'android' ? ANDROID_REMOVAL_DELAY_MS : 0,
    );
  }
}

/** Starts by removing the downloads that an earlier run of the app left behind. */
export function createFileDownloader(): FileServices['downloadFile'] {
  const rootDirectory = `${RNFS.CachesDirectoryPath}/downloads`;
  const leftoverRemoval = removeTemporaryPath(rootDirectory);

  return async request => {
    await leftoverRemoval;
    // The receiving app shows the file's name, so the directory makes the path unique.
    const directory = `${rootDirectory}/${generateUuid()}`;
    const fileName = request.fileName.replace(/[/\\:]/g, '-');
    await RNFS.mkdir(directory);
    const httpStatus = await saveResponse(
      request,
      `${directory}/${fileName}`,
    ).catch(() => undefined);
    if (httpStatus === 200 && !request.signal.aborted) {
      return {
        status: 'downloaded',
        share: () => shareFile(directory, fileName),
      };
    }
    await removeTemporaryPath(directory);
    return httpStatus === undefined || request.signal.aborted
      ? { status: 'interrupted' }
      : { status: 'refused', httpStatus };
  };
}
