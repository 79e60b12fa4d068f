// The globals that React Native's native side installs, faked so that a release bundle runs in Node's vm.
import { performance } from 'node:perf_hooks';

const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The values that a first launch reads. Every other method resolves with undefined. */
const MODULE_MEMBERS = {
  AppState: { getConstants: () => ({ initialAppState: 'active' }) },
  DeviceInfo: {
    getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  },
  I18nManager: { getConstants: () => ({ isRTL: false }) },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  PlatformConstants: {
    getConstants: () => ({ reactNativeVersion: { major: 0, minor: 86 } }),
  },
  RNAsyncStorage: { getKeys: async () => [] },
  RNCConfigModule: {
    getConfig: () => ({ config: { API_URL: 'https://api.example.com' } }),
  },
  RNLocalize: {
    getCountry: () => 'EG',
    getLocales: () => [{ languageCode: 'en' }],
    getTimeZone: () => 'Africa/Cairo',
  },
};

function createFakeModule(members = {}) {
  return new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (target, name) => target[name] ?? (async () => undefined) },
  );
}

/** Answers every request with the sign-in channels, which are all that a first launch loads. */
function createFakeNetworking(emitEvent) {
  function sendResponse(requestId) {
    emitEvent('didReceiveNetworkResponse', [requestId, 200, {}]);
    emitEvent('didReceiveNetworkData', [requestId, '{"channels":["phone"]}']);
    emitEvent('didCompleteNetworkResponse', [requestId]);
  }
  return createFakeModule({
    // iOS passes a callback that receives the request's id, and Android passes the id.
    sendRequest(_request, callbackOrUrl, requestId = 1) {
      if (typeof callbackOrUrl === 'function') {
        callbackOrUrl(requestId);
      }
      setTimeout(() => sendResponse(requestId));
    },
  });
}

/** Collects the text of each rendered node in `texts`. */
function createFakeRenderer(texts) {
  let dispatchEvent;
  return createFakeModule({
    registerEventHandler(handler) {
      dispatchEvent = handler;
    },
    unstable_getCurrentEventPriority: () => null,
    createNode(_tag, viewName, _rootTag, props, instance) {
      if (viewName === 'RCTRawText') {
        texts.push(props.text);
      }
      // SafeAreaProvider renders its children only after this event.
      if (viewName === 'RNCSafeAreaProvider') {
        setTimeout(() =>
          dispatchEvent(instance, 'topInsetsChange', {
            insets: INSETS,
            frame: SCREEN,
          }),
        );
      }
      return {};
    },
  });
}

export function createFakeNativeRuntime() {
  const texts = [];
  const errors = [];
  const logMessages = [];
  const modules = {
    // React Native uses a feature flag's default when its method returns undefined.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined },
    ),
    Networking: createFakeNetworking((...event) =>
      globals.__rctDeviceEventEmitter.emit(...event),
    ),
  };
  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error) {
      errors.push(error);
      return true;
    },
    nativeLoggingHook: message => logMessages.push(message),
    nativeFabricUIManager: createFakeRenderer(texts),
    nativeModuleProxy: new Proxy(
      {},
      {
        get: (_target, name) =>
          (modules[name] ??= createFakeModule(MODULE_MEMBERS[name])),
      },
    ),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame: callback => setTimeout(callback, 16),
    cancelAnimationFrame: clearTimeout,
  };
  return { globals, texts, errors, logMessages };
}
