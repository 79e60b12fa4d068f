import axios, { isAxiosError } from 'axios';
import type {
  DownloadRequest,
  DownloadResult,
  FileServices,
  FileSource,
  PickResult,
  TransferRequest,
  UploadResponse,
} from '../../src/services/device/fileServices';
import { PreviewAuthorizedImage } from './PreviewAuthorizedImage';

async function uploadFile(
  file: File,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<UploadResponse> {
  const { status, data } = await axios.post<string>(url, file, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded, total }) => onProgress(loaded, total),
  });
  return { status, body: data };
}

function pickFiles(source: FileSource, maxCount: number): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = source === 'document' ? '' : 'image/*';
  input.multiple = source !== 'camera' && maxCount > 1;
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const files = Array.from(input.files ?? [], file => ({
        name: file.name,
        size: file.size,
        contentType: file.type,
        upload: (request: TransferRequest) => uploadFile(file, request),
        release: () => Promise.resolve(),
      }));
      resolve({ status: 'picked', files });
    });
    input.click();
  });
}

/** The browser's download takes the place of the share sheet. */
async function saveBlob(blob: Blob, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<DownloadResult> {
  try {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total),
    });
    return { status: 'downloaded', share: () => saveBlob(data, fileName) };
  } catch (error) {
    return isAxiosError(error) && error.response
      ? { status: 'refused', httpStatus: error.response.status }
      : { status: 'interrupted' };
  }
}

export const fileServices: FileServices = {
  pickFiles,
  downloadFile,
  AuthorizedImage: PreviewAuthorizedImage,
};
