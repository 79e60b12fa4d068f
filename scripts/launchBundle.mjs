// Launches build/<platform>/index.bundle over fake native modules. Jest cannot show what
// loads when, because only Metro applies inline requires.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';
import { createFakeNativeRuntime } from './fakeNativeRuntime.mjs';

const HEADLESS_TASKS = {
  android: ['BackgroundFetch', 'app.notifee.notification-event'],
  ios: [],
};
const SIGN_IN_TEXT = 'Send code';
const TIME_ZONE_DATA_MARKER = 'Africa/Cairo|LMT';
const RENDER_TIMEOUT_MS = 60_000;

const platform = process.argv[2];
const { name: appName } = JSON.parse(readFileSync('app.json', 'utf8'));
const { globals, texts, errors, logMessages } = createFakeNativeRuntime();

/** Returns the set of module factories that have run, by wrapping Metro's module definition function. */
function trackLoadedModules() {
  const loadedFactories = new Set();
  let defineModule;
  function defineTrackedModule(factory, ...definition) {
    defineModule(
      (...args) => {
        loadedFactories.add(factory);
        factory(...args);
      },
      ...definition,
    );
  }
  Object.defineProperty(globals, '__d', {
    get: () => defineTrackedModule,
    set(value) {
      defineModule = value;
    },
  });
  return loadedFactories;
}

async function waitForSignIn() {
  const deadline = Date.now() + RENDER_TIMEOUT_MS;
  while (!texts.includes(SIGN_IN_TEXT)) {
    assert.ifError(errors[0]);
    assert.ok(
      Date.now() < deadline,
      `Sign-in did not render; received the texts [${texts}] and the log [${logMessages}]`,
    );
    await sleep(50);
  }
}

const loadedFactories = trackLoadedModules();
const filename = `build/${platform}/index.bundle`;
const bundle = readFileSync(filename, 'utf8');
vm.runInNewContext(bundle, globals, { filename });
assert.ifError(errors[0]);

const appRegistry = globals.RN$AppRegistry;
assert.ok(
  appRegistry.getAppKeys().includes(appName),
  `the component ${appName} is not registered`,
);

// Android starts a headless task without rendering the app.
for (const taskName of HEADLESS_TASKS[platform]) {
  appRegistry.startHeadlessTask(1, taskName, {});
  assert.deepEqual(
    logMessages.filter(message => message.includes(taskName)),
    [],
  );
}

appRegistry.runApplication(appName, {
  rootTag: 1,
  initialProps: {},
  fabric: true,
});
await waitForSignIn();
assert.ifError(errors[0]);

assert.ok(
  bundle.includes(TIME_ZONE_DATA_MARKER),
  'TIME_ZONE_DATA_MARKER no longer matches the time zone data',
);
assert.ok(
  ![...loadedFactories].some(factory =>
    String(factory).includes(TIME_ZONE_DATA_MARKER),
  ),
  'the time zone data loads before sign-in',
);

console.log(
  `${platform}: Sign-in renders after loading ${loadedFactories.size} modules`,
);
// The app's timers would keep the process running.
process.exit(0);
