import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type {
  PickedFile,
  TransferOptions,
  TransferRequest,
  UploadResponse,
} from '../device/fileServices';

const IDLE_TIMEOUT_MS = 60_000;

/** Aborts the upload after IDLE_TIMEOUT_MS without progress or a response. */
async function uploadWithIdleTimeout(
  file: PickedFile,
  { signal, onProgress, ...request }: TransferRequest,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal.addEventListener('abort', abortUpload);
  let idleTimer = setTimeout(abortUpload, IDLE_TIMEOUT_MS);
  try {
    return await file.upload({
      ...request,
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortUpload, IDLE_TIMEOUT_MS);
        onProgress(transferredBytes, totalBytes);
      },
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw AxiosError.from(
      error,
      isTimeout ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
    );
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}

/** Sends `file` as the body of an axios request, so that the client's interceptors apply to an upload too. */
export function createUploadAdapter(
  file: PickedFile,
  options: TransferOptions,
): AxiosAdapter {
  return async config => {
    const { status, body } = await uploadWithIdleTimeout(file, {
      ...options,
      url: axios.getUri(config),
      headers: config.headers.toJSON(true),
    });
    const response = {
      status,
      statusText: '',
      headers: {},
      data: body,
      config,
    };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `the upload returned status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}
