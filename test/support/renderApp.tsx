// Importing this module gives each test a new stub server, fake device and clock.
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { Axios } from 'axios';
import { App } from '../../src/App';
import {
  sessionStarted,
  workspaceSelected,
} from '../../src/shared/redux/sessionSlice';
import { createAppStore } from '../../src/shared/redux/store';
import { createFakeDevice } from './device';
import { buildAccount, buildMembership } from './fixtures/accounts';
import { StubApiServer } from './StubApiServer';

/** Monday 1 February 2027, 09:00 in Cairo. */
export const START_TIME = '2027-02-01T07:00:00.000Z';

export let server;
export let device;

const sendRequest = Axios.prototype.request;
const runningRequests = new Set();

function sendTrackedRequest(...args) {
  const request = sendRequest.apply(this, args);
  runningRequests.add(request);
  return request.finally(() => runningRequests.delete(request));
}

/** RTK Query starts a 60-second cache timer when a query ends. On the real clock, that would keep Jest from exiting. */
async function waitForRequestsToEnd() {
  do {
    await Promise.allSettled(runningRequests);
    await new Promise(resolve => setImmediate(resolve));
  } while (runningRequests.size > 0);
}

beforeEach(async () => {
  // Requests use real sockets, so fake timers advance with real time, and the event loop's queues are not faked.
  jest.useFakeTimers({
    now: new Date(START_TIME),
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // Responses arrive between a test's steps, where no act() scope can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = new StubApiServer();
  await server.start();
  device = createFakeDevice(server.url);
  jest.spyOn(Axios.prototype, 'request').mockImplementation(sendTrackedRequest);
});

afterEach(async () => {
  await cleanupAsync();
  server.stop();
  await waitForRequestsToEnd();
  jest.useRealTimers();
  // Fails any test in which a stub response did not match openapi.json.
  expect([...server.schemaViolations]).toEqual([]);
});

/** Renders the app with the current state of `device`. A second call simulates a restart. */
export function renderApp() {
  return render(<App device={device} />);
}

async function storeSession(account, workspaceId) {
  const { store, persistor } = createAppStore(device);
  await new Promise(resolve => persistor.subscribe(resolve));
  await device.tokenStorage.writeSecret('token-1');
  store.dispatch(sessionStarted(account));
  if (workspaceId) {
    store.dispatch(workspaceSelected(workspaceId));
  }
  await persistor.flush();
}

export async function renderSignedInApp({
  account = buildAccount(buildMembership('owner')),
  workspaceId = undefined,
} = {}) {
  server.setResponse('getAccount', account);
  await storeSession(account, workspaceId);
  return renderApp();
}

/** Fires the event and renders its immediate effects, without waiting for a request or a dialog. */
export function dispatchEvent(element, eventName, ...args) {
  return act(async () => {
    fireEvent(element, eventName, ...args);
  });
}

export async function pressButton(name) {
  await dispatchEvent(
    await screen.findByRole('button', { name, disabled: false }),
    'press',
  );
}

/** Selects a bottom tab. */
export async function selectTab(label) {
  await dispatchEvent(await screen.findByLabelText(label), 'press');
}

export async function fillField(label, text) {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField('Date and time picker', value);
}
