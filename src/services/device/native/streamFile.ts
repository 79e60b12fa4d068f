import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { TransferRequest, UploadResponse } from '../fileServices';

const PROGRESS_INTERVAL_MS = 200;
// Longer than the caller's idle timeout, because the library reports its own timeout as any other failure.
const NATIVE_TIMEOUT_MS = 120_000;

/** On iOS the library decodes a file URI itself; on Android it only removes the scheme. */
function getLibraryPath(uri: string): string {
  return Platform.OS === 'android' && uri.startsWith('file://')
    ? decodeURIComponent(uri)
    : uri;
}

/** Sends a file from the disk. React Native's own networking would first read all of it into memory on iOS. */
export async function streamFile(
  { uri, size }: { uri: string; size: number | null },
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<UploadResponse> {
  const task = BlobUtil.config({ timeout: NATIVE_TIMEOUT_MS }).fetch(
    'POST',
    url,
    // On iOS the library streams only a chunked body, and buffers a multipart form or a body of known length.
    { ...headers, 'Transfer-Encoding': 'chunked' },
    BlobUtil.wrap(getLibraryPath(uri)),
  );
  task.uploadProgress({ interval: PROGRESS_INTERVAL_MS }, sentBytes =>
    onProgress(sentBytes, size ?? undefined),
  );
  signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  return { status: response.info().status, body: await response.text() };
}
