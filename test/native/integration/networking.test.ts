// Runs axios and React Native's XMLHttpRequest over a fake of the native Networking module.
const API_URL = 'https://api.example.com';
const TIMEOUT_MS = 15_000;

// Each platform's module has its own signature, and its own report of a timeout.
const PLATFORMS = {
  android: {
    parseRequest: (
      _method,
      url,
      id,
      headers,
      _data,
      _type,
      _isIncremental,
      timeout,
    ) => ({ id, url, headers: Object.fromEntries(headers), timeout }),
    timeoutReport: ['timeout'],
  },
  ios: {
    parseRequest({ url, headers, timeout }, reportId) {
      reportId(1);
      return { id: 1, url, headers, timeout };
    },
    timeoutReport: ['The request timed out.', true],
  },
};

describe.each(Object.entries(PLATFORMS))(
  'on %s',
  (platform, { parseRequest, timeoutReport }) => {
    let nativeRequest;
    let result;
    let emitEvent;

    beforeEach(async () => {
      jest.useFakeTimers();
      jest.resetModules();
      jest.doMock('react-native/Libraries/Network/RCTNetworking', () =>
        jest.requireActual(
          `react-native/Libraries/Network/RCTNetworking.${platform}.js`,
        ),
      );
      const { DeviceEventEmitter, NativeModules } = require('react-native');
      NativeModules.Networking.sendRequest = (...args) => {
        nativeRequest = parseRequest(...args);
      };
      emitEvent = (name, ...args) =>
        DeviceEventEmitter.emit(name, [nativeRequest.id, ...args]);
      // axios chooses its adapter when it loads.
      globalThis.XMLHttpRequest = jest.requireActual(
        'react-native/Libraries/Network/XMLHttpRequest',
      ).default;
      const {
        convertToApiError,
      } = require('../../../src/services/axios/apiError');
      const {
        createHttpClient,
      } = require('../../../src/services/axios/httpClient');

      const tokenStorage = { readSecret: async () => 'token-1' };
      result = createHttpClient({ apiUrl: API_URL, tokenStorage }, jest.fn())
        .get('/me')
        .then(({ data }) => data, convertToApiError);
      await jest.advanceTimersByTimeAsync(0);
    });

    it('passes the token and the timeout to the native module', () => {
      expect(nativeRequest).toMatchObject({
        url: `${API_URL}/me`,
        headers: { authorization: 'Bearer token-1' },
        timeout: TIMEOUT_MS,
      });
    });

    it('parses a response', async () => {
      emitEvent('didReceiveNetworkResponse', 200, {}, nativeRequest.url);
      emitEvent('didReceiveNetworkData', '{"displayName":"منى"}');
      emitEvent('didCompleteNetworkResponse', null);

      expect(await result).toEqual({ displayName: 'منى' });
    });

    it('reports the native timeout as a timeout', async () => {
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

      emitEvent('didCompleteNetworkResponse', ...timeoutReport);

      expect(await result).toEqual({ status: null, code: 'timeout' });
    });

    it('reports an earlier failure as unreachable', async () => {
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);

      emitEvent('didCompleteNetworkResponse', 'Connection reset');

      expect(await result).toEqual({ status: null, code: 'unreachable' });
    });
  },
);
