import type { AppThunk } from '../../shared/redux/store';
import type { FileSummary } from '../api/generated';
import type { ApiError } from '../axios/apiError';
import type { PickedFile, TransferOptions } from '../device/fileServices';
import { createUploadAdapter } from './uploadAdapter';

const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_MEGABYTES = 25;
export const MAX_FILE_MEGABYTES = 300;

/** Returns the error that the server would send only after the whole transfer. */
function getSizeError({ size, contentType }: PickedFile): ApiError | undefined {
  const maxMegabytes = contentType.startsWith('image/')
    ? MAX_IMAGE_MEGABYTES
    : MAX_FILE_MEGABYTES;
  return size !== null && size > maxMegabytes * MEGABYTE
    ? { status: 413, code: 'file_too_large', params: { maxMegabytes } }
    : undefined;
}

/** The generated client cannot stream a file and reports no progress, so uploads use axios directly. */
export function uploadFile(
  path: string,
  file: PickedFile,
  options: TransferOptions,
): AppThunk<FileSummary> {
  return async (_dispatch, _getState, { httpClient }) => {
    const sizeError = getSizeError(file);
    if (sizeError) {
      throw sizeError;
    }
    const response = await httpClient.post<FileSummary>(path, undefined, {
      adapter: createUploadAdapter(file, options),
      headers: {
        'Content-Type': 'application/octet-stream',
        'File-Name': encodeURIComponent(file.name),
        'File-Size': file.size?.toString(),
      },
      signal: options.signal,
    });
    return response.data;
  };
}
