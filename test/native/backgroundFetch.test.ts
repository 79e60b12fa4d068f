import BackgroundFetch from 'react-native-background-fetch';
import {
  registerHeadlessTask,
  startBackgroundFetch,
} from '../../src/services/device/native/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('finishes a task that fails', async () => {
  await startBackgroundFetch(
    jest.fn().mockRejectedValue(new Error('unreachable')),
  );
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  await handleEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('resolves while Background App Refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));

  await expect(startBackgroundFetch(jest.fn())).resolves.toBeUndefined();
});

it.each([
  [1, false],
  [0, true],
])(
  'runs the headless task %i times and finishes when timeout is %s',
  async (expectedCount, timeout) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

    await handleEvent({ taskId: 'task-1', timeout });

    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
