// Runs axios and react-native-blob-util over a fake of that library's native module.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { convertToApiError } from '../../../src/services/axios/apiError';
import { createHttpClient } from '../../../src/services/axios/httpClient';
import { uploadFile } from '../../../src/services/files/uploadFile';

const nativeModule = {
  getConstants: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  enableUploadProgressReport: jest.fn(),
  cancelRequest: jest.fn(),
};
NativeModules.ReactNativeBlobUtil = nativeModule;
const {
  streamFile,
} = require('../../../src/services/device/native/streamFile');

const onProgress = jest.fn();
const onUnauthorized = jest.fn();
const httpClient = createHttpClient(
  {
    apiUrl: 'https://api.example.com',
    tokenStorage: { readSecret: async () => 'token-1' },
  },
  onUnauthorized,
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

async function startUpload(uri = 'file:///tmp/scan.stl') {
  const controller = new AbortController();
  const file = {
    name: 'فك.stl',
    size: 1000,
    contentType: 'model/stl',
    upload: request => streamFile({ uri, size: 1000 }, request),
  };
  const thunk = uploadFile('/me/files', file, {
    signal: controller.signal,
    onProgress,
  });
  const result = thunk(jest.fn(), jest.fn(), { httpClient }).catch(
    convertToApiError,
  );
  await jest.advanceTimersByTimeAsync(0);

  const [, taskId, , url, headers, body, finishTask] =
    nativeModule.fetchBlob.mock.lastCall;
  return {
    request: { taskId, url, headers, body },
    result,
    controller,
    // iOS reports a total of -1 for a chunked body.
    reportProgress: written =>
      DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
        taskId,
        written,
        total: -1,
      }),
    reportFailure: () => finishTask('The network connection was lost.'),
    reportResponse(status, responseBody) {
      DeviceEventEmitter.emit('ReactNativeBlobUtilState', { taskId, status });
      finishTask(null, 'utf8', JSON.stringify(responseBody));
    },
  };
}

it('sends a chunked body with the token and the name and size of the file', async () => {
  const { request } = await startUpload();

  expect(request).toMatchObject({
    url: 'https://api.example.com/me/files',
    headers: {
      Authorization: 'Bearer token-1',
      'Content-Type': 'application/octet-stream',
      'Transfer-Encoding': 'chunked',
      'File-Name': '%D9%81%D9%83.stl',
      'File-Size': '1000',
    },
  });
});

it.each([
  ['ios', 'file:///a%20b.stl', 'file://file:///a%20b.stl'],
  ['android', 'file:///a%20b.stl', 'file://file:///a b.stl'],
  ['android', 'content://docs/a%3A1', 'content://content://docs/a%3A1'],
])('on %s passes %s as a path', async (platform, uri, expectedPath) => {
  Platform.OS = platform;

  const { request } = await startUpload(uri);

  expect(request.body).toBe(`ReactNativeBlobUtil-${expectedPath}`);
});

it("reports progress against the file's size", async () => {
  const upload = await startUpload();

  upload.reportProgress(500);

  expect(onProgress.mock.calls).toEqual([[500, 1000]]);
});

it("returns the server's error code", async () => {
  const upload = await startUpload();

  upload.reportResponse(409, { code: 'user_storage_full' });

  expect(await upload.result).toEqual({
    status: 409,
    code: 'user_storage_full',
  });
});

it('ends the session on 401', async () => {
  const upload = await startUpload();

  upload.reportResponse(401, {});
  await upload.result;

  expect(onUnauthorized).toHaveBeenCalled();
});

it('reports a lost connection as unreachable', async () => {
  const upload = await startUpload();

  upload.reportFailure();

  expect(await upload.result).toEqual({ status: null, code: 'unreachable' });
});

it('times out after 60 seconds without progress', async () => {
  const upload = await startUpload();
  upload.reportProgress(500);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await upload.result).toEqual({ status: null, code: 'timeout' });
});

it('completes a slow upload that keeps making progress', async () => {
  const upload = await startUpload();

  for (const sentBytes of [300, 600, 1000]) {
    await jest.advanceTimersByTimeAsync(59_000);
    upload.reportProgress(sentBytes);
  }
  upload.reportResponse(201, { id: 'file-1' });

  expect(await upload.result).toEqual({ id: 'file-1' });
});

it('cancels the native task when the caller aborts', async () => {
  const { controller, request } = await startUpload();

  controller.abort();

  expect(nativeModule.cancelRequest).toHaveBeenCalledWith(
    request.taskId,
    expect.any(Function),
  );
});
